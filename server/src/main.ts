import { createApp } from './app.ts';
import { channelClients } from './channel-clients.ts';
import { systemClock } from './infrastructure/clock.ts';
import { loadEnvironment, parseConfig } from './infrastructure/config.ts';
import { assertDatabaseReachable } from './infrastructure/database/connection.ts';
import { createLogger } from './infrastructure/logger.ts';
import { createSmtpMailer } from './infrastructure/mail/smtp-mailer.ts';
import { createModelClients } from './infrastructure/models/model-clients.ts';
import { registerShutdownHandler, runEntryPoint } from './infrastructure/process-lifecycle.ts';
import { socketPushSender } from './infrastructure/push/push-sender.ts';
import { createLocalFileStorage } from './infrastructure/storage/local-file-storage.ts';

await runEntryPoint(async () => {
  const config = parseConfig(loadEnvironment());
  const logger = createLogger(config);
  await assertDatabaseReachable(config.DATABASE_URL);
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
