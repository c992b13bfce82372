import { listDocumentDependencies } from '@/domains/documents/document-queries';
import {
  deleteOfflineCopy,
  loadOfflineCopies,
  type OfflineCopy,
  saveOfflineCopy,
  useOfflineCopiesStore,
} from '@/domains/documents/offline-copies.store';
import { type Document, lookUpDocuments } from '@/infrastructure/api/generated';
import { dependsOnResource, type ResourceReference } from '@/infrastructure/cache/query';
import { subscribeToResume } from '@/infrastructure/network/network.store';
import { subscribeToSocketEvent } from '@/infrastructure/realtime/socket-events';
import { combineCleanups, type SessionService } from '@/infrastructure/session-service';
import { listCachedDocumentIds, removeDocumentsFromCache } from './cached-documents';

const LOOKUP_BATCH_SIZE = 100;

async function updateOfflineCopy({ document, documentPath }: OfflineCopy, visibleDocuments: Document[]): Promise<void> {
  // `visibleDocuments` does not describe a version that was downloaded during the request.
  if (useOfflineCopiesStore.getState()[document.id]?.documentPath !== documentPath) return;

  const currentDocument = visibleDocuments.find(({ id }) => id === document.id);
  if (currentDocument?.storageKey !== document.storageKey) return deleteOfflineCopy(document.id);
  await saveOfflineCopy({ document: currentDocument, documentPath });
}

async function revalidateBatch(documentIds: string[], signal: AbortSignal): Promise<void> {
  const copies = documentIds.flatMap((documentId) => useOfflineCopiesStore.getState()[documentId] ?? []);
  const { data: visibleDocuments } = await lookUpDocuments({ body: { documentIds }, signal });

  const hiddenIds = documentIds.filter((documentId) => !visibleDocuments.some(({ id }) => id === documentId));
  if (hiddenIds.length > 0) removeDocumentsFromCache(hiddenIds);
  for (const copy of copies) await updateOfflineCopy(copy, visibleDocuments);
}

/** The documents on this phone, as an offline copy or in a cached query, that `change` can affect; by default, all. */
function listAffectedIds(change: ResourceReference | undefined): string[] {
  const documentIds = new Set([...Object.keys(useOfflineCopiesStore.getState()), ...listCachedDocumentIds()]);
  return [...documentIds].filter(
    (documentId) => !change || dependsOnResource({ dependsOn: listDocumentDependencies(documentId) }, change),
  );
}

/** Removes a deleted or hidden document from this phone, and the offline copy of a replaced one. */
export const documentRevalidationService: SessionService = async (memberId) => {
  await loadOfflineCopies(memberId);
  const abortController = new AbortController();

  function revalidateDocuments(change?: ResourceReference): void {
    const documentIds = listAffectedIds(change);
    for (let index = 0; index < documentIds.length; index += LOOKUP_BATCH_SIZE) {
      const batchIds = documentIds.slice(index, index + LOOKUP_BATCH_SIZE);
      // After a failure, the next connection or return to the foreground repeats the request.
      revalidateBatch(batchIds, abortController.signal).catch(() => undefined);
    }
  }

  return combineCleanups(
    subscribeToSocketEvent('resource:changed', revalidateDocuments),
    subscribeToSocketEvent('connect', revalidateDocuments),
    subscribeToResume(revalidateDocuments),
    () => abortController.abort(),
    () => useOfflineCopiesStore.setState({}, true),
  );
};
