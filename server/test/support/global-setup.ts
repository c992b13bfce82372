import { createDatabaseIfMissing, createTemporaryDatabaseUrl, dropDatabase } from '../../dev/database-admin.ts';
import { loadDevConfig } from '../../dev/dev-config.ts';
import { migrateDatabase } from '../../src/infrastructure/database/migrator.ts';
import { createLogger } from '../../src/infrastructure/logger.ts';

/** Migrates one template database, which every test file copies. */
export default async function createTemplateDatabase(project) {
  const config = loadDevConfig();
  const templateUrl = createTemporaryDatabaseUrl(config.DATABASE_URL);
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl, createLogger(config));
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
