import { type AliasedRawBuilder, type Expression, sql } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import { createPage, type Page } from '../http/pagination.ts';
import { SerializedJson } from '../http/serialized-json.ts';
import { precompileColumns } from './precompile-columns.ts';

export type JsonPage<TItem> = SerializedJson<Page<TItem>>;

/** Receives the item as its JSON has it, with timestamps as strings. */
export type SortKeyGetter<TItem> = (item: Record<keyof TItem, unknown>) => unknown[];

/** `query` is ordered, and limited to `limit + 1` rows. */
type JsonPageSelector<TItem> = (
  context: Context,
  query: Expression<TItem>,
  limit: number,
  getSortKey: SortKeyGetter<TItem>,
) => Promise<JsonPage<TItem>>;

function buildJsonProperty([name, schema]: [string, z.ZodType]): AliasedRawBuilder<unknown, string> {
  const isTimestamp = schema.safeParse(new Date()).success;
  const value = isTimestamp
    ? sql`to_char(${sql.ref(name)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql.ref(name);
  // A raw alias is not converted to snake_case.
  return value.as(sql.raw(`"${name}"`));
}

/**
 * For the busiest lists: PostgreSQL writes each item's JSON, which spares Node converting and serializing every value.
 * Only the properties of `itemSchema` are written, so a column added to a query cannot leak.
 */
export function createJsonPageSelector<TItem>(
  itemSchema: z.ZodType<TItem> & { shape: Record<string, z.ZodType> },
): JsonPageSelector<TItem> {
  const properties = sql.join(precompileColumns(Object.entries(itemSchema.shape).map(buildJsonProperty)));

  return async (context, query, limit, getSortKey) => {
    const { rows } = await sql<{ json: string }>`
      select row_to_json(item)::text as json from (select ${properties} from ${query} page) item
    `.execute(context.database);
    const page = createPage(rows, limit, ({ json }) => getSortKey(JSON.parse(json) as Record<keyof TItem, unknown>));
    const items = page.items.map(({ json }) => json).join(',');
    return new SerializedJson(`{"items":[${items}],"nextCursor":${JSON.stringify(page.nextCursor)}}`);
  };
}
