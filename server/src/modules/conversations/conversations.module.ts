import type { ServerModule } from '../../infrastructure/server-module.ts';
import { unassignFormerAgentSubscriber } from './conversations.jobs.ts';
import * as routes from './conversations.routes.ts';

export const conversationsModule: ServerModule = {
  routes: Object.values(routes),
  subscribers: [unassignFormerAgentSubscriber],
};
