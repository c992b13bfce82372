import { type SelectQueryBuilder, sql } from 'kysely';
import { createPage, decodeCursor, type Page, type PageQuery, textCursorSchema } from '../http/pagination.ts';
import type { DB } from './schema.generated.ts';

/** Returns one page of `query`, in the order of the text column `column` and then of `id`. */
export async function selectTextOrderedPage<TTable extends keyof DB, TRow extends { id: string }>(
  query: SelectQueryBuilder<DB, TTable, TRow>,
  column: keyof TRow & string,
  { cursor, limit }: PageQuery,
): Promise<Page<TRow>> {
  const sortKey = sql`${sql.ref(column)}, id`;
  let pageQuery = query.orderBy(sortKey).limit(sql.lit(limit + 1));
  if (cursor) {
    pageQuery = pageQuery.where(sql<boolean>`(${sortKey}) > (${sql.join(decodeCursor(cursor, textCursorSchema))})`);
  }
  const rows: TRow[] = await pageQuery.execute();
  return createPage(rows, limit, (row) => [row[column], row.id]);
}
