import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './health.routes.ts';

export const healthModule: ServerModule = { routes: Object.values(routes) };
