import { createServer, type RequestListener, type Server } from 'node:http';

// Node's default of five minutes would cut off a 50 MB upload on a slow mobile connection.
const REQUEST_TIMEOUT_MS = 30 * 60_000;
// Above the idle timeout of common proxies, which answer 502 when a connection closes as they reuse it.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export function createHttpServer(handleRequest: RequestListener): Server {
  return createServer({ requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, handleRequest);
}

/** Closes each connection after its current response. `close()` alone waits for busy keep-alive connections. */
export function drainConnections(httpServer: Server): void {
  httpServer.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  httpServer.once('close', () => clearInterval(timer));
}
