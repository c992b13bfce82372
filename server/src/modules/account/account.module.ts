import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './account.routes.ts';
import { mountAvatarHandler } from './avatar.handler.ts';

export const accountModule: ServerModule = { routes: Object.values(routes), mountHandlers: mountAvatarHandler };
