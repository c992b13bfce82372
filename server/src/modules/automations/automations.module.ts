import type { ServerModule } from '../../infrastructure/server-module.ts';
import { automationJobHandlers, defaultAutomationsSubscriber, timeZoneSubscriber } from './automations.jobs.ts';
import * as routes from './automations.routes.ts';

export const automationsModule: ServerModule = {
  routes: Object.values(routes),
  jobHandlers: automationJobHandlers,
  subscribers: [defaultAutomationsSubscriber, timeZoneSubscriber],
};
