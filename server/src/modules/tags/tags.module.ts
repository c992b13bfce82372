import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './tags.routes.ts';

export const tagsModule: ServerModule = { routes: Object.values(routes) };
