import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './passwords.routes.ts';
import { sendResetLinkHandler } from './passwords.service.ts';

export const passwordsModule: ServerModule = { routes: Object.values(routes), jobHandlers: [sendResetLinkHandler] };
