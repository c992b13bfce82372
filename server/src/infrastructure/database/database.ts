import {
  type CompiledQuery,
  type DatabaseConnection,
  DefaultQueryExecutor,
  type Dialect,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  type QueryResult,
} from 'kysely';
import type { ISql, PendingQuery, Row } from 'postgres';
import { SnakeCaseQueryCompiler } from './identifier-case.ts';
import type { DB } from './schema.generated.ts';

// A longer parameter list is a bulk write, whose text differs on every call.
const MAX_PREPARED_PARAMETER_COUNT = 40;

export type Statement = Pick<CompiledQuery, 'sql' | 'parameters'>;
export type StatementResult = Row[] & { command: string; count: number | null };

// Kysely builds and types the queries, and Postgres.js owns the connections.
class DetachedDriver extends DummyDriver {
  override beginTransaction(): Promise<void> {
    return Promise.reject(new Error('Open a transaction with runInTransaction().'));
  }
}

const adapter = new PostgresAdapter();
const compiler = new SnakeCaseQueryCompiler();
const driver = new DetachedDriver();
const dialect: Dialect = {
  createAdapter: () => adapter,
  createDriver: () => driver,
  createIntrospector: (database) => new PostgresIntrospector(database),
  createQueryCompiler: () => compiler,
};

/** Builds and compiles queries, but executes none. */
export const queryBuilder = new Kysely<DB>({ dialect });

export function createPendingQuery(client: ISql, { sql, parameters }: Statement): PendingQuery<Row[]> {
  const options = { prepare: parameters.length <= MAX_PREPARED_PARAMETER_COUNT };
  return client.unsafe(sql, parameters as never[], options);
}

/** Returns a Kysely instance that passes each query to `executeStatement`, in the order of the `execute()` calls. */
export function bindDatabase(executeStatement: (statement: Statement) => PromiseLike<StatementResult>): Kysely<DB> {
  const connection: DatabaseConnection = {
    executeQuery: async <TRow>(query: CompiledQuery): Promise<QueryResult<TRow>> => {
      const result = await executeStatement(query);
      return { rows: [...result] as TRow[], numAffectedRows: BigInt(result.count ?? 0) };
    },
    streamQuery: () => {
      throw new Error('Streaming queries are not supported.');
    },
  };
  const executor = new DefaultQueryExecutor(compiler, adapter, {
    provideConnection: (consumeConnection) => consumeConnection(connection),
  });
  return new Kysely<DB>({ config: { dialect }, dialect, driver, executor });
}

/** On a pool, each query commits on its own. */
export function createDatabase(client: ISql): Kysely<DB> {
  return bindDatabase((statement) => createPendingQuery(client, statement));
}
