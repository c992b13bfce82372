import type { SelectQueryBuilder } from 'kysely';
import type { DB } from './schema.generated.ts';

/** Gives a query with joins a type that can be written down: its base table and its checked row type. */
export function hideJoinedTables<TTable extends keyof DB, TRow>(query: {
  execute: () => Promise<TRow[]>;
}): SelectQueryBuilder<DB, TTable, TRow> {
  return query as unknown as SelectQueryBuilder<DB, TTable, TRow>;
}
