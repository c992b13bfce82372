import type { ScreenRoute } from '@/domains/routes/screen-route';
import { NotificationSettingsScreen } from './screens/notification-settings.screen';
import { NotificationsScreen } from './screens/notifications.screen';

export const notificationsRoutes: ScreenRoute[] = [
  { name: 'Notifications', component: NotificationsScreen, access: 'member', path: 'notifications' },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    access: 'member',
    path: 'settings/notifications',
  },
];
