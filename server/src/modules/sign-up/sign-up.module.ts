import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './sign-up.routes.ts';

export const signUpModule: ServerModule = { routes: Object.values(routes) };
