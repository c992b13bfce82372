import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { Kysely, type Migration, Migrator, PostgresDialect, sql } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import { SERVER_DIRECTORY } from '../config.ts';
import { StartupError } from '../startup-error.ts';
import { assertDatabaseReachable, createPool } from './connection.ts';

const MIGRATIONS_DIRECTORY = path.join(SERVER_DIRECTORY, 'migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  for (const fileName of fileNames.filter((name) => name.endsWith('.sql'))) {
    const statements = await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
    migrations[fileName] = {
      up: async (database): Promise<void> => {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

function createMigrator(pool: pg.Pool): Migrator {
  return new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations },
    allowUnorderedMigrations: true,
  });
}

export async function assertDatabaseMigrated(databaseUrl: string, logger: Logger): Promise<void> {
  await assertDatabaseReachable(databaseUrl);
  const pool = createPool(databaseUrl, 1, logger);
  try {
    const migrations = await createMigrator(pool).getMigrations();
    const pendingMigration = migrations.find(({ executedAt }) => !executedAt);
    if (pendingMigration) {
      throw new StartupError(`The database lacks migration ${pendingMigration.name}. Run "npm run migrate".`);
    }
  } finally {
    await pool.end();
  }
}

/** Applies the job queue's schema, then every pending file of `migrations/` in one transaction. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await assertDatabaseReachable(databaseUrl);
  const pool = createPool(databaseUrl, 2, logger);
  try {
    await runWorkerMigrations({ pgPool: pool });
    const { error, results = [] } = await createMigrator(pool).migrateToLatest();
    if (error) {
      const failedResult = results.find((result) => result.status === 'Error');
      throw new Error(`Migration ${failedResult?.migrationName ?? 'setup'} failed.`, { cause: error });
    }
    for (const { migrationName } of results) logger.info({ migrationName }, 'Migration applied');
  } finally {
    await pool.end();
  }
}
