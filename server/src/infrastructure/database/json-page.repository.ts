import { type AliasedRawBuilder, type Expression, type RawBuilder, sql } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import { encodeCursor, type Page } from '../http/pagination.ts';
import { SerializedJson } from '../http/serialized-json.ts';
import { precompileColumns } from './precompile-columns.ts';

const PAGE_PREFIX = Buffer.from('{"items":[');

export type JsonPage<TItem> = SerializedJson<Page<TItem>>;

/** Receives the item as its JSON has it, with timestamps as strings. */
export type SortKeyGetter<TItem> = (item: Record<keyof TItem, unknown>) => unknown[];

/** The one row of a page query. */
export interface JsonPageRow<TItem> {
  /** The items' JSON in UTF-8, separated by commas. Null for an empty page. */
  itemsJson: Buffer | null;
  /** The page's last item, when another page follows. */
  cursorItem: Record<keyof TItem, unknown> | null;
}

/** `query` is ordered, and limited to `limit + 1` rows. */
type JsonPageBuilder<TItem> = (query: Expression<TItem>, limit: number) => RawBuilder<JsonPageRow<TItem>>;

function buildJsonProperty([name, schema]: [string, z.ZodType]): AliasedRawBuilder<unknown, string> {
  const isTimestamp = schema.safeParse(new Date()).success;
  const value = isTimestamp
    ? sql`to_char(${sql.ref(name)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql.ref(name);
  // A raw alias is not converted to snake_case.
  return value.as(sql.raw(`"${name}"`));
}

/**
 * For the busiest lists: PostgreSQL writes the page's JSON, which spares Node converting and serializing every value.
 * Only the properties of `itemSchema` are written, so a column added to a query cannot leak.
 */
export function createJsonPageBuilder<TItem>(
  itemSchema: z.ZodType<TItem> & { shape: Record<string, z.ZodType> },
): JsonPageBuilder<TItem> {
  const properties = sql.join(precompileColumns(Object.entries(itemSchema.shape).map(buildJsonProperty)));

  return (query, limit) => sql`
    select convert_to(array_to_string(items[:${sql.lit(limit)}], ','), 'UTF8') as items_json,
      case when cardinality(items) > ${sql.lit(limit)} then items[${sql.lit(limit)}] end as cursor_item
    from (select array_agg(row_to_json(item)) as items from (select ${properties} from ${query} page) item) page`;
}

export function createJsonPage<TItem>(row: JsonPageRow<TItem>, getSortKey: SortKeyGetter<TItem>): JsonPage<TItem> {
  const nextCursor = row.cursorItem && encodeCursor(getSortKey(row.cursorItem));
  const pageSuffix = Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`);
  return new SerializedJson(Buffer.concat([PAGE_PREFIX, row.itemsJson ?? Buffer.alloc(0), pageSuffix]));
}

/** Runs a page query that is not prepared. */
export async function selectJsonPage<TItem>(
  context: Context,
  pageQuery: RawBuilder<JsonPageRow<TItem>>,
  getSortKey: SortKeyGetter<TItem>,
): Promise<JsonPage<TItem>> {
  const { rows } = await pageQuery.execute(context.database);
  return createJsonPage(rows[0] ?? { itemsJson: null, cursorItem: null }, getSortKey);
}
