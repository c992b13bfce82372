import type { ServerModule } from '../../infrastructure/server-module.ts';
import { importJobHandlers } from './contact-imports.jobs.ts';
import * as routes from './contact-imports.routes.ts';

export const contactImportsModule: ServerModule = { routes: Object.values(routes), jobHandlers: importJobHandlers };
