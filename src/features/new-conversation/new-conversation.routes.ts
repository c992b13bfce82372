import type { ScreenRoute } from '@/domains/routes/screen-route';
import { NewConversationScreen } from './screens/new-conversation.screen';

export const newConversationRoutes: ScreenRoute[] = [
  { name: 'NewConversation', component: NewConversationScreen, access: 'agent', path: 'new-conversation' },
];
