import { createDocumentQuery, DOCUMENT_KEY_PREFIX } from '@/domains/documents/document-queries';
import type { DirectoryEntry, Document } from '@/infrastructure/api/generated';
import { listPersistedKeys } from '@/infrastructure/cache/cache-persistence';
import type { Page } from '@/infrastructure/cache/paginated-query';
import type { QueryController } from '@/infrastructure/cache/query-controller';
import { findQueryController, getQueryController, listQueryControllers } from '@/infrastructure/cache/query-registry';
import {
  createDirectoryEntriesQuery,
  ENTRIES_KEY_PREFIX,
  recentDocumentsQuery,
  ROOT_KEY,
  SEARCH_KEY_PREFIX,
} from './documents.service';

/** The directory listings and search results. Creating a listing's controller loads its persisted data. */
function listPageControllers(): QueryController<Page<DirectoryEntry>>[] {
  for (const key of listPersistedKeys(ENTRIES_KEY_PREFIX)) {
    const directoryKey = key.slice(ENTRIES_KEY_PREFIX.length);
    getQueryController(createDirectoryEntriesQuery(directoryKey === ROOT_KEY ? undefined : directoryKey));
  }
  return [ENTRIES_KEY_PREFIX, SEARCH_KEY_PREFIX].flatMap(listQueryControllers<Page<DirectoryEntry>>);
}

/** The result can contain duplicates. */
export function listCachedDocumentIds(): string[] {
  const entries = [
    ...listPageControllers().flatMap((controller) => controller.getData()?.items ?? []),
    ...listQueryControllers<Document>(DOCUMENT_KEY_PREFIX).flatMap((controller) => controller.getData() ?? []),
    ...(getQueryController(recentDocumentsQuery).getData() ?? []),
  ];
  return entries.filter(({ type }) => type === 'document').map(({ id }) => id);
}

/** Queries that are off screen do not refetch, so offline they would keep naming a hidden or deleted document. */
export function removeDocumentsFromCache(documentIds: string[]): void {
  const isRetained = ({ id }: DirectoryEntry): boolean => !documentIds.includes(id);
  getQueryController(recentDocumentsQuery).updateData((documents) => documents.filter(isRetained));
  for (const controller of listPageControllers()) {
    controller.updateData((page) => ({ ...page, items: page.items.filter(isRetained) }));
  }
  for (const documentId of documentIds) void findQueryController(createDocumentQuery(documentId))?.refetch();
}
