import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchAllPages } from '../../api/pagination.ts';
import {
  type DirectoryEntry,
  type DocumentDirectory,
  getDocumentDirectory,
  listDirectoryEntries,
  searchDocuments,
} from '../../generated/index.ts';

export const MAX_SEARCH_RESULT_COUNT = 100;

async function fetchEntries(directoryId: string | null, term: string): Promise<DirectoryEntry[]> {
  if (term) return (await searchDocuments({ query: { term, limit: MAX_SEARCH_RESULT_COUNT } })).data.items;
  return fetchAllPages((query) => listDirectoryEntries({ query: { ...query, directoryId: directoryId ?? undefined } }));
}

/** The directory's entries or, with `term`, the matching documents of every directory. */
export function useEntries(directoryId: string | null, term = ''): UseQueryResult<DirectoryEntry[]> {
  return useQuery({
    queryKey: ['directory-entries', directoryId, term],
    queryFn: () => fetchEntries(directoryId, term),
  });
}

/** The directory's ancestors and then the directory itself. Empty for the root, and while it loads. */
export function useDirectoryPath(directoryId: string | null): DocumentDirectory['ancestors'] {
  const { data: directory } = useQuery({
    queryKey: ['directory', directoryId],
    queryFn: async () => (directoryId ? (await getDocumentDirectory({ path: { directoryId } })).data : null),
  });
  return directory ? [...directory.ancestors, directory] : [];
}
