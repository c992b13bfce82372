import type { TFunction } from 'i18next';
import { collapseWhitespace } from '@/components/display/collapse-whitespace';
import type { AttachmentKind } from '@/infrastructure/api/generated';

const BYTES_PER_KILOBYTE = 1024;

/** "240 KB" or "1.2 MB" */
export function formatFileSize(t: TFunction, sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < 1000) return t('attachments.kilobytes', { size: kilobytes });
  // Rounding up keeps a file just over the limit from reading as "50 MB".
  return t('attachments.megabytes', { size: Math.ceil((kilobytes / BYTES_PER_KILOBYTE) * 10) / 10 });
}

/** "0:24" */
export function formatAudioTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

/** A message's line in a list: "Photo · The left hinge is loose". */
export function formatMessagePreview(
  t: TFunction,
  text: string,
  attachmentKind: AttachmentKind | null | undefined,
): string {
  return [attachmentKind && t(`attachments.kinds.${attachmentKind}`), collapseWhitespace(text)]
    .filter(Boolean)
    .join(' · ');
}
