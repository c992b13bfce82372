import type { IconName } from '@/components/display/icon';
import type { Attachment, AttachmentKind } from '@/infrastructure/api/generated';
import type { LocalFile } from '@/infrastructure/outbox/local-file';
import type { Tone } from '@/styles/theme';

export const MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024;
export const MAX_FILE_COUNT = 10;

/** Anything that can be shown: a file on the server, or one that waits on this phone. */
export type AttachmentFile = Attachment | LocalFile;

/** The result of a picker, the camera or the recorder. Its `uri` is temporary. */
export type PickedFile = Pick<Attachment, 'name' | 'mime' | 'kind'> &
  Partial<Omit<Attachment, 'storageKey'>> & { uri: string };

export const KIND_APPEARANCE: Record<AttachmentKind, { icon: IconName; tone: Tone }> = {
  image: { icon: 'image', tone: 'teal' },
  audio: { icon: 'mic', tone: 'primary' },
  video: { icon: 'videocam', tone: 'violet' },
  pdf: { icon: 'document-text', tone: 'danger' },
  file: { icon: 'document', tone: 'primary' },
};
