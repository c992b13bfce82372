import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDatabaseIfMissing, createTemporaryDatabaseUrl } from '../../dev/database-admin.ts';
import { loadDevConfig } from '../../dev/dev-config.ts';
import { migrateDatabase } from '../../src/infrastructure/database/migrator.ts';
import { createLogger } from '../../src/infrastructure/logger.ts';
import { disableAutovacuum, dropTemplateWithCopies } from './test-database.ts';

/** Migrates one template database, which every worker copies. */
export default async function createTemplateDatabase(project) {
  const config = loadDevConfig();
  const templateUrl = createTemporaryDatabaseUrl(config.DATABASE_URL);
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl, createLogger(config));
  await disableAutovacuum(templateUrl);
  project.provide('templateUrl', templateUrl);

  const storageRoot = await mkdtemp(path.join(tmpdir(), 'kontor-storage-'));
  project.provide('storageRoot', storageRoot);

  return async () => {
    await dropTemplateWithCopies(templateUrl);
    await rm(storageRoot, { recursive: true });
  };
}
