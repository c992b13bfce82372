import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { addHours } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { convertToAttachment } from './attachments.service.ts';
import { scheduleFileCleanup } from './file-cleanup.service.ts';
import { assertFileSizeAllowed, saveFileContent } from './file-content.service.ts';
import { sanitizeFileName } from './file-name.ts';
import { createSignedUrl } from './file-token.ts';
import { deleteAbandonedUploadJob } from './files.jobs.ts';
import { type FileRow, findFile, insertFile } from './files.repository.ts';
import type { Attachment, NewUpload, Upload } from './files.schemas.ts';

const UPLOAD_URL_LIFETIME_HOURS = 1;

type FileDescription = Omit<NewUpload, 'sizeBytes'>;

async function findOrCreateFile(
  context: Context,
  uploaderId: string | null,
  { id: storageKey = randomUUID(), name, mime, durationSec, waveform }: FileDescription,
): Promise<FileRow> {
  const values = { storageKey, uploaderId, name: sanitizeFileName(name), mime, durationSec, waveform, sizeBytes: 0 };
  const createdFile = await insertFile(context, values);
  if (createdFile) {
    await scheduleFileCleanup(context, deleteAbandonedUploadJob, { storageKey });
    return createdFile;
  }

  const existingFile = await findFile(context, storageKey);
  if (existingFile?.uploaderId !== uploaderId) throw new ApiError('id_conflict', 'The id belongs to another upload.');
  return existingFile;
}

/** `uploaderId` is a member or a web chat session; only the same uploader can attach the file. */
export async function createUpload(context: Context, uploaderId: string, upload: NewUpload): Promise<Upload> {
  assertFileSizeAllowed(upload.sizeBytes);
  const { storageKey, objectKey } = await findOrCreateFile(context, uploaderId, upload);
  if (objectKey !== null) return { storageKey, target: null };

  const expiresAt = addHours(context.clock.now(), UPLOAD_URL_LIFETIME_HOURS);
  const url = await createSignedUrl(context, 'upload', storageKey, expiresAt);
  return { storageKey, target: { method: 'PUT', url } };
}

/**
 * Stores content that the server received or generated, for `attachFiles`. Throws `file_too_large` past the limit.
 * Call it before the transaction that attaches the file: a rollback would lose the row that tracks the bytes.
 */
export async function storeFile(
  context: Context,
  description: FileDescription,
  content: Buffer | AsyncIterable<Uint8Array>,
): Promise<Attachment> {
  const file = await findOrCreateFile(context, null, description);
  const chunks = Buffer.isBuffer(content) ? Readable.from(content) : content;
  return convertToAttachment(await saveFileContent(context, file, chunks));
}
