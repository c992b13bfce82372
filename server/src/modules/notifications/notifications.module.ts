import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as inboxSubscribers from './inbox-notifications.jobs.ts';
import { notificationNewEvent } from './notifications.events.ts';
import * as routes from './notifications.routes.ts';

export const notificationsModule: ServerModule = {
  routes: Object.values(routes),
  socketEvents: [notificationNewEvent],
  subscribers: Object.values(inboxSubscribers),
};
