import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Runtime } from '../runtime.ts';
import type { ServerModule } from '../server-module.ts';
import { ApiError } from './api-error.ts';
import { createErrorHandler } from './error-handler.ts';
import { createRequestLogger } from './request-logger.ts';
import type { Route } from './route.ts';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

function createRouteHandler(runtime: Runtime, route: Route): RequestHandler {
  return async (request, response) => {
    response.setHeader('Cache-Control', 'no-store');
    const result = await route.execute({ ...runtime, request, response });
    // Parsing strips undeclared properties, so that a column added to a query cannot leak.
    if (route.response) response.json(route.response.parse(result));
    else response.status(204).end();
  };
}

function countPathParams(route: Route): number {
  return route.path.split('/:').length - 1;
}

export function createHttpApp(runtime: Runtime, modules: ServerModule[]): Express {
  const app = express();
  app.set('trust proxy', runtime.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(runtime.logger));
  // The widget runs on customers' sites. Any origin is safe because cross-origin requests carry no cookie.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS }));

  const parseJsonBody = express.json({ limit: '1mb' });
  const routes = modules.flatMap((module) => module.routes ?? []);
  // Express takes the first match, so /conversations/counts must precede /conversations/:conversationId.
  for (const route of routes.toSorted((first, second) => countPathParams(first) - countPathParams(second))) {
    app[route.method](route.path, parseJsonBody, createRouteHandler(runtime, route));
  }
  for (const module of modules) module.mountHandlers?.(app, runtime);

  app.use(() => {
    throw new ApiError('not_found', 'Route not found.');
  });
  app.use(createErrorHandler(runtime.logger));
  return app;
}
