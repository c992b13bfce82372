import pg from 'pg';
import type { Logger } from 'pino';
import postgres, { type Sql } from 'postgres';
import { StartupError } from '../startup-error.ts';

const CONNECTION_TIMEOUT_SECONDS = 10;
const RECONNECTION_DELAY_SECONDS = 0.25;
const KEEPALIVE_IDLE_SECONDS = 30;
const SESSION_OPTIONS = [
  // Compiling a query and starting parallel workers take longer than they save on queries of this size.
  '-c jit=off -c max_parallel_workers_per_gather=0',
  // With the system's defaults, an instance whose host loses power would keep its row locks for two hours.
  `-c tcp_keepalives_idle=${KEEPALIVE_IDLE_SECONDS} -c tcp_keepalives_interval=10 -c tcp_keepalives_count=3`,
].join(' ');

const { DATE: DATE_OID, JSON: JSON_OID, JSONB: JSONB_OID } = pg.types.builtins;

const CUSTOM_TYPES = {
  // A calendar day stays "YYYY-MM-DD" instead of becoming a Date.
  day: { to: DATE_OID, from: [DATE_OID], serialize: String, parse: String },
  // A string is JSON text: Kysely would read an array as a list of parameters, so callers serialize it.
  json: {
    to: JSON_OID,
    from: [JSON_OID, JSONB_OID],
    serialize: (value: unknown): string => (typeof value === 'string' ? value : JSON.stringify(value)),
    parse: (text: string): unknown => JSON.parse(text),
  },
};

/** The pool for our own queries. Postgres.js prepares each statement once and can send several in one round trip. */
export function createQueryPool(databaseUrl: string, maxConnections: number, logger: Logger): Sql {
  return postgres(databaseUrl, {
    max: maxConnections,
    // Postgres.js alone would not verify the server's certificate for sslmode=require.
    ssl: new pg.Client(databaseUrl).ssl,
    connect_timeout: CONNECTION_TIMEOUT_SECONDS,
    queue_timeout: CONNECTION_TIMEOUT_SECONDS,
    // The default grows with each refused connection: a busy pool would stay closed for 20 s after a short outage.
    backoff: RECONNECTION_DELAY_SECONDS,
    connection: { options: SESSION_OPTIONS },
    types: CUSTOM_TYPES,
    transform: { undefined: null, column: { from: postgres.toCamel } },
    onnotice: ({ message }) => logger.debug(message),
  });
}

/** A pool for the libraries that require node-postgres: the job queue, the socket adapter and the migrator. */
export function createPool(databaseUrl: string, maxConnections: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_SECONDS * 1000,
    options: SESSION_OPTIONS,
    // A LISTEN connection sends nothing, so it would never notice a database host that has gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_IDLE_SECONDS * 1000,
  });

  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, 'PostgreSQL connection failed');
  }

  // Without listeners, a dropped connection is an unhandled 'error' event and ends the process.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_SECONDS * 1000,
  });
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
