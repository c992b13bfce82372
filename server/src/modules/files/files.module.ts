import type { ServerModule } from '../../infrastructure/server-module.ts';
import { mountFileContentHandlers } from './file-content.handlers.ts';
import { fileJobHandlers } from './files.jobs.ts';
import * as routes from './files.routes.ts';

export const filesModule: ServerModule = {
  routes: Object.values(routes),
  mountHandlers: mountFileContentHandlers,
  jobHandlers: fileJobHandlers,
};
