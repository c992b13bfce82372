import type { Readable } from 'node:stream';
import { addMinutes } from 'date-fns';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { createSignedUrl } from './file-token.ts';
import { getAttachmentKind } from './file-types.ts';
import { type FileRow, findFile } from './files.repository.ts';
import type { FileDownload } from './files.schemas.ts';

const URL_LIFETIME_MINUTES = 15;
// A video player keeps requesting ranges for as long as someone watches.
const VIDEO_URL_LIFETIME_MINUTES = 120;

export type StoredFile = FileRow & { objectKey: string };

/** Does not authorize the actor. */
export async function getStoredFile(context: Context, storageKey: string): Promise<StoredFile> {
  const file = await findFile(context, storageKey);
  if (!file?.objectKey) throw new ApiError('not_found', 'File not found.');
  return { ...file, objectKey: file.objectKey };
}

/** For the server's own use, such as sending a file through a channel. Does not authorize the actor. */
export async function openFileStream(context: Context, storageKey: string): Promise<Readable> {
  return context.fileStorage.readObject((await getStoredFile(context, storageKey)).objectKey);
}

/** A file that `canDownload` refuses gives the same 404 as a missing one. */
export async function createFileDownload(
  context: Context,
  storageKey: string,
  canDownload: (file: FileRow) => boolean | Promise<boolean>,
): Promise<FileDownload> {
  const file = await getStoredFile(context, storageKey);
  if (!(await canDownload(file))) throw new ApiError('not_found', 'File not found.');

  const kind = getAttachmentKind(file);
  const lifetimeMinutes = kind === 'video' ? VIDEO_URL_LIFETIME_MINUTES : URL_LIFETIME_MINUTES;
  const expiresAt = addMinutes(context.clock.now(), lifetimeMinutes);
  return {
    url: await createSignedUrl(context, 'original', storageKey, expiresAt),
    thumbnailUrl: kind === 'image' ? await createSignedUrl(context, 'thumbnail', storageKey, expiresAt) : null,
    expiresAt,
  };
}

export function getFileDownload(context: RequestContext, storageKey: string): Promise<FileDownload> {
  return createFileDownload(context, storageKey, ({ holderType, holderId, uploaderId }) => {
    if (holderId === null) return uploaderId === context.actor.id;
    const policy = context.downloadPolicies.find((candidate) => candidate.holderType === holderType);
    return policy?.canDownload(context, holderId) ?? false;
  });
}
