import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import type { StackParams } from '@/domains/routes/route-params';
import { runWhenUnlocked } from '@/infrastructure/lock/app-lock.store';
import { screenRoutes } from './screen-routes';

function subscribeToLinks(openUrl: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => runWhenUnlocked(() => openUrl(url)));
  return () => subscription.remove();
}

export function createLinkingOptions(): LinkingOptions<StackParams> {
  const linkedRoutes = screenRoutes.filter(({ path }) => path !== undefined);
  return {
    prefixes: [createURL(''), 'kontor://'],
    subscribe: subscribeToLinks,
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
