import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../../dev/database-admin.ts';

async function runQuery(databaseUrl, text) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

async function listDataTables(databaseUrl) {
  const query = "select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'";
  return (await runQuery(databaseUrl, query)).map(({ tablename }) => pg.escapeIdentifier(tablename));
}

/** Statistics gathered at an arbitrary moment would make query plans differ between runs. */
export async function disableAutovacuum(databaseUrl) {
  const tables = await listDataTables(databaseUrl);
  await runQuery(databaseUrl, tables.map((table) => `alter table ${table} set (autovacuum_enabled = off)`).join(';'));
}

/** Returns the URL of a copy whose commits do not wait for the disk. */
export async function copyTemplate(templateUrl) {
  const name = `${new URL(templateUrl).pathname.slice(1)}_${randomBytes(4).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(templateUrl, name);
  await createDatabaseIfMissing(databaseUrl, templateUrl);
  await runQuery(databaseUrl, `alter database ${name} set synchronous_commit = off`);
  return databaseUrl;
}

/** One statement empties every table, so that foreign keys are checked only when no row is left. */
export async function deleteAllRows(databaseUrl) {
  const tables = await listDataTables(databaseUrl);
  const deletions = tables.map((table, index) => `deletion_${index} as (delete from ${table})`);
  await runQuery(databaseUrl, `with ${deletions.join(', ')} select`);
}

export async function dropTemplateWithCopies(templateUrl) {
  const query = 'select datname from pg_database where starts_with(datname, current_database())';
  for (const { datname } of await runQuery(templateUrl, query)) {
    await dropDatabase(replaceDatabaseName(templateUrl, datname));
  }
}
