import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './passwords.routes.ts';

export const passwordsModule: ServerModule = { routes: Object.values(routes) };
