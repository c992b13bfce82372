import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './handovers.routes.ts';

export const handoversModule: ServerModule = { routes: Object.values(routes) };
