import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { buildConversation, buildCustomerMessage } from '@test/factories/conversation.factory';
import { buildProfile } from '@test/factories/member.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server } from '@test/test-session';
import { createOutboxService } from '@/infrastructure/outbox/outbox.service';
import { inboxRealtimeService } from '../inbox-realtime.service';
import { replyOutboxKind } from '../replies.service';
import { ConversationThread } from './conversation-thread';
import { ReplyFailureNotifier } from './reply-failure-notifier';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const profile = buildProfile();
const conversation = buildConversation();
const conversationId = conversation.id;
const path = `/conversations/${conversationId}`;
const question = buildCustomerMessage({ conversationId });
const ownReply = buildCustomerMessage({
  conversationId,
  sequence: 2,
  direction: 'out',
  authorId: profile.member.id,
  body: 'It ships today.',
});
const colleagueReply = { ...ownReply, authorId: randomUUID(), authorName: 'Daniel Kim', body: 'Nearly!' };

async function renderThread(messages, { overrides = {}, messageSequence = undefined, sibling = null } = {}) {
  server.respondTo(`GET ${path}/messages`, ({ query }) => buildPage(query.maxSequence ? [question] : messages));
  function ThreadScreen() {
    return (
      <>
        <ConversationThread conversation={{ ...conversation, ...overrides }} messageSequence={messageSequence} />
        {sibling}
      </>
    );
  }
  await renderScreen(ThreadScreen, {
    profile,
    services: [inboxRealtimeService, createOutboxService([replyOutboxKind])],
  });
  await screen.findByText(question.body);
}

function typeReply(text) {
  fireEvent.changeText(screen.getByLabelText('Reply on web chat'), text);
}

function sendReply(text) {
  typeReply(text);
  fireEvent.press(screen.getByLabelText('Send'));
}

async function openMenu(message) {
  fireEvent(screen.getByText(message.body), 'longPress');
  await screen.findByText('Copy text');
}

function listSentReplies() {
  return server.listRequests(`POST ${path}/messages`).map(({ body }) => body);
}

describe('a reply conflict', () => {
  beforeEach(async () => {
    server.respondTo(`POST ${path}/messages`, createErrorResponse(409, 'reply_conflict', { sequence: 2 }));
    await renderThread([question]);
    server.respondTo(`GET ${path}/messages`, buildPage([colleagueReply, question]));
    sendReply('It arrives Friday.');
    await screen.findByText('Daniel has just replied');
  });

  it("resends with the colleague's sequence on Send anyway", async () => {
    fireEvent.press(screen.getByText('Send anyway'));

    await waitFor(() => expect(listSentReplies()).toMatchObject([{ lastSeenSequence: 1 }, { lastSeenSequence: 2 }]));
  });

  it('returns the text to the composer on Edit', async () => {
    fireEvent.press(screen.getByText('Edit'));

    expect(await screen.findByDisplayValue('It arrives Friday.', { includeHiddenElements: true })).toBeTruthy();
  });

  it('removes the reply on Discard', async () => {
    fireEvent.press(screen.getByText('Discard'));

    await waitFor(() => expect(screen.queryByLabelText('Not sent', { includeHiddenElements: true })).toBeNull());
  });
});

describe('a reply', () => {
  it('does not count a message that arrived after the first keystroke as seen', async () => {
    await renderThread([question]);
    typeReply('It');
    await server.sockets.replayEvents(['inbox:new', colleagueReply]);
    await screen.findByText('Nearly!');

    sendReply('It arrives Friday.');

    await waitFor(() => expect(listSentReplies()).toMatchObject([{ lastSeenSequence: 1 }]));
  });

  it('shows a toast when it fails while another route is current', async () => {
    server.respondTo(`POST ${path}/messages`, createErrorResponse(403, 'forbidden'));
    await renderThread([question], { sibling: <ReplyFailureNotifier /> });

    sendReply('It arrives Friday.');

    expect(await screen.findByText('Your reply to a customer wasn’t sent.')).toBeOnTheScreen();
  });
});

