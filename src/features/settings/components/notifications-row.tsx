import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { ListRow } from '@/components/lists/list-row';
import { notificationPrefsQuery } from '@/domains/notifications/notification-queries';
import { listNotificationCategories } from '@/domains/notifications/notification-categories';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useProfile } from '@/domains/session/session.store';
import { useQuery } from '@/infrastructure/cache/use-query.hook';

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation();
  const categories = listNotificationCategories(useProfile().member);
  const navigation = useAppNavigation();
  const prefs = useQuery(notificationPrefsQuery).data;
  const enabledCount = categories.filter((category) => prefs?.[category]).length;

  return (
    <ListRow
      title={t('notifications.title')}
      value={prefs && t('notifications.settings.summary', { enabledCount, totalCount: categories.length })}
      leading={<IconTile icon="notifications" tone="danger" size={30} />}
      hasChevron
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
