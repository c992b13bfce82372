import type { ScreenRoute } from '@/domains/routes/screen-route';
import { BusinessHoursScreen } from './screens/business-hours.screen';

export const businessHoursRoutes: ScreenRoute[] = [
  { name: 'BusinessHours', component: BusinessHoursScreen, access: 'manager', path: 'company/business-hours' },
];
