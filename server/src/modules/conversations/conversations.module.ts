import type { ServerModule } from '../../infrastructure/server-module.ts';
import { followUpTimerHandler, unassignFormerAgentSubscriber } from './conversations.jobs.ts';
import * as routes from './conversations.routes.ts';

export const conversationsModule: ServerModule = {
  routes: Object.values(routes),
  jobHandlers: [followUpTimerHandler],
  subscribers: [unassignFormerAgentSubscriber],
};
