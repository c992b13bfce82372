import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './notes.routes.ts';

export const notesModule: ServerModule = {
  routes: Object.values(routes),
};
