import { fireEvent, screen } from '@testing-library/react-native';
import { buildHome, buildPriorityItem, buildUnreadCounts } from '@test/factories/home.factory';
import { DROPPED_CONNECTION } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { HomeScreen } from './home.screen';

describe('HomeScreen', () => {
  beforeEach(() => {
    server.respondTo('GET /home', buildHome());
  });

  it('shows the unread count on the bell', async () => {
    server.respondTo('GET /home', buildHome({ unreadCounts: buildUnreadCounts({ notifications: 3 }) }));

    await renderScreen(HomeScreen);

    expect(await screen.findByLabelText('Notifications, 3 unread')).toBeOnTheScreen();
  });

  it('opens the conversation of an overdue customer', async () => {
    const item = buildPriorityItem();
    server.respondTo('GET /home', buildHome({ priorityItems: [item] }));
    const { navigationActions } = await renderScreen(HomeScreen);

    fireEvent.press(await screen.findByText('Overdue'));

    expect(navigationActions).toMatchObject([{ payload: { params: { conversationId: item.entityId } } }]);
  });

  it('adds a follow-up when it becomes due', async () => {
    await renderScreen(HomeScreen);
    await screen.findByText('You’re all caught up');
    server.respondTo('GET /home', buildHome({ priorityItems: [buildPriorityItem({ type: 'follow_up' })] }));

    await server.sockets.replayEvents(['resource:changed', { resource: 'conversation' }]);

    expect(await screen.findByText('Follow up')).toBeOnTheScreen();
  });

  it('shows the error view when nothing is cached', async () => {
    server.respondTo('GET /home', DROPPED_CONNECTION);

    await renderScreen(HomeScreen);

    expect(await screen.findByText('Couldn’t load your day')).toBeOnTheScreen();
  });
});
