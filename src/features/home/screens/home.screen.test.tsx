import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildOpenSession, buildToday } from '@test/factories/attendance.factory';
import { buildCalendarEvent } from '@test/factories/calendar.factory';
import { buildHandoverOffer } from '@test/factories/handover.factory';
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

  it('opens Helpdesk from See all when every item is a ticket', async () => {
    server.respondTo('GET /home', buildHome({ priorityItems: [buildPriorityItem({ type: 'ticket_resolution' })] }));
    const { navigationActions } = await renderScreen(HomeScreen);

    fireEvent.press(await screen.findByText('See all'));

    expect(navigationActions).toMatchObject([{ payload: { name: 'Tabs', params: { screen: 'Helpdesk' } } }]);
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

  it('opens the next event', async () => {
    const nextEvent = buildCalendarEvent();
    server.respondTo('GET /home', buildHome({ nextEvent }));
    const { navigationActions } = await renderScreen(HomeScreen);

    fireEvent.press(await screen.findByText('Weekly workshop review'));

    expect(navigationActions).toMatchObject([{ payload: { name: 'Event', params: { eventId: nextEvent.id } } }]);
  });

  it('has no Inbox tile without inbox access', async () => {
    server.respondTo('GET /home', buildHome({ unreadCounts: buildUnreadCounts({ inbox: null }) }));

    await renderScreen(HomeScreen);

    await screen.findByLabelText('Helpdesk');
    expect(screen.queryByLabelText('Inbox')).toBeNull();
  });
});

describe('a check-out on Home', () => {
  async function checkOutWithOffer(offer) {
    const session = buildOpenSession();
    server.respondTo('GET /home', buildHome({ attendance: buildToday([session]) }));
    server.respondTo('POST /attendance/check-out', { ...session, checkOutAt: new Date().toISOString(), minutes: 0 });
    server.respondTo('GET /handover', offer);
    const { navigationActions } = await renderScreen(HomeScreen);
    fireEvent.press(await screen.findByText('Check out'));
    return navigationActions;
  }

  it('opens the handover when a customer is waiting', async () => {
    const navigationActions = await checkOutWithOffer(buildHandoverOffer());

    await waitFor(() => expect(navigationActions).toMatchObject([{ payload: { name: 'Handover' } }]));
  });

  it('says so when no colleague is checked in', async () => {
    await checkOutWithOffer(buildHandoverOffer({ colleagueIds: [] }));

    expect(await screen.findByText('Checked out. No one is in to take over your conversation.')).toBeOnTheScreen();
  });

  it('reports a failure to load the offer', async () => {
    await checkOutWithOffer(DROPPED_CONNECTION);

    expect(await screen.findByText('Checked out. We couldn’t look for waiting customers.')).toBeOnTheScreen();
  });
});
