import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './business-hours.routes.ts';

export const businessHoursModule: ServerModule = { routes: Object.values(routes) };
