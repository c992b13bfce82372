import { getLocalFileName } from '@/domains/attachments/local-file-name';
import { createTransferError } from '@/domains/attachments/transfer-error';
import { listDocumentDependencies } from '@/domains/documents/document-queries';
import {
  deleteOfflineCopy,
  getCopyDirectory,
  loadOfflineCopies,
  type OfflineCopy,
  saveOfflineCopy,
  useOfflineCopiesStore,
} from '@/domains/documents/offline-copies.store';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import type { TransferOptions } from '@/infrastructure/adapters/file-transfer';
import { type Document, getFileDownload, lookUpDocuments } from '@/infrastructure/api/generated';
import { dependsOnResource, type ResourceReference } from '@/infrastructure/cache/query';
import { subscribeToResume } from '@/infrastructure/network/network.store';
import { subscribeToSocketEvent } from '@/infrastructure/realtime/socket-events';
import { combineCleanups, type SessionService } from '@/infrastructure/session-service';
import { removeDocumentFromCache } from './documents.service';

const LOOKUP_BATCH_SIZE = 100;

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

async function revalidateBatch(copies: OfflineCopy[]): Promise<void> {
  const documentIds = copies.map(({ document }) => document.id);
  const { data: visibleDocuments } = await lookUpDocuments({ body: { documentIds } });

  for (const { document, documentPath } of copies) {
    // The response does not describe a version that was downloaded during the request.
    if (useOfflineCopiesStore.getState()[document.id]?.documentPath !== documentPath) continue;
    const currentDocument = visibleDocuments.find(({ id }) => id === document.id);
    if (!currentDocument) removeDocumentFromCache(document);
    if (currentDocument?.storageKey === document.storageKey) {
      await saveOfflineCopy({ document: currentDocument, documentPath });
    } else {
      await deleteOfflineCopy(document.id);
    }
  }
}

/** Checks the copies that `change` can affect, or all of them. */
function revalidateCopies(change?: ResourceReference): void {
  const copies = Object.values(useOfflineCopiesStore.getState()).filter(
    ({ document }) => !change || dependsOnResource({ dependsOn: listDocumentDependencies(document.id) }, change),
  );
  for (let index = 0; index < copies.length; index += LOOKUP_BATCH_SIZE) {
    // After a failure the copies stay, and the next connection or return to the foreground checks them again.
    revalidateBatch(copies.slice(index, index + LOOKUP_BATCH_SIZE)).catch(() => undefined);
  }
}

/** Deletes the offline copy of a document that was replaced, deleted or hidden from the member. */
export const offlineCopiesService: SessionService = async (memberId) => {
  await loadOfflineCopies(memberId);
  return combineCleanups(
    subscribeToSocketEvent('resource:changed', revalidateCopies),
    subscribeToSocketEvent('connect', revalidateCopies),
    subscribeToResume(revalidateCopies),
    () => useOfflineCopiesStore.setState({}, true),
  );
};
