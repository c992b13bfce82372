import type { IncomingMessage } from 'node:http';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Returns the path of the Express route that matched, such as `/tickets/:ticketId`. */
export function getRoutePattern(request: IncomingMessage): string | undefined {
  return (request as { route?: { path: string } }).route?.path;
}

/** Logs the route pattern instead of the URL, whose path and query can hold tokens and search terms. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = Date.now();
    response.on('close', () => {
      const route = getRoutePattern(request);
      const entry = {
        method: request.method,
        route,
        status: response.statusCode,
        durationMs: Date.now() - startTimeMs,
      };
      logger.info(entry, response.writableEnded ? 'Request completed' : 'Request aborted');
    });
    next();
  };
}
