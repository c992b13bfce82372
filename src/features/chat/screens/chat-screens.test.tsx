import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { chatMessageOutboxKind } from '@/domains/chat/chat-outbox';
import {
  buildChatGroup,
  buildChatMessage,
  buildChatPreview,
  buildChatThread,
  PEER_ID,
} from '@test/factories/chat.factory';
import { buildMember, buildProfile, CURRENT_MEMBER_ID } from '@test/factories/member.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { createOutboxService, enqueueOutboxEntry } from '@/infrastructure/outbox/outbox.service';
import { ChatFailureNotifier } from '../chat-failure-notifier';
import { chatRealtimeService } from '../chat-realtime.service';
import { ChatDetailsScreen } from './chat-details.screen';
import { ChatListScreen } from './chat-list.screen';
import { ChatSearchScreen } from './chat-search.screen';
import { NewChatScreen } from './new-chat.screen';

const group = buildChatGroup({ lastMessage: buildChatPreview() });
const groupPath = `/chat/threads/${group.id}`;
const unansweredCall = { type: 'call', details: { call: { kind: 'video', endReason: 'no_answer', durationSec: 0 } } };
const priya = buildMember({ name: 'Priya Nair' });

beforeEach(() => {
  server.respondTo('GET /members', buildPage([buildMember({ id: PEER_ID }), buildProfile().member, priya]));
  server.respondTo('GET /chat/threads', buildPage());
  server.respondTo(`GET ${groupPath}`, group);
});

describe('the chat list', () => {
  it('shows the empty state without threads', async () => {
    await renderScreen(ChatListScreen);

    expect(await screen.findByText('No chats yet')).toBeTruthy();
  });

  it.each([
    ['Daniel: Walnut delivery is in.', {}],
    ['You: Photo', { type: 'image', text: '', authorId: CURRENT_MEMBER_ID }],
    ['Daniel: Voice note · 0:24', { type: 'voice', text: '', durationSec: 24 }],
    ['Daniel: Message deleted', { text: '', isDeleted: true }],
    ['Missed video call', unansweredCall],
    ['Video call · No answer', { ...unansweredCall, authorId: CURRENT_MEMBER_ID }],
  ])('previews "%s"', async (expectedText, overrides) => {
    server.respondTo('GET /chat/threads', buildPage([{ ...group, lastMessage: buildChatPreview(overrides) }]));

    await renderScreen(ChatListScreen);

    expect(await screen.findByText(expectedText)).toBeTruthy();
  });

  it('takes the unread count from the server when a message arrives', async () => {
    await renderScreen(ChatListScreen, { services: [chatRealtimeService] });
    await screen.findByText('No chats yet');
    server.respondTo('GET /chat/threads', buildPage([{ ...group, unreadCount: 2 }]));

    await server.sockets.replayEvents(['message:new', buildChatMessage({ threadId: group.id })]);

    expect(await screen.findByLabelText(/^Showroom team, 2 unread/)).toBeTruthy();
  });

  it('keeps an unsent message reachable after the member loses access to its thread', async () => {
    await renderScreen(ChatListScreen, { services: [createOutboxService([chatMessageOutboxKind])] });
    await act(() => enqueueOutboxEntry(chatMessageOutboxKind, buildChatGroup().id, { body: 'Van is booked' }));

    fireEvent.press(await screen.findByText('Show'));

    expect(await screen.findByText('Van is booked')).toBeTruthy();
  });

  it('marks a colleague who is online', async () => {
    server.respondTo('GET /chat/threads', buildPage([buildChatThread()]));
    server.respondTo('GET /online-members', { memberIds: [PEER_ID] });

    await renderScreen(ChatListScreen);

    expect(await screen.findByLabelText('Online')).toBeTruthy();
  });
});

describe('a failed message', () => {
  it('shows a toast while its thread is not on screen', async () => {
    server.respondTo('GET /chat/threads', buildPage([group]));
    const ScreenWithNotifier = () => (
      <>
        <ChatListScreen />
        <ChatFailureNotifier />
      </>
    );
    await renderScreen(ScreenWithNotifier, { services: [createOutboxService([chatMessageOutboxKind])] });
    await screen.findByText('Showroom team');

    await act(() => enqueueOutboxEntry(chatMessageOutboxKind, group.id, { body: 'Van is booked' }));

    expect(await screen.findByText('Your message to Showroom team wasn’t sent.')).toBeTruthy();
  });
});

