import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Runtime } from '../runtime.ts';
import type { ServerModule } from '../server-module.ts';
import { ApiError } from './api-error.ts';
import { createApiRouter } from './api-router.ts';
import { createErrorHandler } from './error-handler.ts';
import { createRequestLogger } from './request-logger.ts';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function createHttpApp(runtime: Runtime, modules: ServerModule[]): Express {
  const app = express();
  app.set('trust proxy', runtime.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(runtime.logger));
  // The widget runs on customers' sites. Any origin is safe because cross-origin requests carry no cookie.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS }));

  const routes = modules.flatMap((module) => module.routes ?? []);
  app.use(createApiRouter(runtime, routes));
  for (const module of modules) module.mountHandlers?.(app, runtime);

  app.use(() => {
    throw new ApiError('not_found', 'Route not found.');
  });
  app.use(createErrorHandler(runtime.logger));
  return app;
}
