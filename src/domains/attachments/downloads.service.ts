import { showErrorToast } from '@/components/overlays/toast.store';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { TransferOptions } from '@/infrastructure/adapters/file-transfer';
import { getFileDownload } from '@/infrastructure/api/generated';
import type { AttachmentFile } from './attachment-file';
import { getLocalFileName } from './local-file-name';
import { createTransferError } from './transfer-error';

export type FileVariant = 'original' | 'thumbnail';

/** Returns a URI on this phone. A file's content never changes, so it is downloaded once and then opens offline. */
export async function loadFileUri(
  file: AttachmentFile,
  variant: FileVariant,
  options: TransferOptions = {},
): Promise<string> {
  const { fileTransfer } = getAdapters();
  if ('documentPath' in file) return fileTransfer.getDocumentUri(file.documentPath);

  // The last segment is the name that the share sheet shows.
  const cachePath = `${variant}/${file.storageKey}/${variant === 'original' ? getLocalFileName(file.name) : 'thumbnail.webp'}`;
  const cachedUri = await fileTransfer.findDownload(cachePath);
  if (cachedUri) return cachedUri;

  const { url, thumbnailUrl } = (await getFileDownload({ path: { key: file.storageKey } })).data;
  const sourceUrl = variant === 'thumbnail' && thumbnailUrl ? thumbnailUrl : url;
  return fileTransfer.downloadFile(sourceUrl, cachePath, options).catch(() => Promise.reject(createTransferError()));
}

export async function shareAttachment(file: AttachmentFile): Promise<void> {
  try {
    await getAdapters().fileTransfer.shareFile(await loadFileUri(file, 'original'), file);
  } catch (error) {
    showErrorToast(error);
  }
}
