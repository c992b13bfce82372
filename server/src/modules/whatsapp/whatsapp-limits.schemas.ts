import { z } from 'zod';

export const MAX_TEXT_LENGTH = 4096;
export const MAX_CAPTION_LENGTH = 1024;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MEDIA_RULES = [
  { type: 'image', maxMegabytes: 5, mimePattern: /^image\/(jpeg|png)$/ },
  // Phones declare M4A under three types; a stored file always has audio/mp4.
  { type: 'audio', maxMegabytes: 16, mimePattern: /^audio\/(aac|amr|mpeg|mp4|(x-)?m4a|ogg)(;|$)/ },
  { type: 'video', maxMegabytes: 16, mimePattern: /^video\/(mp4|3gpp)$/ },
  {
    type: 'document',
    maxMegabytes: 100,
    mimePattern: /^(text\/plain|application\/(pdf|msword|vnd\.ms-(excel|powerpoint)$|vnd\.openxmlformats-))/,
  },
] as const;

const fileSchemaEntries = MEDIA_RULES.map(({ type, maxMegabytes, mimePattern }): [string, z.ZodType] => [
  type,
  z.object({ mime: z.string().regex(mimePattern), sizeBytes: z.number().max(maxMegabytes * BYTES_PER_MEGABYTE) }),
]);

/** Publishes the limits to the app, which refuses a file before its upload, also offline. */
export const whatsappLimitsSchema = z.object({
  text: z.string().max(MAX_TEXT_LENGTH),
  caption: z.string().max(MAX_CAPTION_LENGTH),
  files: z.object(Object.fromEntries(fileSchemaEntries)),
});
