import { sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import { buildDocumentQuery, convertToDocument } from './documents.repository.ts';
import type { Document } from './documents.schemas.ts';

export async function upsertDocumentView(context: RequestContext, documentId: string): Promise<void> {
  const viewedAt = context.clock.now();
  await context.database
    .insertInto('documentViews')
    .values({ companyId: context.companyId, memberId: context.actor.id, documentId, viewedAt })
    .onConflict((conflict) => conflict.columns(['documentId', 'memberId']).doUpdateSet({ viewedAt }))
    .execute();
}

export async function selectViewedDocumentPage(
  context: RequestContext,
  { cursor, limit }: PageQuery,
): Promise<Page<Document>> {
  let query = buildDocumentQuery(context)
    .innerJoin('documentViews', 'documentViews.documentId', 'documents.id')
    .select('viewedAt')
    .where('memberId', '=', context.actor.id)
    .orderBy('viewedAt', 'desc')
    .orderBy('documentId', 'desc');
  if (cursor) {
    const [viewedAt, id] = decodeCursor(cursor, timeCursorSchema);
    query = query.where(sql<boolean>`(viewed_at, document_id) < (${viewedAt}, ${id})`);
  }
  const page = createPage(await query.limit(limit + 1).execute(), limit, ({ viewedAt, id }) => [viewedAt, id]);
  return { ...page, items: page.items.map((row) => convertToDocument(context, row)) };
}
