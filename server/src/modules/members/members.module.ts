import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './members.routes.ts';

export const membersModule: ServerModule = { routes: Object.values(routes) };
