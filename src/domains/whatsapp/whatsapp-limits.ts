import { t } from 'i18next';
import type { LocalFile } from '@/infrastructure/outbox/local-file';

// The server enforces these limits too. Checking them here refuses a file before its upload, also offline.
export const WHATSAPP_MAX_TEXT_LENGTH = 4096;
const MAX_CAPTION_LENGTH = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

const FILE_LIMITS = [
  { mimePattern: /^image\/(jpeg|png)$/, maxMegabytes: 5 },
  { mimePattern: /^(audio\/(aac|amr|mpeg|mp4|(x-)?m4a|ogg)|video\/(mp4|3gpp))\b/, maxMegabytes: 16 },
  {
    mimePattern: /^(text\/plain|application\/(pdf|msword|vnd\.(ms-excel|ms-powerpoint|openxmlformats-)))/,
    maxMegabytes: 100,
  },
];

interface MessagePart {
  body: string;
  files: LocalFile[];
}

function getFileError({ name, mime, sizeBytes }: LocalFile): string | null {
  const maxMegabytes = FILE_LIMITS.find(({ mimePattern }) => mimePattern.test(mime))?.maxMegabytes;
  if (maxMegabytes === undefined) return t('whatsapp.limits.unsupportedFile', { name });
  return sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE
    ? t('whatsapp.limits.fileTooLarge', { name, maxMegabytes })
    : null;
}

/** Returns the text that explains why WhatsApp would refuse one of `files`, or null. */
export function getWhatsappFilesError(files: LocalFile[]): string | null {
  return files.map(getFileError).find((error) => error !== null) ?? null;
}

/** A WhatsApp message holds one file. The text becomes the first file's caption if it can, or else its own message. */
export function splitIntoWhatsappMessages(body: string, files: LocalFile[]): MessagePart[] {
  const [firstFile] = files;
  const canBeCaption =
    firstFile !== undefined && !firstFile.mime.startsWith('audio/') && body.length <= MAX_CAPTION_LENGTH;
  const fileParts = files.map((file, index) => ({ body: canBeCaption && index === 0 ? body : '', files: [file] }));
  return canBeCaption || body === '' ? fileParts : [{ body, files: [] }, ...fileParts];
}
