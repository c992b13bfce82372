import { notificationPrefsQuery } from '@/domains/notifications/notification-queries';
import { getAdapters } from '@/infrastructure/adapters/adapters';
import {
  listNotifications,
  markNotificationsRead,
  type MemberNotification,
  type NotificationFilter,
  type NotificationPrefs,
  updateNotificationPrefs,
} from '@/infrastructure/api/generated';
import { zMemberNotification } from '@/infrastructure/api/generated/zod.gen';
import { runMutation, updateQuery } from '@/infrastructure/cache/optimistic-mutation';
import { definePaginatedQuery, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';

export const notificationListQuery: PaginatedQuery<MemberNotification> = definePaginatedQuery({
  key: 'notifications',
  dependsOn: [{ resource: 'notification' }],
  fetchPage: (query) => listNotifications({ query }),
  persistItemSchema: zMemberNotification,
});

function matchesFilter({ type, entityId }: MemberNotification, filter: NotificationFilter): boolean {
  return (filter.type ?? type) === type && (filter.entityId ?? entityId) === entityId;
}

export async function saveReadState(filter: NotificationFilter): Promise<void> {
  const readAt = new Date().toISOString();
  await runMutation({
    request: markNotificationsRead({ body: filter }),
    changes: { resource: 'notification' },
    optimisticUpdates: [
      updateQuery(notificationListQuery, (page) => ({
        ...page,
        items: page.items.map((item) => (!item.readAt && matchesFilter(item, filter) ? { ...item, readAt } : item)),
      })),
    ],
  });
}

export async function markAllNotificationsRead(): Promise<void> {
  await saveReadState({});
  await getAdapters().localNotifier.dismissShownNotifications();
}

export async function saveNotificationPrefs(changes: Partial<NotificationPrefs>): Promise<void> {
  await runMutation({
    request: updateNotificationPrefs({ body: changes }),
    changes: { resource: 'notification_prefs' },
    optimisticUpdates: [updateQuery(notificationPrefsQuery, (prefs) => ({ ...prefs, ...changes }))],
  });
}
