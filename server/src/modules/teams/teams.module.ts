import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './teams.routes.ts';

export const teamsModule: ServerModule = { routes: Object.values(routes) };
