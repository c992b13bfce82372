import type { ServerModule } from '../../infrastructure/server-module.ts';
import { eventChangeSubscriber } from './calendar.jobs.ts';
import * as routes from './calendar.routes.ts';

export const calendarModule: ServerModule = { routes: Object.values(routes), subscribers: [eventChangeSubscriber] };
