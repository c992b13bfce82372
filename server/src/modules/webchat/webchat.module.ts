import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './webchat.routes.ts';
import { attachVisitorSockets } from './webchat.sockets.ts';

export const webchatModule: ServerModule = { routes: Object.values(routes), attachSockets: attachVisitorSockets };
