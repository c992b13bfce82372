import type { Context } from '../../infrastructure/context.ts';
import type { MessageNotice } from '../channels/message-details.schemas.ts';
import { MAX_FILE_SIZE_BYTES } from '../files/files.schemas.ts';
import { storeFile } from '../files/uploads.service.ts';
import type { EmailFile } from './mime/html-body.ts';

const MAX_FILE_COUNT = 50;

export interface StoredEmailFiles {
  storageKeys: string[];
  /** One for each file that was not stored. */
  notices: MessageNotice[];
}

/** In a mail that was cut at the size limit (`isTruncated`), the last file is incomplete. */
export async function storeEmailFiles(
  context: Context,
  files: EmailFile[],
  isTruncated: boolean,
): Promise<StoredEmailFiles> {
  const storageKeys: string[] = [];
  const notices: MessageNotice[] = [];
  const completeFiles = isTruncated ? files.slice(0, -1) : files;

  for (const { name, mimeType, content } of completeFiles.slice(0, MAX_FILE_COUNT)) {
    if (content.length > MAX_FILE_SIZE_BYTES) {
      notices.push({ type: 'attachment_too_large', fileName: name, sizeBytes: content.length });
    } else {
      storageKeys.push((await storeFile(context, { name, mime: mimeType }, content)).storageKey);
    }
  }

  if (isTruncated) notices.push({ type: 'attachment_too_large', fileName: files.at(-1)?.name });
  if (completeFiles.length > MAX_FILE_COUNT) notices.push({ type: 'attachment_unavailable' });
  return { storageKeys, notices };
}
