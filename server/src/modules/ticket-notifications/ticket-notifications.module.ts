import type { ServerModule } from '../../infrastructure/server-module.ts';
import { ticketNotificationSubscribers } from './ticket-notifications.jobs.ts';

export const ticketNotificationsModule: ServerModule = { subscribers: ticketNotificationSubscribers };
