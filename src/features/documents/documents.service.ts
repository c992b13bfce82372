import { listDocumentDependencies } from '@/domains/documents/document-queries';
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

export const ENTRIES_KEY_PREFIX = 'directory-entries:';
export const SEARCH_KEY_PREFIX = 'document-search:';
/** Replaces the id in the cache keys of the root, which has none. */
export const ROOT_KEY = 'root';
const RECENT_DOCUMENT_COUNT = 10;

/** Without `directoryId`, it lists the root. */
export function createDirectoryEntriesQuery(directoryId: string | undefined): PaginatedQuery<DirectoryEntry> {
  return definePaginatedQuery({
    key: ENTRIES_KEY_PREFIX + (directoryId ?? ROOT_KEY),
    dependsOn: listDocumentDependencies(),
    fetchPage: (pageQuery) => listDirectoryEntries({ query: { ...pageQuery, directoryId } }),
    persistItemSchema: zDirectoryEntry,
  });
}

/** The data is null for the root. */
export function createDirectoryQuery(directoryId: string | undefined): Query<DocumentDirectory | null> {
  return {
    key: `directory:${directoryId ?? ROOT_KEY}`,
    dependsOn: listDocumentDependencies(),
    fetchData: () => (directoryId ? getDocumentDirectory({ path: { directoryId } }) : Promise.resolve({ data: null })),
    persistSchema: zDocumentDirectory.nullable(),
  };
}

export function createDocumentSearchQuery(term: string): PaginatedQuery<Document> {
  return definePaginatedQuery({
    key: SEARCH_KEY_PREFIX + term,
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
