import type { ScreenRoute } from '@/domains/routes/screen-route';
import { SlaPoliciesScreen } from './screens/sla-policies.screen';
import { TicketCategoriesScreen } from './screens/ticket-categories.screen';
import { TicketCategoryFormScreen } from './screens/ticket-category-form.screen';

export const helpdeskSettingsRoutes: ScreenRoute[] = [
  { name: 'TicketCategories', component: TicketCategoriesScreen, access: 'manager', path: 'request-categories' },
  {
    name: 'TicketCategoryForm',
    component: TicketCategoryFormScreen,
    access: 'manager',
    path: 'request-categories/edit/:categoryId?',
  },
  { name: 'SlaPolicies', component: SlaPoliciesScreen, access: 'manager', path: 'request-targets' },
];
