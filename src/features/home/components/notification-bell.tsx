import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { CountBadge } from '@/components/display/count-badge';
import { notificationCountsQuery } from '@/domains/notifications/notification-queries';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useStyles } from './notification-bell.styles';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const unreadCount = useQuery(notificationCountsQuery).data?.unread ?? 0;
  const label = t('notifications.title');

  return (
    <View>
      <IconButton
        variant="outlined"
        icon="notifications-outline"
        label={unreadCount > 0 ? t('common.withUnreadCount', { label, count: unreadCount }) : label}
        onPress={() => navigation.navigate('Notifications')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} color="badge" />
      </View>
    </View>
  );
}
