import type { ScreenRoute } from '@/domains/routes/screen-route';
import { CompanyScreen } from './screens/company.screen';

export const moreRoutes: ScreenRoute[] = [
  { name: 'Company', component: CompanyScreen, access: 'manager', path: 'company' },
];
