import type { ScreenRoute } from '@/domains/routes/screen-route';
import { AutomationEditorScreen } from './screens/automation-editor.screen';
import { AutomationHistoryScreen } from './screens/automation-history.screen';
import { AutomationOrderScreen } from './screens/automation-order.screen';
import { AutomationRunScreen } from './screens/automation-run.screen';
import { AutomationsScreen } from './screens/automations.screen';
import { DryRunScreen } from './screens/dry-run.screen';

export const automationsRoutes: ScreenRoute[] = [
  { name: 'Automations', component: AutomationsScreen, access: 'manager', path: 'automations' },
  { name: 'AutomationOrder', component: AutomationOrderScreen, access: 'manager', path: 'automations/order' },
  {
    name: 'AutomationEditor',
    component: AutomationEditorScreen,
    access: 'manager',
    path: 'automations/edit/:automationId?',
  },
  {
    name: 'AutomationHistory',
    component: AutomationHistoryScreen,
    access: 'manager',
    path: 'automations/history/:automationId',
  },
  { name: 'AutomationRun', component: AutomationRunScreen, access: 'manager', path: 'automations/runs/:runId' },
  { name: 'AutomationDryRun', component: DryRunScreen, access: 'manager' },
];