describe('the message menu', () => {
  it('opens from a screen reader action', async () => {
    await renderThread([question]);

    fireEvent(screen.getByText(question.body), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });

    expect(await screen.findByText('Message actions')).toBeOnTheScreen();
  });

  it('shows the pressed message', async () => {
    await renderThread([ownReply, question]);

    await openMenu(question);

    expect(within(screen.getByLabelText('Message actions')).getByText('Is the order ready?')).toBeOnTheScreen();
  });

  it('copies the text', async () => {
    await renderThread([question]);
    await openMenu(question);

    fireEvent.press(screen.getByText('Copy text'));

    expect(setStringAsync).toHaveBeenCalledWith('Is the order ready?');
  });

  it('deletes an own reply after a confirmation', async () => {
    const deletedReply = { ...ownReply, version: 2, body: '', deletedAt: ownReply.sentAt };
    server.respondTo(`DELETE ${path}/messages/${ownReply.id}`, deletedReply);
    await renderThread([ownReply, question]);
    await openMenu(ownReply);

    fireEvent.press(screen.getByText('Delete'));
    fireEvent.press(await screen.findByText('Delete for everyone'));

    expect(await screen.findByText('Message deleted', { includeHiddenElements: true })).toBeTruthy();
  });

  it.each([
    { description: "a colleague's reply", reply: colleagueReply, channel: 'webchat' },
    { description: 'an email', reply: ownReply, channel: 'email' },
    {
      description: 'a reply older than 24 hours',
      reply: { ...ownReply, sentAt: '2020-01-01T09:00:00.000Z' },
      channel: 'webchat',
    },
  ])('offers no Delete for $description', async ({ reply, channel }) => {
    await renderThread([reply, question], { overrides: { channel } });

    await openMenu(reply);

    expect(screen.queryByText('Delete')).toBeNull();
  });
});

describe('the thread', () => {
  it('opens a tapped phone number', async () => {
    await renderThread([{ ...ownReply, body: 'Call +1 202 555 0143' }, question]);

    fireEvent.press(screen.getByRole('link'));

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550143');
  });

  it('reaches the first of 5,000 messages without paging', async () => {
    await renderThread([{ ...ownReply, sequence: 5000 }], { messageSequence: 1 });

    expect(screen.getByText('Show newer messages')).toBeOnTheScreen();
  });
});

describe('presence', () => {
  const activity = { threadType: 'conversation', threadId: conversationId, isActive: true };

  function buildEvent(eventName, participantName, participantId = randomUUID()) {
    return [
      eventName,
      { ...activity, participantId, participantName, connectionId: randomUUID(), hasJustJoined: true },
    ];
  }

  it.each([
    {
      events: [buildEvent('presence', 'Maya Ortiz', profile.member.id), buildEvent('presence', 'Daniel Kim')],
      expected: 'Daniel is also viewing',
    },
    {
      events: [buildEvent('presence', 'Daniel Kim'), buildEvent('presence', 'Priya Nair')],
      expected: 'Daniel and Priya are also viewing',
    },
    { events: [buildEvent('presence', 'Daniel Kim'), buildEvent('typing', 'Tom Becker')], expected: 'Tom is typing…' },
  ])('shows "$expected"', async ({ events, expected }) => {
    await renderThread([question]);

    await server.sockets.replayEvents(...events);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('emits one start and one stop for a burst of keystrokes', async () => {
    await renderThread([question]);
    await waitFor(() => expect(server.sockets.receivedEvents).toContainEqual(['presence', activity]));

    ['I', 'It', ''].forEach(typeReply);

    await waitFor(() =>
      expect(server.sockets.receivedEvents.filter(([eventName]) => eventName === 'typing')).toEqual([
        ['typing', activity],
        ['typing', { ...activity, isActive: false }],
      ]),
    );
  });
});
