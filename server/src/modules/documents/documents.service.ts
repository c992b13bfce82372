import type { RequestContext } from '../../infrastructure/context.ts';
import { requireRecord } from '../../infrastructure/http/api-error.ts';
import type { Page, PageQuery } from '../../infrastructure/http/pagination.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getMemberRoom } from '../../infrastructure/realtime/rooms.ts';
import { selectViewedDocumentPage, upsertDocumentView } from './document-views.repository.ts';
import { findDocument, selectDocuments, selectMatchingDocumentPage } from './documents.repository.ts';
import type { Document, DocumentSearch } from './documents.schemas.ts';

// Each number of words is a prepared statement of its own.
const MAX_SEARCH_WORD_COUNT = 12;

export async function getDocument(context: RequestContext, documentId: string): Promise<Document> {
  return requireRecord(await findDocument(context, documentId), 'Document');
}

export async function canViewDocument(context: RequestContext, documentId: string): Promise<boolean> {
  return (await findDocument(context, documentId)) !== undefined;
}

/** Omits the documents that are deleted or hidden from the actor. */
export function lookUpDocuments(context: RequestContext, documentIds: string[]): Promise<Document[]> {
  return selectDocuments(context, documentIds);
}

/** Matches names that contain every word of `term`, in any order. Without `term`, lists every visible document. */
export function searchDocuments(context: RequestContext, { term, ...query }: DocumentSearch): Promise<Page<Document>> {
  const words = term?.split(/\s+/, MAX_SEARCH_WORD_COUNT) ?? [];
  return selectMatchingDocumentPage(context, words, query);
}

export function listRecentDocuments(context: RequestContext, query: PageQuery): Promise<Page<Document>> {
  return selectViewedDocumentPage(context, query);
}

export async function recordDocumentView(context: RequestContext, documentId: string): Promise<void> {
  await getDocument(context, documentId);
  await upsertDocumentView(context, documentId);
  emitResourceChanged(context, getMemberRoom(context.actor.id), { resource: 'document_view' });
}
