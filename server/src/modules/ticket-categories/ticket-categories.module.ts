import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './ticket-categories.routes.ts';

export const ticketCategoriesModule: ServerModule = { routes: Object.values(routes) };
