import type { ScreenRoute } from '@/domains/routes/screen-route';
import { AssistantScreen } from './screens/assistant.screen';

export const assistantRoutes: ScreenRoute[] = [
  { name: 'Assistant', component: AssistantScreen, access: 'member', path: 'assistant' },
];
