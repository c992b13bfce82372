import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApp } from '../src/app.ts';
import { channelClients } from '../src/channel-clients.ts';
import { systemClock } from '../src/infrastructure/clock.ts';
import { migrateDatabase } from '../src/infrastructure/database/migrator.ts';
import { createLogger } from '../src/infrastructure/logger.ts';
import { registerShutdownHandler, runEntryPoint } from '../src/infrastructure/process-lifecycle.ts';
import { socketPushSender } from '../src/infrastructure/push/push-sender.ts';
import { createLocalFileStorage } from '../src/infrastructure/storage/local-file-storage.ts';
import { createDevModelClients } from './assistant/dev-model-clients.ts';
import { createDatabaseIfMissing, createTemporaryDatabaseUrl, dropDatabase } from './database-admin.ts';
import { loadDevConfig } from './dev-config.ts';
import { devModules } from './dev-modules.ts';
import logins from './logins.json' with { type: 'json' };
import { fakeMailer } from './mail/fake-mailer.ts';
import { seedEmptyDatabase } from './seed/seed.ts';

// Browser tests pass this flag to get an empty database and file storage, which are deleted at exit.
const isTemporary = process.argv.includes('--temporary-database');

function printStartupSummary(publicUrl: string): void {
  console.log(
    `\nAPI          ${publicUrl}\nWebsite      ${publicUrl}/web/\nDev page     ${publicUrl}/dev\n\nTest logins`,
  );
  for (const { role, email, password, note = '' } of logins) {
    console.log(`  ${role.padEnd(8)} ${email.padEnd(28)} ${password}  ${note}`);
  }
}

await runEntryPoint(async () => {
  const config = loadDevConfig();
  if (isTemporary) config.DATABASE_URL = createTemporaryDatabaseUrl(config.DATABASE_URL);
  if (isTemporary) config.STORAGE_DIRECTORY = await mkdtemp(path.join(tmpdir(), 'kontor-storage-'));
  const logger = createLogger(config);
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL, logger);

  const dependencies = {
    config,
    channelClients,
    ...createDevModelClients(config),
    logger,
    clock: systemClock,
    mailer: fakeMailer,
    pushSender: socketPushSender,
    fileStorage: createLocalFileStorage(config.STORAGE_DIRECTORY),
  };
  const app = createApp(dependencies, devModules);
  if (!isTemporary) await seedEmptyDatabase(app.runtime);
  app.startJobs();
  app.startSocketServices();
  await app.startListening();

  registerShutdownHandler(async () => {
    await app.shutDown();
    if (isTemporary) await dropDatabase(config.DATABASE_URL);
    if (isTemporary) await rm(config.STORAGE_DIRECTORY, { recursive: true });
  });
  if (!isTemporary) printStartupSummary(config.PUBLIC_URL);
});
