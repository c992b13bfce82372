import { sql } from 'kysely';
import { queryBuilder } from './database.ts';

/**
 * Compiles a constant list of columns to SQL once, instead of in every query. The columns must have no parameters.
 * The result keeps the list's type, so `select` and `returning` still check it and infer the row.
 */
export function precompileColumns<const TColumns extends readonly unknown[]>(columns: TColumns): TColumns {
  const { sql: statement } = queryBuilder.selectNoFrom(columns as unknown as never[]).compile();
  return [sql.raw(statement.slice('select '.length))] as unknown as TColumns;
}
