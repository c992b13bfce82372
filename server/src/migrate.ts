import { loadEnvironment } from './infrastructure/config.ts';
import { migrateDatabase } from './infrastructure/database/migrator.ts';
import { createLogger } from './infrastructure/logger.ts';
import { runEntryPoint } from './infrastructure/process-lifecycle.ts';
import { parseProductionConfig } from './infrastructure/production-config.ts';

await runEntryPoint(async () => {
  const config = parseProductionConfig(loadEnvironment());
  await migrateDatabase(config.DATABASE_URL, createLogger(config));
});
