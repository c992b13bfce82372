import { getLocalFileName } from '@/domains/attachments/local-file-name';
import { createTransferError } from '@/domains/attachments/transfer-error';
import {
  deleteOfflineCopy,
  getCopyDirectory,
  saveOfflineCopy,
  useOfflineCopiesStore,
} from '@/domains/documents/offline-copies.store';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { TransferOptions } from '@/infrastructure/adapters/file-transfer';
import { type Document, getFileDownload } from '@/infrastructure/api/generated';

/** Returns the URI of the document's content on this phone, and downloads it unless this version is already there. */
export async function loadDocumentUri(document: Document, options: TransferOptions): Promise<string> {
  const { fileTransfer } = getAdapters();
  const copy = useOfflineCopiesStore.getState()[document.id];
  if (copy?.document.storageKey === document.storageKey) return fileTransfer.getDocumentUri(copy.documentPath);

  const documentPath = `${getCopyDirectory(document)}/${getLocalFileName(document.name)}`;
  await deleteOfflineCopy(document.id);
  const { url } = (await getFileDownload({ path: { key: document.storageKey }, signal: options.signal })).data;
  await fileTransfer.downloadDocument(url, documentPath, options).catch(() => Promise.reject(createTransferError()));
  // A sign-out aborts the download, and may already have erased the member's other copies.
  if (options.signal?.aborted) {
    await fileTransfer.deleteDocument(documentPath);
    throw createTransferError();
  }

  await saveOfflineCopy({ document, documentPath });
  return fileTransfer.getDocumentUri(documentPath);
}
