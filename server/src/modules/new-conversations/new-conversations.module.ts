import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './new-conversations.routes.ts';

export const newConversationsModule: ServerModule = { routes: Object.values(routes) };
