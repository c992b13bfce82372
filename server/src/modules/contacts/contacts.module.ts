import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './contacts.routes.ts';

export const contactsModule: ServerModule = {
  routes: Object.values(routes),
};
