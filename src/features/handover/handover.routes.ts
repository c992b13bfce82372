import type { ScreenRoute } from '@/domains/routes/screen-route';
import { HandoverScreen } from './screens/handover.screen';

export const handoverRoutes: ScreenRoute[] = [{ name: 'Handover', component: HandoverScreen, access: 'agent' }];
