import { type Context, getActorMemberId } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { getAttachmentKind } from './file-types.ts';
import { type FileHolder, type FileRow, updateFileHolders } from './files.repository.ts';
import type { Attachment } from './files.schemas.ts';

export function convertToAttachment(file: FileRow): Attachment {
  const { storageKey, name, mime, sizeBytes, width, height, durationSec, waveform } = file;
  return { storageKey, name, mime, kind: getAttachmentKind(file), sizeBytes, width, height, durationSec, waveform };
}

/**
 * Makes a record the holder of uploaded files, and returns them in order for the record's `attachments` column.
 * `uploaderId` is the member or web chat session that uploaded them, or null for files from `storeFile`.
 */
export async function attachFiles(
  context: Context,
  holder: FileHolder,
  storageKeys: string[] = [],
  uploaderId = getActorMemberId(context),
): Promise<Attachment[]> {
  if (storageKeys.length === 0) return [];

  const files = await updateFileHolders(context, holder, storageKeys, uploaderId);
  return [...new Set(storageKeys)].map((storageKey) => {
    const file = files.find((candidate) => candidate.storageKey === storageKey);
    if (file) return convertToAttachment(file);
    throw new ApiError('upload_not_found', `storageKey ${storageKey} is not the caller's complete, unattached upload.`);
  });
}
