import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { buildCamelCaseRows } from './identifier-case.ts';

// Bounds PostgreSQL's memory per connection. Statements past the limit run unprepared.
const MAX_STATEMENT_COUNT = 1000;
// A longer parameter list is a bulk write, whose text differs on every call.
const MAX_PARAMETER_COUNT = 40;

/** Runs Kysely's statements as named ones, which PostgreSQL plans once per connection, and returns camelCase rows. */
export function adaptPoolForKysely(pool: pg.Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  function getStatementName(text: string, parameterCount: number): string | undefined {
    const isPreparable = parameterCount > 0 && parameterCount <= MAX_PARAMETER_COUNT;
    if (isPreparable && !statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
      statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  return {
    end: () => pool.end(),
    connect: async () => {
      const client = await pool.connect();

      async function executeQuery(text: string, values: unknown[]): Promise<Partial<pg.QueryResult>> {
        const name = getStatementName(text, values.length);
        const result = await client.query<unknown[]>({ name, text, values, rowMode: 'array' });
        // A text with several statements gives an array of results, which has no rows.
        if (Array.isArray(result)) return { rows: [] };
        return { command: result.command, rowCount: result.rowCount, rows: buildCamelCaseRows(result) };
      }

      return {
        // The cast drops the cursor overload, which Kysely calls only when the dialect has a `cursor`.
        query: executeQuery as unknown as PostgresPoolClient['query'],
        release: (isBroken) => client.release(isBroken),
      };
    },
  };
}
