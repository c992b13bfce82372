import type { ServerModule } from '../../infrastructure/server-module.ts';
import { firstReplySubscribers } from './analytics.jobs.ts';
import * as routes from './analytics.routes.ts';

export const analyticsModule: ServerModule = { routes: Object.values(routes), subscribers: firstReplySubscribers };
