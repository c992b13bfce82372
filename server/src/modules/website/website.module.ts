import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './browser-sessions.routes.ts';
import { mountWebsite } from './website.handlers.ts';

export const websiteModule: ServerModule = { routes: Object.values(routes), mountHandlers: mountWebsite };
