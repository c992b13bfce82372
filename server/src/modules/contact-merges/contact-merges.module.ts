import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './contact-merges.routes.ts';

export const contactMergesModule: ServerModule = { routes: Object.values(routes) };
