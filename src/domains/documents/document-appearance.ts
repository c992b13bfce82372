import type { IconName } from '@/components/display/icon';
import type { DocumentFormat } from '@/infrastructure/api/generated';
import type { Tone } from '@/styles/theme';
import { KIND_APPEARANCE } from '../attachments/attachment-file';

export const FORMAT_APPEARANCE: Record<DocumentFormat, { icon: IconName; tone: Tone }> = {
  ...KIND_APPEARANCE,
  spreadsheet: { icon: 'grid', tone: 'success' },
  presentation: { icon: 'easel', tone: 'violet' },
  archive: { icon: 'archive', tone: 'neutral' },
};
