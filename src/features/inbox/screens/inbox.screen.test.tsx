import { fireEvent, screen } from '@testing-library/react-native';
import { buildConversation, buildConversationCounts, buildCustomerMessage } from '@test/factories/conversation.factory';
import { buildPage } from '@test/factories/page.factory';
import { DROPPED_CONNECTION } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { inboxRealtimeService } from '../inbox-realtime.service';
import { InboxScreen } from './inbox.screen';

function renderInbox(response) {
  server.respondTo('GET /conversations', response);
  return renderScreen(InboxScreen, { services: [inboxRealtimeService] });
}

describe('InboxScreen', () => {
  it('shows the empty state', async () => {
    await renderInbox(buildPage());

    expect(await screen.findByText('No customer conversations yet')).toBeOnTheScreen();
  });

  it('shows the error view when nothing is cached', async () => {
    await renderInbox(DROPPED_CONNECTION);

    expect(await screen.findByText('Couldn’t load your inbox')).toBeOnTheScreen();
  });

  it('keeps the list when a refresh fails', async () => {
    await renderInbox(buildPage([buildConversation()]));
    await screen.findByText('Tom Becker');
    server.respondTo('GET /conversations', DROPPED_CONNECTION);

    await server.sockets.replayEvents(['resource:changed', { resource: 'conversation' }]);

    await screen.findByText(/Couldn’t refresh/);
    expect(screen.getByText('Tom Becker')).toBeOnTheScreen();
  });

  it('shows a new conversation when its message arrives', async () => {
    await renderInbox(buildPage());
    await screen.findByText('No customer conversations yet');
    server.respondTo('GET /conversations', buildPage([buildConversation()]));

    await server.sockets.replayEvents(['inbox:new', buildCustomerMessage()]);

    expect(await screen.findByText('Tom Becker')).toBeOnTheScreen();
  });

  it('separates the initials of an Arabic name', async () => {
    await renderInbox(buildPage([buildConversation({ contactName: 'ليلى حداد' })]));

    expect(await screen.findByText('\u0644\u200C\u062D', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('previews a message of several lines on one', async () => {
    await renderInbox(buildPage([buildConversation({ lastMessagePreview: 'Hello,\n\nIs the order ready?' })]));

    const preview = await screen.findByText(/^Hello,/);

    expect(preview.children).toEqual(['Hello, Is the order ready?']);
  });

  it("shows a filter's count", async () => {
    server.respondTo('GET /conversations/counts', buildConversationCounts({ mine: 9 }));

    await renderInbox(buildPage());

    await screen.findByText('9');
    expect(screen.getByRole('radio', { name: /Mine/ })).toHaveTextContent('Mine9');
  });

  it('loads the selected filter', async () => {
    await renderInbox(({ query }) => buildPage(query.filter === 'mine' ? [buildConversation()] : []));

    fireEvent.press(await screen.findByText('Mine'));

    expect(await screen.findByText('Tom Becker')).toBeOnTheScreen();
  });

  it('opens the pressed conversation', async () => {
    const conversation = buildConversation();
    const { navigationActions } = await renderInbox(buildPage([conversation]));

    fireEvent.press(await screen.findByText('Tom Becker'));

    expect(navigationActions).toMatchObject([
      { payload: { name: 'Conversation', params: { conversationId: conversation.id } } },
    ]);
  });
});
