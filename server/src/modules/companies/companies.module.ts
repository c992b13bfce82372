import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './companies.routes.ts';

export const companiesModule: ServerModule = { routes: Object.values(routes) };
