import type { ScreenRoute } from '@/domains/routes/screen-route';
import { SearchScreen } from './screens/search.screen';
import { SearchResultsScreen } from './screens/search-results.screen';
import { ThreadSearchScreen } from './screens/thread-search.screen';

export const searchRoutes: ScreenRoute[] = [
  { name: 'Search', component: SearchScreen, access: 'agent', path: 'search' },
  { name: 'SearchResults', component: SearchResultsScreen, access: 'agent' },
  {
    name: 'ThreadSearch',
    component: ThreadSearchScreen,
    access: 'agent',
    path: 'conversations/:conversationId/search',
  },
];
