import { loadEnvironment, parseConfig } from './infrastructure/config.ts';
import { migrateDatabase } from './infrastructure/database/migrator.ts';
import { createLogger } from './infrastructure/logger.ts';
import { runEntryPoint } from './infrastructure/process-lifecycle.ts';

await runEntryPoint(async () => {
  const config = parseConfig(loadEnvironment());
  await migrateDatabase(config.DATABASE_URL, createLogger(config));
});
