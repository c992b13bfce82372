import { t } from 'i18next';
import { zWhatsappLimits } from '@/infrastructure/api/generated/zod.gen';
import type { LocalFile } from '@/infrastructure/outbox/local-file';

export const WHATSAPP_MAX_TEXT_LENGTH = Number(zWhatsappLimits.shape.text.maxLength);
const MAX_CAPTION_LENGTH = Number(zWhatsappLimits.shape.caption.maxLength);
const FILE_RULES = Object.values(zWhatsappLimits.shape.files.shape).map(({ shape }) => shape);
const BYTES_PER_MEGABYTE = 1024 * 1024;

interface MessagePart {
  body: string;
  files: LocalFile[];
}

function getFileError({ name, mime, sizeBytes }: LocalFile): string | null {
  const rule = FILE_RULES.find((candidate) => candidate.mime.safeParse(mime).success);
  if (!rule) return t('whatsapp.limits.unsupportedFile', { name });

  const maxSizeBytes = Number(rule.sizeBytes.maxValue);
  if (sizeBytes <= maxSizeBytes) return null;
  return t('whatsapp.limits.fileTooLarge', { name, maxMegabytes: maxSizeBytes / BYTES_PER_MEGABYTE });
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
