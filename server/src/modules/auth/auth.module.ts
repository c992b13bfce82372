import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './auth.routes.ts';
import { attachMemberSockets } from './auth.sockets.ts';

export const authModule: ServerModule = { routes: Object.values(routes), attachSockets: attachMemberSockets };
