import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createPool, createQueryPool } from './infrastructure/database/connection.ts';
import { createDatabase } from './infrastructure/database/database.ts';
import { createHttpApp } from './infrastructure/http/http-app.ts';
import { createHttpServer, drainConnections } from './infrastructure/http/http-server.ts';
import { RateLimiter } from './infrastructure/http/rate-limiter.ts';
import type { JobHandler } from './infrastructure/jobs/job.ts';
import { startJobWorker } from './infrastructure/jobs/job-worker.ts';
import { Broadcaster } from './infrastructure/realtime/broadcaster.ts';
import { attachClientEvents } from './infrastructure/realtime/client-event.ts';
import { createSocketServer } from './infrastructure/realtime/socket-server.ts';
import type { Dependencies, Runtime } from './infrastructure/runtime.ts';
import type { ServerModule } from './infrastructure/server-module.ts';
import { createAutomationRegistry } from './modules/automations/definitions/registry.ts';
import { serverModules } from './server-modules.ts';

const QUERY_POOL_SIZE = 15;
// One connection sends concurrent counts in one write.
const RATE_LIMIT_POOL_SIZE = 1;
const SOCKET_POOL_SIZE = 4;

export interface App {
  runtime: Runtime;
  httpServer: HttpServer;
  jobHandlers: JobHandler[];
  /** Starts accepting requests and returns the port. */
  startListening: () => Promise<number>;
  /** Starts the job worker and the modules' background services. */
  startJobs: () => void;
  startSocketServices: () => void;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  shutDown: () => Promise<void>;
}

export function createApp(dependencies: Dependencies, additionalModules: ServerModule[] = []): App {
  const modules = [...serverModules, ...additionalModules];
  const { config, logger } = dependencies;
  const queryPool = createQueryPool(config.DATABASE_URL, QUERY_POOL_SIZE, logger);
  // Rate limits are counted while a transaction holds a connection; sharing its pool could deadlock.
  const rateLimitPool = createQueryPool(config.DATABASE_URL, RATE_LIMIT_POOL_SIZE, logger);
  const socketPool = createPool(config.DATABASE_URL, SOCKET_POOL_SIZE, logger);

  const subscribers = modules.flatMap((module) => module.subscribers ?? []);
  const jobHandlers = [...modules.flatMap((module) => module.jobHandlers ?? []), ...subscribers];

  const socketServer = createSocketServer(socketPool, logger);
  const shutdownController = new AbortController();
  const runtime: Runtime = {
    ...dependencies,
    queryPool,
    database: createDatabase(queryPool),
    socketServer,
    broadcaster: new Broadcaster(socketServer),
    rateLimiter: new RateLimiter(rateLimitPool),
    shutdownSignal: shutdownController.signal,
    downloadPolicies: modules.flatMap((module) => module.downloadPolicies ?? []),
    automationRegistry: createAutomationRegistry(modules),
    listSubscriberNames: (eventType) =>
      subscribers.filter(({ eventTypes }) => eventTypes.includes(eventType)).map(({ name }) => name),
  };

  const httpServer = createHttpServer(createHttpApp(runtime, modules));
  runtime.socketServer.attach(httpServer);
  for (const module of modules) module.attachSockets?.(runtime);
  const clientEvents = modules.flatMap((module) => module.clientEvents ?? []);
  attachClientEvents(runtime, clientEvents);

  let stopJobWorker: (() => Promise<void>) | undefined;
  const backgroundServices: Promise<void>[] = [];

  return {
    runtime,
    httpServer,
    jobHandlers,
    startListening: async () => {
      await once(httpServer.listen(config.PORT, config.HOST), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    startJobs: () => {
      stopJobWorker = startJobWorker(runtime, jobHandlers);
      const { signal } = shutdownController;
      backgroundServices.push(...modules.flatMap((module) => module.runBackgroundService?.(runtime, signal) ?? []));
    },
    startSocketServices: () => {
      const { signal } = shutdownController;
      backgroundServices.push(...modules.flatMap((module) => module.runSocketService?.(runtime, signal) ?? []));
    },
    shutDown: async () => {
      shutdownController.abort();
      drainConnections(httpServer);
      await Promise.all([stopJobWorker?.(), Promise.allSettled(backgroundServices)]);
      // This also closes the HTTP server and waits for its open requests.
      await runtime.socketServer.close();
      runtime.broadcaster.flushBatch();
      await Promise.all([queryPool.end(), rateLimitPool.end()]);
      // Not awaited: an adapter that is closed while it is still connecting never releases its client.
      void socketPool.end();
    },
  };
}
