import type { ScreenRoute } from '@/domains/routes/screen-route';
import { AnalyticsScreen } from './screens/analytics.screen';
import { MetricGroupsScreen } from './screens/metric-groups.screen';
import { MetricRecordsScreen } from './screens/metric-records.screen';
import { MetricScreen } from './screens/metric.screen';

export const analyticsRoutes: ScreenRoute[] = [
  { name: 'Analytics', component: AnalyticsScreen, access: 'manager', path: 'analytics' },
  { name: 'Metric', component: MetricScreen, access: 'manager' },
  { name: 'MetricGroups', component: MetricGroupsScreen, access: 'manager' },
  { name: 'MetricRecords', component: MetricRecordsScreen, access: 'manager' },
];
