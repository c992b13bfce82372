import { getNotificationCounts, getNotificationPrefs, type NotificationPrefs } from '@/infrastructure/api/generated';
import { zGetNotificationCountsResponse, zNotificationPrefs } from '@/infrastructure/api/generated/zod.gen';
import type { Query } from '@/infrastructure/cache/query';

export const notificationCountsQuery: Query<{ unread: number }> = {
  key: 'notification-counts',
  dependsOn: [{ resource: 'notification' }],
  fetchData: () => getNotificationCounts(),
  persistSchema: zGetNotificationCountsResponse,
};

export const notificationPrefsQuery: Query<NotificationPrefs> = {
  key: 'notification-prefs',
  dependsOn: [{ resource: 'notification_prefs' }],
  fetchData: () => getNotificationPrefs(),
  persistSchema: zNotificationPrefs,
};
