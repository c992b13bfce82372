import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './deletion-requests.routes.ts';

export const deletionRequestsModule: ServerModule = { routes: Object.values(routes) };
