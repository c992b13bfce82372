import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';

export const MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024;
const MAX_ATTACHMENT_COUNT = 10;

const waveformSchema = z
  .array(z.int32().min(0).max(100))
  .max(100)
  .meta({ description: "A voice note's loudness over time, each value from 0 to 100." });

export const attachmentKindSchema = z.enum(['image', 'audio', 'video', 'pdf', 'file']).meta({ id: 'AttachmentKind' });

export const attachmentSchema = z
  .object({
    storageKey: z.uuid(),
    name: z.string(),
    mime: z.string().meta({ description: 'Detected from the content.' }),
    kind: attachmentKindSchema,
    sizeBytes: z.int32(),
    width: z.int32().nullable(),
    height: z.int32().nullable(),
    durationSec: z.int32().nullable(),
    waveform: waveformSchema.nullable(),
  })
  .meta({ id: 'Attachment' });

/** The uploads that a request attaches to the record that it creates. */
export const storageKeysSchema = z.array(z.uuid().toLowerCase()).max(MAX_ATTACHMENT_COUNT);

/** For the schema of a message, note or comment: its text may be empty only when it has a file. */
export const textOrFileCheck = z.refine<{ body: string; storageKeys?: string[] }>(
  ({ body, storageKeys = [] }) => body !== '' || storageKeys.length > 0,
  { path: ['body'], error: 'expected text or at least one storage key' },
);

export const newUploadSchema = z
  .object({
    id: z.uuid().optional().meta({ description: 'Becomes the storage key, which makes the request safe to repeat.' }),
    name: z.string().trim().min(1).max(1000),
    mime: z.string().max(255),
    sizeBytes: z.number().min(0),
    durationSec: z.int32().min(0).optional(),
    waveform: waveformSchema.optional(),
  })
  .meta({ id: 'NewUpload' });

export const uploadSchema = z
  .object({
    storageKey: z.uuid(),
    target: z
      .object({ method: z.literal('PUT'), url: z.string() })
      .nullable()
      .meta({ description: 'Takes the bytes as the request body. Null when they have already been uploaded.' }),
  })
  .meta({ id: 'Upload' });

export const fileParamsSchema = z.object({ key: z.uuid() });

export const fileDownloadSchema = z
  .object({ url: z.string(), thumbnailUrl: z.string().nullable(), expiresAt: timestampSchema })
  .meta({ id: 'FileDownload' });

export type Attachment = z.infer<typeof attachmentSchema>;
export type AttachmentKind = z.infer<typeof attachmentKindSchema>;
export type NewUpload = z.infer<typeof newUploadSchema>;
export type Upload = z.infer<typeof uploadSchema>;
export type FileDownload = z.infer<typeof fileDownloadSchema>;
