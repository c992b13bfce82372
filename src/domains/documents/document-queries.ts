import { type Document, getDocument } from '@/infrastructure/api/generated';
import type { Query, ResourceReference } from '@/infrastructure/cache/query';
import { getQueryController } from '@/infrastructure/cache/query-registry';

export const DOCUMENT_KEY_PREFIX = 'document:';

/** A change to a member's role or teams changes which documents that member sees. */
export function listDocumentDependencies(documentId?: string): ResourceReference[] {
  return [{ resource: 'document', id: documentId }, { resource: 'member' }];
}

export function createDocumentQuery(documentId: string): Query<Document> {
  return {
    key: DOCUMENT_KEY_PREFIX + documentId,
    dependsOn: listDocumentDependencies(documentId),
    fetchData: () => getDocument({ path: { documentId } }),
  };
}

/** Stores a list's `document` as the response of its own query, so that its card shows the name offline. */
export function cacheDocument(document: Document): void {
  void getQueryController(createDocumentQuery(document.id)).enqueueRequest(() => Promise.resolve({ data: document }));
}
