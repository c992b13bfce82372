import type { ScreenRoute } from '@/domains/routes/screen-route';
import { AddChatMembersScreen } from './screens/add-chat-members.screen';
import { ChatDetailsScreen } from './screens/chat-details.screen';
import { ChatFilesScreen } from './screens/chat-files.screen';
import { ChatSearchScreen } from './screens/chat-search.screen';
import { ChatThreadScreen } from './screens/chat-thread.screen';
import { NewChatScreen } from './screens/new-chat.screen';

export const chatRoutes: ScreenRoute[] = [
  { name: 'ChatThread', component: ChatThreadScreen, access: 'member', path: 'chat/threads/:threadId' },
  { name: 'ChatDetails', component: ChatDetailsScreen, access: 'member', path: 'chat/threads/:threadId/details' },
  { name: 'ChatFiles', component: ChatFilesScreen, access: 'member', path: 'chat/threads/:threadId/files' },
  { name: 'AddChatMembers', component: AddChatMembersScreen, access: 'member', path: 'chat/threads/:threadId/add' },
  { name: 'NewChat', component: NewChatScreen, access: 'member', path: 'chat/new' },
  { name: 'ChatSearch', component: ChatSearchScreen, access: 'member', path: 'chat/search' },
];
