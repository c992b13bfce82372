import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { type ExtendedError, type Namespace, Server, type Socket } from 'socket.io';
import { ApiError } from '../http/api-error.ts';
import { createAdapterPool } from './adapter-pool.ts';

const MAX_CLIENT_PACKET_BYTES = 100_000;

/** A client reconnects by itself when its transport closes, and then refetches what it shows. */
function closeTransports(namespaces: Namespace[]): void {
  for (const { sockets } of namespaces) {
    for (const socket of sockets.values()) socket.conn.close();
  }
}

export function createSocketServer(pool: pg.Pool, logger: Logger): Server {
  const namespaces: Namespace[] = [];
  // The events that other instances sent while this one was not listening are lost.
  const adapterPool = createAdapterPool(pool, () => closeTransports(namespaces));
  const server = new Server({
    // Long polling would need sticky sessions across instances.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_PACKET_BYTES,
    adapter: createAdapter(adapterPool, {
      errorHandler: (error) => logger.warn({ err: error }, 'Socket.IO adapter failed'),
    }),
  });
  namespaces.push(server.sockets);
  server.on('new_namespace', (namespace) => namespaces.push(namespace));
  return server;
}

/** Passes the handshake's token to `authenticate`. A refused client reads the error code from `connect_error`. */
export function createHandshakeMiddleware(
  logger: Logger,
  authenticate: (socket: Socket, token: string) => Promise<void>,
): (socket: Socket, next: (error?: ExtendedError) => void) => void {
  return (socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    authenticate(socket, typeof token === 'string' ? token : '').then(
      () => next(),
      (error: unknown) => {
        if (!(error instanceof ApiError)) logger.error({ err: error }, 'Socket handshake failed');
        next(new Error(error instanceof ApiError ? error.code : 'internal_error'));
      },
    );
  };
}
