import { Kysely } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import parseTimestamp from 'postgres-date';
import { StartupError } from '../startup-error.ts';
import { SnakeCaseDialect } from './identifier-case.ts';
import { adaptPoolForKysely } from './pool-adapter.ts';
import type { DB } from './schema.generated.ts';

const CONNECTION_TIMEOUT_MS = 10_000;

// A calendar day stays "YYYY-MM-DD". pg's default converts it to midnight in the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (day) => day);
// pg ships version 1 of this parser, which is several times slower.
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);

export function createPool(databaseUrl: string, maxConnections: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Compiling a query and starting parallel workers take longer than they save on queries of this size.
    options: '-c jit=off -c max_parallel_workers_per_gather=0',
  });

  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, 'PostgreSQL connection failed');
  }

  // Without listeners, a dropped connection is an unhandled 'error' event and ends the process.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Kysely<DB> {
  return new Kysely<DB>({ dialect: new SnakeCaseDialect({ pool: adaptPoolForKysely(pool) }) });
}

export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    await client.end();
  } catch (error) {
    const { host, username } = new URL(databaseUrl);
    const reason = error instanceof pg.DatabaseError ? error.message : 'no answer';
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${host} as "${username}" (${reason}). ` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env.',
    );
  }
}
