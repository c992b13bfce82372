import type { ScreenRoute } from '@/domains/routes/screen-route';
import { CannedResponseFormScreen } from './screens/canned-response-form.screen';
import { CannedResponsesScreen } from './screens/canned-responses.screen';

export const cannedResponsesRoutes: ScreenRoute[] = [
  { name: 'CannedResponses', component: CannedResponsesScreen, access: 'agent', path: 'saved-replies' },
  {
    name: 'CannedResponseForm',
    component: CannedResponseFormScreen,
    access: 'agent',
    path: 'saved-replies/edit/:cannedResponseId?',
  },
];
