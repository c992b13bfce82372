import { createApp } from './app.ts';
import { channelClients } from './channel-clients.ts';
import { systemClock } from './infrastructure/clock.ts';
import { loadEnvironment } from './infrastructure/config.ts';
import { assertDatabaseMigrated } from './infrastructure/database/migrator.ts';
import { createLogger } from './infrastructure/logger.ts';
import { createSmtpMailer } from './infrastructure/mail/smtp-mailer.ts';
import { startMetricsServer } from './infrastructure/metrics/metrics-server.ts';
import { createModelClients } from './infrastructure/models/model-clients.ts';
import { registerShutdownHandler, runEntryPoint } from './infrastructure/process-lifecycle.ts';
import { parseProductionConfig } from './infrastructure/production-config.ts';
import { socketPushSender } from './infrastructure/push/push-sender.ts';
import { openFileStorage } from './infrastructure/storage/open-file-storage.ts';

await runEntryPoint(async () => {
  const config = parseProductionConfig(loadEnvironment());
  const logger = createLogger(config);
  await assertDatabaseMigrated(config.DATABASE_URL, logger);
  if (!config.SMTP_URL) logger.warn('SMTP_URL is not set: sign-up, invitation and password reset mail cannot be sent');
  if (config.TRUSTED_PROXY_COUNT === 0) {
    logger.warn("TRUSTED_PROXY_COUNT is 0: all clients share the rate limits of the proxy's address");
  }

  const app = createApp({
    config,
    channelClients,
    ...createModelClients(config),
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    pushSender: socketPushSender,
    fileStorage: await openFileStorage(config),
  });
  if (config.METRICS_PORT !== undefined) await startMetricsServer(app.runtime, app.httpServer, config.METRICS_PORT);
  // Listening comes first: a process that exits because its port is taken must not have locked any job.
  const port = await app.startListening();
  if (config.RUN_JOBS) app.startJobs();
  registerShutdownHandler(app.shutDown);
  app.startSocketServices();
  logger.info({ host: config.HOST, port }, 'Server listening');
});
