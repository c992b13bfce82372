import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './sign-up.routes.ts';
import { sendSignUpLinkHandler } from './sign-up.service.ts';

export const signUpModule: ServerModule = { routes: Object.values(routes), jobHandlers: [sendSignUpLinkHandler] };
