import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './home.routes.ts';

export const homeModule: ServerModule = { routes: Object.values(routes) };
