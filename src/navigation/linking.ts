import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackParams } from '@/domains/routes/route-params';
import { screenRoutes } from './screen-routes';

export function createLinkingOptions(): LinkingOptions<StackParams> {
  const linkedRoutes = screenRoutes.filter(({ path }) => path !== undefined);
  return {
    prefixes: [createURL(''), 'kontor://'],
    config: {
      // Puts the tabs under a linked screen, so that Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: {
        ...Object.fromEntries(linkedRoutes.map(({ name, path }) => [name, path])),
        Tabs: {
          screens: {
            Home: '',
            Inbox: 'inbox',
            Calendar: 'schedule',
            Chat: 'chat',
            Helpdesk: 'helpdesk',
            More: 'more',
          },
        },
      },
    },
  };
}
