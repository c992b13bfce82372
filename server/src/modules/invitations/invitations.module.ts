import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './invitations.routes.ts';

export const invitationsModule: ServerModule = { routes: Object.values(routes) };
