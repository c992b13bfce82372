import type { ServerModule } from '../../infrastructure/server-module.ts';
import * as messageRoutes from './chat-messages.routes.ts';
import { notificationJobHandler } from './chat-notifications.service.ts';
import * as threadRoutes from './chat-threads.routes.ts';
import { chatUpdatedEvent, messageNewEvent, messageReadEvent } from './chat.events.ts';
import { chatDownloadPolicy } from './chat.policy.ts';

export const chatModule: ServerModule = {
  routes: [...Object.values(threadRoutes), ...Object.values(messageRoutes)],
  downloadPolicies: [chatDownloadPolicy],
  socketEvents: [messageNewEvent, messageReadEvent, chatUpdatedEvent],
  jobHandlers: [notificationJobHandler],
};
