import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './sla-policies.routes.ts';

export const slaPoliciesModule: ServerModule = { routes: Object.values(routes) };
