import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { createDevModelClients } from '../../dev/assistant/dev-model-clients.ts';
import { dropDatabase } from '../../dev/database-admin.ts';
import { loadDevConfig } from '../../dev/dev-config.ts';
import { fakeMailer, sentMails } from '../../dev/mail/fake-mailer.ts';
import { createApp } from '../../src/app.ts';
import { channelClients } from '../../src/channel-clients.ts';
import { createLogger } from '../../src/infrastructure/logger.ts';
import { createLocalFileStorage } from '../../src/infrastructure/storage/local-file-storage.ts';
import { createFakeClock } from './fake-clock.ts';
import { fakePushSender, sentPushes } from './fake-push-sender.ts';
import { copyTemplate, deleteAllRows } from './test-database.ts';

/** A Tuesday. Every test starts at this time. */
export const START_TIME = '2027-01-12T09:00:00.000Z';

export const clock = createFakeClock(START_TIME);
export const logLines = [];

/** The worker's instance, on its own database: `{ url, runtime, jobHandlers }`. */
export let server;
let initialConfig;

async function startInstance(environment) {
  const config = loadDevConfig({ HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment });
  const app = createApp({
    config,
    channelClients,
    ...createDevModelClients(config),
    clock,
    mailer: fakeMailer,
    pushSender: fakePushSender,
    fileStorage: createLocalFileStorage(config.STORAGE_DIRECTORY),
    logger: createLogger(config, { write: recordLogLine }),
  });
  return { ...app, url: `http://127.0.0.1:${await app.startListening()}` };
}

function recordLogLine(line) {
  logLines.push(line);
  if (line.includes('"msg":"Request failed"')) console.error(JSON.parse(line).err.stack);
}

export async function startTestServer() {
  const databaseUrl = await copyTemplate(inject('templateUrl'));
  const storageDirectory = await mkdtemp(path.join(inject('storageRoot'), 'instance-'));
  server = await startInstance({ DATABASE_URL: databaseUrl, STORAGE_DIRECTORY: storageDirectory });
  initialConfig = { ...server.runtime.config };
}

/** Removes what earlier test files left. A new database and instance for each file would take several seconds. */
export async function resetTestServer() {
  Object.assign(server.runtime.config, initialConfig);
  await deleteAllRows(initialConfig.DATABASE_URL);
  await rm(initialConfig.STORAGE_DIRECTORY, { recursive: true });
  await mkdir(initialConfig.STORAGE_DIRECTORY);
  sentMails.length = 0;
  sentPushes.length = 0;
}

export async function stopTestServer() {
  await server.shutDown();
  await dropDatabase(server.runtime.config.DATABASE_URL);
  await rm(server.runtime.config.STORAGE_DIRECTORY, { recursive: true });
}

/** Starts another instance on the same database for the current test, with `environment` overriding its config. */
export async function startSecondInstance(environment = {}) {
  const { DATABASE_URL, STORAGE_DIRECTORY } = server.runtime.config;
  const instance = await startInstance({ DATABASE_URL, STORAGE_DIRECTORY, ...environment });
  let pendingShutdown;
  const shutDown = () => (pendingShutdown ??= instance.shutDown());
  onTestFinished(shutDown);
  return { ...instance, shutDown };
}
