import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { PaginatedList } from '@/components/lists/paginated-list';
import { showErrorToast } from '@/components/overlays/toast.store';
import { EmptyState } from '@/components/states/empty-state';
import { notificationCountsQuery } from '@/domains/notifications/notification-queries';
import type { ScreenProps } from '@/domains/routes/route-params';
import type { MemberNotification } from '@/infrastructure/api/generated';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { NotificationRow } from '../components/notification-row';
import { PermissionBanner } from '../components/permission-banner';
import { markAllNotificationsRead, notificationListQuery } from '../notifications.service';

function renderNotificationRow({ item }: { item: MemberNotification }): ReactElement {
  return <NotificationRow notification={item} />;
}

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const listQuery = usePaginatedQuery(notificationListQuery);
  const unreadCount = useQuery(notificationCountsQuery).data?.unread ?? 0;
  const openSettings = (): void => navigation.navigate('NotificationSettings');

  const actions = (
    <>
      {unreadCount > 0 && (
        <IconButton
          icon="checkmark-done"
          label={t('notifications.markAllRead')}
          onPress={() => void markAllNotificationsRead().catch(showErrorToast)}
        />
      )}
      <IconButton icon="settings-outline" label={t('notifications.settings.open')} onPress={openSettings} />
    </>
  );

  return (
    <Screen background="surface" header={<DetailHeader title={t('notifications.title')} actions={actions} />}>
      <PermissionBanner />
      <PaginatedList
        query={listQuery}
        renderItem={renderNotificationRow}
        errorTitle={t('notifications.loadError')}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            action={{ label: t('notifications.empty.action'), onPress: openSettings }}
          />
        }
      />
    </Screen>
  );
}
