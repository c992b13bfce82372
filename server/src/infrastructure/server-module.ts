import type { Express } from 'express';
import type { z } from 'zod';
import type { Subscriber } from './events/subscriber.ts';
import type { Route } from './http/route.ts';
import type { JobHandler } from './jobs/job.ts';
import type { ClientEvent } from './realtime/client-event.ts';
import type { SocketEvent } from './realtime/socket-event.ts';
import type { Runtime } from './runtime.ts';
import type { DownloadPolicy } from './storage/download-policy.ts';

/** Everything that a module contributes to the server. `server-modules.ts` lists the modules. */
export interface ServerModule {
  routes?: Route[];
  /** One for each type of record in the module that holds files. */
  downloadPolicies?: DownloadPolicy[];
  /** Adds handlers that are not JSON routes: static files, byte streams and webhooks. */
  mountHandlers?: (app: Express, runtime: Runtime) => void;
  /** The events that the module emits to sockets; they become OpenAPI components. */
  socketEvents?: SocketEvent<unknown>[];
  /** The events that the module receives from sockets; they also become OpenAPI components. */
  clientEvents?: ClientEvent[];
  /** Rules that clients check too but that no route's schema contains, by OpenAPI component name. */
  publishedSchemas?: Record<string, z.ZodType>;
  attachSockets?: (runtime: Runtime) => void;
  /** Like `runBackgroundService`, but for this instance's own sockets, so it also runs with RUN_JOBS=false. */
  runSocketService?: (runtime: Runtime, signal: AbortSignal) => Promise<void>;
  jobHandlers?: JobHandler[];
  subscribers?: Subscriber[];
  /** Runs on every instance beside the jobs. It handles its own failures, and resolves after `signal` aborts. */
  runBackgroundService?: (runtime: Runtime, signal: AbortSignal) => Promise<void>;
}
