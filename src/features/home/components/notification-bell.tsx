import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { CountBadge } from '@/components/display/count-badge';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useStyles } from './notification-bell.styles';

export function NotificationBell({ unreadCount }: { unreadCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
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
