import type { ReactElement } from 'react';
import {
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '@/components/display/icon';
import { chatCountsQuery } from '@/domains/chat/chat-queries';
import { conversationCountsQuery } from '@/domains/conversations/conversation-queries';
import type { TabParams } from '@/domains/routes/route-params';
import { useHasRole } from '@/domains/session/session.store';
import { ticketCountsQuery } from '@/domains/tickets/tickets.service';
import { CalendarTabScreen } from '@/features/calendar/screens/calendar.screen';
import { ChatListScreen } from '@/features/chat/screens/chat-list.screen';
import { TicketListScreen } from '@/features/helpdesk/screens/ticket-list.screen';
import { HomeScreen } from '@/features/home/screens/home.screen';
import { InboxScreen } from '@/features/inbox/screens/inbox.screen';
import { MoreScreen } from '@/features/more/screens/more.screen';
import { usePushNotifications } from '@/features/notifications/hooks/use-push-notifications.hook';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(title: string, icon: IconName, unreadCount = 0): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: unreadCount,
    tabBarIcon: ({ focused }) =>
      focused ? (
        <Icon name={icon} size={24} color="primary" />
      ) : (
        <Icon name={`${icon}-outline` as IconName} size={24} />
      ),
  };
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const hasInbox = useHasRole('agent');
  const inboxCounts = useQuery(conversationCountsQuery, { isEnabled: hasInbox }).data;
  const chatCounts = useQuery(chatCountsQuery).data;
  const ticketCounts = useQuery(ticketCountsQuery).data;
  usePushNotifications();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions(t('home.title'), 'home')} />
      {hasInbox ? (
        <Tab.Screen
          name="Inbox"
          component={InboxScreen}
          options={createTabOptions(t('inbox.title'), 'file-tray', inboxCounts?.unread)}
        />
      ) : (
        // Named like the stack's screen, so that the other tabs' links to the calendar open this tab.
        <Tab.Screen
          name="Calendar"
          component={CalendarTabScreen}
          options={createTabOptions(t('calendar.title'), 'calendar')}
        />
      )}
      <Tab.Screen
        name="Chat"
        component={ChatListScreen}
        options={createTabOptions(t('chat.title'), 'chatbubbles', chatCounts?.unread)}
      />
      <Tab.Screen
        name="Helpdesk"
        component={TicketListScreen}
        options={createTabOptions(t('helpdesk.title'), 'help-buoy', ticketCounts?.unread)}
      />
      <Tab.Screen name="More" component={MoreScreen} options={createTabOptions(t('more.title'), 'grid')} />
    </Tab.Navigator>
  );
}
