import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { assertDatabaseReachable } from '../src/infrastructure/database/connection.ts';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function createTemporaryDatabaseUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, `kontor_temporary_${randomBytes(6).toString('hex')}`);
}

async function runMaintenanceQuery(databaseUrl: string, text: string, values?: string[]): Promise<pg.QueryResult> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await assertDatabaseReachable(maintenanceUrl);
  const client = new pg.Client(maintenanceUrl);
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates an empty UTF-8 database, or a copy of the one at `templateUrl`. */
export async function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(databaseUrl, 'select from pg_database where datname = $1', [name]);
  if (rowCount === 1) return;

  const options = templateUrl
    ? `template ${pg.escapeIdentifier(getDatabaseName(templateUrl))}`
    : `template template0 encoding 'UTF8' locale ${pg.escapeLiteral(await getUtf8Locale(databaseUrl))}`;
  await runMaintenanceQuery(databaseUrl, `create database ${pg.escapeIdentifier(name)} ${options}`);
}

// A cluster initialized without LANG has the locale "C", in which lower() and trigrams handle only ASCII.
async function getUtf8Locale(databaseUrl: string): Promise<string> {
  const { rows } = await runMaintenanceQuery(
    databaseUrl,
    "select datctype from pg_database where datctype ~* 'utf-?8'",
  );
  return (rows[0] as { datctype: string } | undefined)?.datctype ?? 'C.UTF-8';
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `drop database if exists ${name} with (force)`);
}
