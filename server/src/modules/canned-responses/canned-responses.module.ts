import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './canned-responses.routes.ts';

export const cannedResponsesModule: ServerModule = { routes: Object.values(routes) };
