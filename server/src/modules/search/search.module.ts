import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './search.routes.ts';

export const searchModule: ServerModule = { routes: Object.values(routes) };
