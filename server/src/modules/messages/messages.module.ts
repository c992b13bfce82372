import type { ServerModule } from '../../infrastructure/server-module.ts';
import { messageDownloadPolicy } from './message-attachments.service.ts';
import { inboxNewEvent, messageUpdatedEvent } from './messages.events.ts';
import * as routes from './messages.routes.ts';

export const messagesModule: ServerModule = {
  routes: Object.values(routes),
  downloadPolicies: [messageDownloadPolicy],
  socketEvents: [inboxNewEvent, messageUpdatedEvent],
};
