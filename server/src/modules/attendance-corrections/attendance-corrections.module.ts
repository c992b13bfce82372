import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as routes from './corrections.routes.ts';

export const attendanceCorrectionsModule: ServerModule = { routes: Object.values(routes) };
