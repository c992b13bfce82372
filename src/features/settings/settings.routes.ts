import type { ScreenRoute } from '@/domains/routes/screen-route';
import { SettingsScreen } from './screens/settings.screen';

export const settingsRoutes: ScreenRoute[] = [
  { name: 'Settings', component: SettingsScreen, access: 'member', path: 'settings' },
];
