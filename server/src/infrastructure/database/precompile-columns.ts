import { DummyDriver, Kysely, PostgresAdapter, PostgresIntrospector, sql } from 'kysely';
import { SnakeCaseQueryCompiler } from './identifier-case.ts';

const disconnectedDatabase = new Kysely({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (database) => new PostgresIntrospector(database),
    createQueryCompiler: () => new SnakeCaseQueryCompiler(),
  },
});

/**
 * Compiles a constant list of columns to SQL once, instead of in every query. The columns must have no parameters.
 * The result keeps the list's type, so `select` and `returning` still check it and infer the row.
 */
export function precompileColumns<const TColumns extends readonly unknown[]>(columns: TColumns): TColumns {
  const { sql: statement } = disconnectedDatabase.selectNoFrom(columns as unknown as never[]).compile();
  return [sql.raw(statement.slice('select '.length))] as unknown as TColumns;
}
