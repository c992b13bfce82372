import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildConversation, buildCustomerMessage } from '@test/factories/conversation.factory';
import { buildMember } from '@test/factories/member.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server, setOnline } from '@test/test-session';
import * as messageBubbleModule from '@/domains/messaging/components/message-bubble';
import { createOutboxService } from '@/infrastructure/outbox/outbox.service';
import { inboxRealtimeService } from '../inbox-realtime.service';
import { replyOutboxKind } from '../replies.service';
import { ConversationScreen } from './conversation.screen';

const conversation = buildConversation();
const conversationId = conversation.id;
const path = `/conversations/${conversationId}`;

function renderConversation() {
  const services = [inboxRealtimeService, createOutboxService([replyOutboxKind])];
  return renderScreen(ConversationScreen, { params: { conversationId }, services });
}

async function renderLoadedConversation() {
  await renderConversation();
  await screen.findByText('Is the order ready?');
}

function sendReply(text) {
  fireEvent.changeText(screen.getByLabelText('Reply on web chat'), text);
  fireEvent.press(screen.getByLabelText('Send'));
}

beforeEach(() => {
  server.respondTo(`GET ${path}`, conversation);
  server.respondTo(`GET ${path}/messages`, buildPage([buildCustomerMessage({ conversationId })]));
  server.respondTo(`POST ${path}/read`);
});

describe('the thread', () => {
  it('shows a message that arrives over the socket', async () => {
    await renderLoadedConversation();

    await server.sockets.replayEvents([
      'inbox:new',
      buildCustomerMessage({ conversationId, sequence: 2, body: 'Hello?' }),
    ]);

    expect(await screen.findByText('Hello?')).toBeOnTheScreen();
  });

  it('refetches when an event skips a sequence', async () => {
    await renderLoadedConversation();
    const skippedMessage = buildCustomerMessage({ conversationId, sequence: 2, body: 'Skipped' });
    const latestMessage = buildCustomerMessage({ conversationId, sequence: 3, body: 'Latest' });
    server.respondTo(`GET ${path}/messages`, buildPage([latestMessage, skippedMessage]));

    await server.sockets.replayEvents(['inbox:new', latestMessage]);

    expect(await screen.findByText('Skipped')).toBeOnTheScreen();
  });

  it('marks the displayed messages as read', async () => {
    server.respondTo(`GET ${path}`, { ...conversation, lastReadSequence: 0, unreadCount: 1 });

    await renderLoadedConversation();

    await waitFor(() => expect(server.listRequests(`POST ${path}/read`)[0].body).toEqual({ lastReadSequence: 1 }));
  });

  it('explains a conversation that is not available', async () => {
    server.respondTo(`GET ${path}`, createErrorResponse(404, 'not_found'));

    await renderConversation();

    expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
  });
});

describe('rendering cost', () => {
  let renderBubble;

  beforeEach(async () => {
    renderBubble = jest.spyOn(messageBubbleModule, 'MessageBubble');
    await renderLoadedConversation();
    renderBubble.mockClear();
  });

  afterEach(() => renderBubble.mockRestore());

  it('renders no bubble for a keystroke', () => {
    fireEvent.changeText(screen.getByLabelText('Reply on web chat'), 'H');

    expect(renderBubble).toHaveBeenCalledTimes(0);
  });

  it('renders one bubble for a new message', async () => {
    await server.sockets.replayEvents([
      'inbox:new',
      buildCustomerMessage({ conversationId, sequence: 2, body: 'Hello?' }),
    ]);

    await screen.findByText('Hello?');
    expect(renderBubble).toHaveBeenCalledTimes(1);
  });
});

describe('a reply', () => {
  it('shows as sent once the server accepts it', async () => {
    server.respondTo(`POST ${path}/messages`, ({ body: { id, body } }) =>
      buildCustomerMessage({ id, body, conversationId, sequence: 2, direction: 'out' }),
    );
    await renderLoadedConversation();

    sendReply('It ships today.');

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  });

  it('shows as queued while offline', async () => {
    await renderLoadedConversation();
    setOnline(false);

    sendReply('It ships today.');

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
  });

  it('offers Retry when the server refuses it', async () => {
    server.respondTo(`POST ${path}/messages`, createErrorResponse(403, 'forbidden'));
    await renderLoadedConversation();

    sendReply('It ships today.');

    expect(await screen.findByText('Retry')).toBeOnTheScreen();
  });

  it('cannot be sent with more than 10,000 characters', async () => {
    await renderLoadedConversation();

    fireEvent.changeText(screen.getByLabelText('Reply on web chat'), 'a'.repeat(10_001));

    expect(screen.getByLabelText('Send')).toBeDisabled();
  });
});

describe('assignment', () => {
  beforeEach(() => {
    server.respondTo('GET /members', buildPage([buildMember(), buildMember({ name: 'Jonas Meyer', role: 'member' })]));
  });

  it('offers only members with inbox access', async () => {
    await renderLoadedConversation();

    fireEvent.press(screen.getByText('Assign'));

    await screen.findByText('Daniel Kim');
    expect(screen.queryByText('Jonas Meyer')).toBeNull();
  });

  it('rolls back when the server refuses', async () => {
    server.respondTo('PATCH /conversations', createErrorResponse(409, 'assignee_unavailable'));
    await renderLoadedConversation();
    fireEvent.press(screen.getByText('Assign'));

    fireEvent.press(await screen.findByText('Daniel Kim'));

    expect(screen.getByLabelText('Assigned to Daniel Kim', { includeHiddenElements: true })).toBeTruthy();
    await screen.findByText(/That person can’t be assigned/);
    expect(screen.queryByLabelText('Assigned to Daniel Kim', { includeHiddenElements: true })).toBeNull();
  });
});
