import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer as readBuffer } from 'node:stream/consumers';
import { fileTypeFromStream } from 'file-type';
import type { Context } from '../../infrastructure/context.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { defineJob } from '../../infrastructure/jobs/job.ts';
import { scheduleFileCleanup } from './file-cleanup.service.ts';
import { resolveMime } from './file-types.ts';
import { type FileRow, findFile, updatePendingFile } from './files.repository.ts';
import { MAX_FILE_SIZE_BYTES } from './files.schemas.ts';
import { decodeImage, THUMBNAIL_SOURCE_MIMES } from './thumbnail.ts';

export interface ObjectReference {
  storageKey: string;
  objectKey: string;
}

/** Deletes what a process that was killed in the middle of an upload has left in the storage. */
export const deleteOrphanedObjectsJob = defineJob<ObjectReference>('files.delete_orphaned_objects');

export function getThumbnailKey(objectKey: string): string {
  return `${objectKey}-thumbnail`;
}

export function assertFileSizeAllowed(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_SIZE_BYTES) return;
  throw new ApiError('file_too_large', `The file exceeds ${MAX_FILE_SIZE_BYTES} bytes.`, {
    maxSizeBytes: MAX_FILE_SIZE_BYTES,
  });
}

export async function deleteObjects({ fileStorage }: Context, objectKey: string): Promise<void> {
  await fileStorage.deleteObject(objectKey);
  await fileStorage.deleteObject(getThumbnailKey(objectKey));
}

export async function deleteOrphanedObjects(
  context: Context,
  { storageKey, objectKey }: ObjectReference,
): Promise<void> {
  const file = await findFile(context, storageKey);
  if (file?.objectKey !== objectKey) await deleteObjects(context, objectKey);
}

/** Returns the number of bytes written. Stops reading as soon as they exceed the limit. */
async function writeCountedObject(context: Context, key: string, content: AsyncIterable<Uint8Array>): Promise<number> {
  let sizeBytes = 0;

  async function* countBytes(): AsyncGenerator<Uint8Array> {
    for await (const chunk of content) {
      sizeBytes += chunk.length;
      assertFileSizeAllowed(sizeBytes);
      yield chunk;
    }
  }

  await context.fileStorage.writeObject(key, countBytes());
  return sizeBytes;
}

async function detectMime({ fileStorage }: Context, objectKey: string): Promise<string | undefined> {
  const content = await fileStorage.readObject(objectKey);
  // A malformed container has no detectable type.
  const fileType = await fileTypeFromStream(content).catch(() => undefined);
  if (content.errored) throw content.errored;
  content.destroy();
  return fileType?.mime;
}

async function writeThumbnail({ fileStorage }: Context, objectKey: string): Promise<Pick<FileRow, 'width' | 'height'>> {
  const image = await decodeImage(await readBuffer(await fileStorage.readObject(objectKey)));
  if (!image) return { width: null, height: null };

  await fileStorage.writeObject(getThumbnailKey(objectKey), Readable.from(image.thumbnail));
  return { width: image.width, height: image.height };
}

/** Writes the content and its thumbnail, and returns the file's columns. A failure leaves no object. */
async function writeObjects(
  context: Context,
  objectKey: string,
  declaredMime: string,
  content: AsyncIterable<Uint8Array>,
): Promise<Partial<FileRow>> {
  try {
    const sizeBytes = await writeCountedObject(context, objectKey, content);
    const mime = resolveMime(await detectMime(context, objectKey), declaredMime);
    const dimensions = THUMBNAIL_SOURCE_MIMES.has(mime) ? await writeThumbnail(context, objectKey) : {};
    return { objectKey, sizeBytes, mime, ...dimensions };
  } catch (error) {
    await deleteObjects(context, objectKey);
    throw error;
  }
}

/** Each attempt writes its own object and the first to finish wins, so a file's content never changes. */
export async function saveFileContent(
  context: Context,
  pendingFile: FileRow,
  content: AsyncIterable<Uint8Array>,
): Promise<FileRow> {
  const objectKey = `${context.companyId}/${randomUUID()}`;
  await scheduleFileCleanup(context, deleteOrphanedObjectsJob, { storageKey: pendingFile.storageKey, objectKey });
  const values = await writeObjects(context, objectKey, pendingFile.mime, content);
  // An update that throws may have been committed, so only the cleanup job can decide whether to delete the objects.
  const savedFile = await updatePendingFile(context, pendingFile.storageKey, values);
  if (savedFile) return savedFile;

  await deleteObjects(context, objectKey);
  return requireRecord(await findFile(context, pendingFile.storageKey), 'File');
}
