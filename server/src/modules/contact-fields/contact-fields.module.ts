import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './contact-fields.routes.ts';

export const contactFieldsModule: ServerModule = { routes: Object.values(routes) };
