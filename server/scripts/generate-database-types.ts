import { execFileSync } from 'node:child_process';
import { createDatabaseIfMissing, createTemporaryDatabaseUrl, dropDatabase } from '../dev/database-admin.ts';
import { loadDevConfig } from '../dev/dev-config.ts';
import { migrateDatabase } from '../src/infrastructure/database/migrator.ts';
import { createLogger } from '../src/infrastructure/logger.ts';
import { runEntryPoint } from '../src/infrastructure/process-lifecycle.ts';

await runEntryPoint(async () => {
  const config = loadDevConfig();
  const databaseUrl = createTemporaryDatabaseUrl(config.DATABASE_URL);
  await createDatabaseIfMissing(databaseUrl);
  try {
    await migrateDatabase(databaseUrl, createLogger(config));
    execFileSync(
      'kysely-codegen',
      [
        '--dialect=postgres',
        '--camel-case',
        '--date-parser=string',
        '--include-pattern=public.*',
        '--log-level=error',
        '--out-file=src/infrastructure/database/schema.generated.ts',
      ],
      { stdio: 'inherit', env: { ...process.env, DATABASE_URL: databaseUrl } },
    );
  } finally {
    await dropDatabase(databaseUrl);
  }
});
