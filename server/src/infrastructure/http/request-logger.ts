import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern instead of the URL, whose path and query can hold tokens and search terms. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = Date.now();
    response.on('close', () => {
      const route = (request.route as { path: string } | undefined)?.path;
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
