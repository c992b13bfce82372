import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './auth.routes.ts';
import { attachMemberSockets } from './auth.sockets.ts';
import { runSocketRevalidation } from './socket-revalidation.service.ts';

export const authModule: ServerModule = {
  routes: Object.values(routes),
  attachSockets: attachMemberSockets,
  runSocketService: runSocketRevalidation,
};
