import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

// Bounds PostgreSQL's memory per connection. Statements past the limit run unprepared.
const MAX_STATEMENT_COUNT = 1000;
// A longer parameter list is a bulk write, whose text differs on every call.
const MAX_PARAMETER_COUNT = 40;

/** Names each statement, so that PostgreSQL parses and plans it once per connection. Kysely sends them unnamed. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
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

      function executeQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
        return client.query({ name: getStatementName(text, values.length), text, values });
      }

      return {
        // The cast drops the cursor overload, which Kysely calls only when the dialect has a `cursor`.
        query: executeQuery as unknown as PostgresPoolClient['query'],
        release: (isBroken) => client.release(isBroken),
      };
    },
  };
}
