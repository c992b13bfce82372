import type { ServerModule } from '../../infrastructure/server-module.ts';
import { attendanceNotificationSubscribers } from './attendance-notifications.jobs.ts';

export const attendanceNotificationsModule: ServerModule = { subscribers: attendanceNotificationSubscribers };
