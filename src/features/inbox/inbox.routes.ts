import type { ScreenRoute } from '@/domains/routes/screen-route';
import { ConversationScreen } from './screens/conversation.screen';

export const inboxRoutes: ScreenRoute[] = [
  { name: 'Conversation', component: ConversationScreen, access: 'agent', path: 'conversations/:conversationId' },
];
