import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Sql } from 'postgres';
import type { Server as SocketServer } from 'socket.io';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { DB } from './database/schema.generated.ts';
import type { RateLimiter } from './http/rate-limiter.ts';
import type { Mailer } from './mail/mailer.ts';
import type { ModelClients } from './models/model-clients.ts';
import type { PushSender } from './push/push-sender.ts';
import type { Broadcaster } from './realtime/broadcaster.ts';
import type { FileStorage } from './storage/file-storage.ts';

/** What an entry point hands in: the real implementations in production, fakes in dev and tests. */
export interface Dependencies extends ModelClients {
  config: Config;
  fileStorage: FileStorage;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  logger: Logger;
}

/** The dependencies and the connections of one running instance. */
export interface Runtime extends Dependencies {
  queryPool: Sql;
  database: Kysely<DB>;
  socketServer: SocketServer;
  broadcaster: Broadcaster;
  rateLimiter: RateLimiter;
  /** Aborts when the instance starts to shut down. */
  shutdownSignal: AbortSignal;
  /** The modules' `DownloadPolicy` values. That type refers to `Context`, which is built from this one. */
  downloadPolicies: {
    holderType: string;
    canDownload(context: Runtime, holderId: string): boolean | Promise<boolean>;
  }[];
  listSubscriberNames: (eventType: string) => string[];
}