describe('search', () => {
  it('opens a thread at the matching message', async () => {
    const excerpt = { text: 'Walnut delivery is in.', highlights: [] };
    server.respondTo('GET /chat/search', buildPage([buildChatMessage({ sequence: 7, thread: group, excerpt })]));
    const { navigationActions } = await renderScreen(ChatSearchScreen);
    fireEvent.changeText(screen.getByLabelText('Search people and messages'), 'walnut');

    fireEvent.press(await screen.findByText('Showroom team'));

    expect(navigationActions).toMatchObject([{ payload: { params: { threadId: group.id, messageSequence: 7 } } }]);
  });

  it('finds a colleague with whom there is no chat yet', async () => {
    server.respondTo('GET /chat/search', buildPage());
    await renderScreen(ChatSearchScreen);

    fireEvent.changeText(screen.getByLabelText('Search people and messages'), 'nair');

    expect(await screen.findByText('Priya Nair')).toBeTruthy();
  });
});

describe('a new chat', () => {
  async function selectMembers(...names) {
    const { navigationActions } = await renderScreen(NewChatScreen);
    for (const name of names) fireEvent.press(await screen.findByLabelText(name));
    return navigationActions;
  }

  it('opens the direct thread for one member', async () => {
    const thread = buildChatThread();
    server.respondTo(`PUT /chat/direct-threads/${PEER_ID}`, thread);
    const navigationActions = await selectMembers('Daniel Kim');

    fireEvent.press(screen.getByText('Start chat'));

    await waitFor(() => expect(navigationActions).toMatchObject([{ payload: { params: { threadId: thread.id } } }]));
  });

  it('requires a name for two members', async () => {
    await selectMembers('Daniel Kim', 'Priya Nair');

    fireEvent.press(screen.getByText('Create group'));

    expect(await screen.findByText('Give the group a name.')).toBeTruthy();
  });

  it('requires no name once the second member is deselected', async () => {
    await selectMembers('Daniel Kim', 'Priya Nair', 'Remove Priya Nair');

    fireEvent.press(screen.getByText('Start chat'));

    await waitFor(() => expect(server.listRequests(`PUT /chat/direct-threads/${PEER_ID}`)).toHaveLength(1));
  });

  it('keeps the name when the group cannot be created', async () => {
    server.respondTo('POST /chat/threads', createErrorResponse(409, 'chat_group_full'));
    await selectMembers('Daniel Kim', 'Priya Nair');
    fireEvent.changeText(screen.getByLabelText('Group name'), 'Deliveries');

    fireEvent.press(screen.getByText('Create group'));

    await screen.findByText('A group can have up to 500 members.');
    expect(screen.getByDisplayValue('Deliveries')).toBeTruthy();
  });
});

describe('group details', () => {
  function renderDetails(role = 'member') {
    return renderScreen(ChatDetailsScreen, { params: { threadId: group.id }, profile: buildProfile({ role }) });
  }

  it('roll back the mute switch when the change is refused', async () => {
    server.respondTo(`PUT ${groupPath}/mute`, createErrorResponse(403, 'forbidden'));
    await renderDetails();

    fireEvent.press(await screen.findByRole('switch', { name: 'Mute' }));

    await screen.findByText('Your role doesn’t allow this.');
    expect(screen.getByRole('switch', { name: 'Mute' })).not.toBeChecked();
  });

  it.each([
    ['manager', 1],
    ['member', 0],
  ])('offer a %s %i action to remove a colleague', async (role, expectedCount) => {
    await renderDetails(role);

    fireEvent.press(await screen.findByText('Priya Nair'));

    await screen.findByText('Message Priya');
    expect(screen.queryAllByText('Remove from group')).toHaveLength(expectedCount);
  });

  it('leave the group after a confirmation', async () => {
    await renderDetails();
    fireEvent.press(await screen.findByText('Leave group'));

    fireEvent.press(await screen.findByText('Leave'));

    await waitFor(() =>
      expect(server.listRequests(`DELETE ${groupPath}/members/${CURRENT_MEMBER_ID}`)).toHaveLength(1),
    );
  });
});
