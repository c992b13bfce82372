import type { Document } from '@/infrastructure/api/generated';
import { isUnavailableError } from '@/infrastructure/api/request-error';
import { type QueryResult, useQuery } from '@/infrastructure/cache/use-query.hook';
import { createDocumentQuery } from './document-queries';
import { useOfflineCopiesStore } from './offline-copies.store';

/** Until the server responds, `data` falls back to the document's offline copy. */
export function useDocument(documentId: string): QueryResult<Document> & { isUnavailable: boolean } {
  const query = useQuery(createDocumentQuery(documentId));
  const offlineDocument = useOfflineCopiesStore((copies) => copies[documentId]?.document);
  const isUnavailable = query.error !== undefined && isUnavailableError(query.error);
  return { ...query, isUnavailable, data: isUnavailable ? undefined : (query.data ?? offlineDocument) };
}
