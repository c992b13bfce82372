import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './contact-erasures.routes.ts';

export const contactErasuresModule: ServerModule = { routes: Object.values(routes) };
