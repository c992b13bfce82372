import { createDocumentQuery, listDocumentDependencies } from '@/domains/documents/document-queries';
import {
  type DirectoryEntry,
  type Document,
  type DocumentDirectory,
  getDocumentDirectory,
  listDirectoryEntries,
  listRecentDocuments,
  searchDocuments,
} from '@/infrastructure/api/generated';
import { zDirectoryEntry, zDocument, zDocumentDirectory } from '@/infrastructure/api/generated/zod.gen';
import { definePaginatedQuery, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import type { Query } from '@/infrastructure/cache/query';
import { findQueryController, getQueryController } from '@/infrastructure/cache/query-registry';

const RECENT_DOCUMENT_COUNT = 10;

/** Without `directoryId`, it lists the root. */
export function createDirectoryEntriesQuery(directoryId: string | undefined): PaginatedQuery<DirectoryEntry> {
  return definePaginatedQuery({
    key: `directory-entries:${directoryId ?? 'root'}`,
    dependsOn: listDocumentDependencies(),
    fetchPage: (pageQuery) => listDirectoryEntries({ query: { ...pageQuery, directoryId } }),
    persistItemSchema: zDirectoryEntry,
  });
}

/** The data is null for the root. */
export function createDirectoryQuery(directoryId: string | undefined): Query<DocumentDirectory | null> {
  return {
    key: `directory:${directoryId ?? 'root'}`,
    dependsOn: listDocumentDependencies(),
    fetchData: () => (directoryId ? getDocumentDirectory({ path: { directoryId } }) : Promise.resolve({ data: null })),
    persistSchema: zDocumentDirectory.nullable(),
  };
}

export function createDocumentSearchQuery(term: string): PaginatedQuery<Document> {
  return definePaginatedQuery({
    key: `document-search:${term}`,
    dependsOn: listDocumentDependencies(),
    fetchPage: (pageQuery) => searchDocuments({ query: { ...pageQuery, term } }),
  });
}

export const recentDocumentsQuery: Query<Document[]> = {
  key: 'recent-documents',
  dependsOn: [...listDocumentDependencies(), { resource: 'document_view' }],
  fetchData: async () => {
    const { data: page } = await listRecentDocuments({ query: { limit: RECENT_DOCUMENT_COUNT } });
    return { data: page.items };
  },
  persistSchema: zDocument.array(),
};

/** Queries that are off screen do not refetch, so offline they would keep naming a hidden or deleted document. */
export function removeDocumentFromCache({ id: documentId, directoryId }: Document): void {
  const isOtherEntry = ({ id }: DirectoryEntry): boolean => id !== documentId;
  getQueryController(recentDocumentsQuery).updateData((documents) => documents.filter(isOtherEntry));
  getQueryController(createDirectoryEntriesQuery(directoryId ?? undefined)).updateData((page) => ({
    ...page,
    items: page.items.filter(isOtherEntry),
  }));
  void findQueryController(createDocumentQuery(documentId))?.refetch();
}
