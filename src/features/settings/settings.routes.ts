import type { ScreenRoute } from '@/domains/routes/screen-route';
import { ChangePasswordScreen } from './screens/change-password.screen';
import { DataDeletionScreen } from './screens/data-deletion.screen';
import { DevicesScreen } from './screens/devices.screen';
import { ProfileScreen } from './screens/profile.screen';
import { SettingsScreen } from './screens/settings.screen';

export const settingsRoutes: ScreenRoute[] = [
  { name: 'Settings', component: SettingsScreen, access: 'member', path: 'settings' },
  { name: 'Profile', component: ProfileScreen, access: 'member', path: 'settings/profile' },
  { name: 'ChangePassword', component: ChangePasswordScreen, access: 'member', path: 'settings/password' },
  { name: 'Devices', component: DevicesScreen, access: 'member', path: 'settings/devices' },
  { name: 'DataDeletion', component: DataDeletionScreen, access: 'member', path: 'settings/data-deletion' },
];
