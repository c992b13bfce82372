import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './channels.routes.ts';

export const channelsModule: ServerModule = { routes: Object.values(routes) };
