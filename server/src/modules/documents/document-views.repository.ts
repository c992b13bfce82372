import { sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import {
  createPage,
  decodeKeysetCursor,
  type KeysetCursor,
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

const pageQuery = new PreparedQuery(
  (context, { cursorValue, cursorId }: Placeholders<KeysetCursor<Date>>, limit: number) => {
    const query = buildDocumentQuery(context)
      .innerJoin('documentViews', 'documentViews.documentId', 'documents.id')
      .select('viewedAt')
      .where('memberId', '=', context.actor.id)
      .orderBy('viewedAt', 'desc')
      .orderBy('documentId', 'desc')
      .limit(sql.lit(limit + 1));
    return cursorId ? query.where(sql<boolean>`(viewed_at, document_id) < (${cursorValue}, ${cursorId})`) : query;
  },
);

export async function selectViewedDocumentPage(
  context: RequestContext,
  { cursor, limit }: PageQuery,
): Promise<Page<Document>> {
  const rows = await pageQuery.execute(context, decodeKeysetCursor(cursor, timeCursorSchema), limit);
  const documents = rows.map((row) => convertToDocument(context, row));
  return createPage(documents, limit, ({ viewedAt, id }) => [viewedAt, id]);
}
