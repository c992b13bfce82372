import { createApp } from './app.ts';
import { channelClients } from './channel-clients.ts';
import { systemClock } from './infrastructure/clock.ts';
import { loadEnvironment } from './infrastructure/config.ts';
import { assertDatabaseMigrated } from './infrastructure/database/migrator.ts';
import { createLogger } from './infrastructure/logger.ts';
import { createSmtpMailer } from './infrastructure/mail/smtp-mailer.ts';
import { createModelClients } from './infrastructure/models/model-clients.ts';
import { registerShutdownHandler, runEntryPoint } from './infrastructure/process-lifecycle.ts';
import { parseProductionConfig } from './infrastructure/production-config.ts';
import { socketPushSender } from './infrastructure/push/push-sender.ts';
import { createLocalFileStorage } from './infrastructure/storage/local-file-storage.ts';

await runEntryPoint(async () => {
  const config = parseProductionConfig(loadEnvironment());
  const logger = createLogger(config);
  await assertDatabaseMigrated(config.DATABASE_URL, logger);
  if (!config.SMTP_URL) logger.warn('SMTP_URL is not set: sign-up, invitation and password reset mail cannot be sent');

  const app = createApp({
    config,
    channelClients,
    ...createModelClients(config),
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    pushSender: socketPushSender,
    fileStorage: createLocalFileStorage(config.STORAGE_DIRECTORY),
  });
  if (config.RUN_JOBS) app.startJobs();
  const port = await app.startListening();
  registerShutdownHandler(app.shutDown);
  logger.info({ host: config.HOST, port }, 'Server listening');
});
