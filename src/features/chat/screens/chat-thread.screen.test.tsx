import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { chatMessageOutboxKind } from '@/domains/chat/chat-outbox';
import { CONNECTED_CALL } from '@test/factories/call.factory';
import {
  buildChatGroup,
  buildChatMessage,
  buildChatThread,
  buildThreadMember,
  PEER_ID,
} from '@test/factories/chat.factory';
import { buildDocument } from '@test/factories/document.factory';
import { buildMember, CURRENT_MEMBER_ID } from '@test/factories/member.factory';
import { buildPage } from '@test/factories/page.factory';
import { createErrorResponse } from '@test/fake-server';
import { renderScreen } from '@test/render-screen';
import { server, setOnline } from '@test/test-session';
import { closeCurrentCall, openCurrentCall } from '@/domains/calls/current-call.store';
import { createOutboxService, enqueueOutboxEntry } from '@/infrastructure/outbox/outbox.service';
import { chatRealtimeService } from '../chat-realtime.service';
import { getReadState } from '../thread/read-state';
import { ChatThreadScreen } from './chat-thread.screen';

const group = buildChatGroup({ lastSequence: 2 });
const threadId = group.id;
const path = `/chat/threads/${threadId}`;
const incomingMessage = buildChatMessage({ threadId });
const ownMessage = buildChatMessage({ threadId, sequence: 2, authorId: CURRENT_MEMBER_ID, body: 'On my way.' });
const reactionRoute = `PUT ${path}/messages/${incomingMessage.id}/reaction`;

async function renderThread(thread = group) {
  server.respondTo(`GET ${path}`, thread);
  server.respondTo(`GET ${path}/messages`, buildPage([ownMessage, incomingMessage]));
  server.respondTo(`PUT ${path}/read-state`);
  server.respondTo(`POST ${path}/messages`, ({ body: { id, body } }) => ({ ...ownMessage, id, body, sequence: 3 }));
  await renderScreen(ChatThreadScreen, {
    params: { threadId },
    services: [chatRealtimeService, createOutboxService([chatMessageOutboxKind])],
  });
  await screen.findByText(incomingMessage.body);
}

function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByLabelText('Send'));
}

async function openMenu(message) {
  fireEvent(screen.getByText(message.body), 'longPress');
  await screen.findByText('Copy text');
}

function expectRequestBodies(route, expectedBodies) {
  return waitFor(() => expect(server.listRequests(route).map(({ body }) => body)).toMatchObject(expectedBodies));
}

function buildReceiptEvent(memberId) {
  return ['message:read', { threadId, memberId, lastReadSequence: 2 }];
}

describe('a chat thread', () => {
  it('is marked as read when it opens', async () => {
    await renderThread();

    await expectRequestBodies(`PUT ${path}/read-state`, [{ lastReadSequence: 2 }]);
  });

  it('is not marked as read until the call screen closes', async () => {
    openCurrentCall(CONNECTED_CALL);
    await renderThread();
    await server.sockets.replayEvents([
      'message:new',
      buildChatMessage({ threadId, sequence: 3, body: 'Van is here' }),
    ]);
    await screen.findByText('Van is here');
    expect(server.listRequests(`PUT ${path}/read-state`)).toEqual([]);

    act(closeCurrentCall);

    await expectRequestBodies(`PUT ${path}/read-state`, [{ lastReadSequence: 3 }]);
  });

  it('shows a message from the socket', async () => {
    await renderThread();

    await server.sockets.replayEvents([
      'message:new',
      buildChatMessage({ threadId, sequence: 3, body: 'Van is here' }),
    ]);

    expect(await screen.findByText('Van is here')).toBeTruthy();
  });

  it('shows who is typing', async () => {
    await renderThread();
    const participant = { participantId: PEER_ID, participantName: 'Daniel Kim', connectionId: 'socket-1' };

    await server.sockets.replayEvents(['typing', { threadType: 'chat', threadId, isActive: true, ...participant }]);

    expect(await screen.findByText('Daniel is typing…')).toBeTruthy();
  });

  it('counts the other members who are online', async () => {
    server.respondTo('GET /online-members', { memberIds: [CURRENT_MEMBER_ID, PEER_ID] });
    await renderThread();

    expect(await screen.findByText('3 members · 1 online')).toBeTruthy();
  });

  it('closes when the member is removed', async () => {
    await renderThread();
    server.respondTo(`GET ${path}`, createErrorResponse(404, 'not_found'));

    await server.sockets.replayEvents(['resource:changed', { resource: 'chat_thread', id: threadId }]);

    expect(await screen.findByText('This isn’t available')).toBeTruthy();
  });

  it('has no composer for a colleague who is no longer active', async () => {
    await renderThread(buildChatThread({ id: threadId, peer: buildThreadMember({ isActive: false }) }));

    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('suggests only its own members for a mention', async () => {
    server.respondTo('GET /members', buildPage([buildMember({ name: 'Paul Ross' }), buildMember(group.members[2])]));
    await renderThread();

    fireEvent.changeText(screen.getByLabelText('Message'), '@P');

    await screen.findByText('Priya Nair');
    expect(screen.queryByText('Paul Ross')).toBeNull();
  });
});

describe('sending', () => {
  it('queues a text until the connection returns', async () => {
    await renderThread();
    setOnline(false);
    sendText('Two minutes');
    await screen.findByText('Queued');

    setOnline(true);

    await expectRequestBodies(`POST ${path}/messages`, [{ body: 'Two minutes' }]);
  });

  it('shows a queued document as its card', async () => {
    const document = buildDocument();
    server.respondTo(`GET /documents/${document.id}`, document);
    await renderThread();
    setOnline(false);

    await act(() => enqueueOutboxEntry(chatMessageOutboxKind, threadId, { body: '', documentId: document.id }));

    expect(await screen.findByText('Price list.pdf')).toBeTruthy();
  });

  it('offers Retry after a refusal', async () => {
    await renderThread();
    server.respondTo(`POST ${path}/messages`, createErrorResponse(400, 'invalid_input'));

    sendText('Two minutes');

    expect(await screen.findByText('Retry')).toBeTruthy();
  });

  it('includes the quote chosen in the menu', async () => {
    await renderThread();
    await openMenu(incomingMessage);
    fireEvent.press(screen.getByText('Reply'));
    await screen.findByText('Replying to Daniel Kim');

    sendText('Great');

    await expectRequestBodies(`POST ${path}/messages`, [{ quotedSequence: 1 }]);
  });
});

describe('read ticks', () => {
  it('count the readers while some members have not read the message', async () => {
    await renderThread();
    const [peer, ...otherMembers] = group.members;
    server.respondTo(`GET ${path}`, { ...group, members: [{ ...peer, lastReadSequence: 2 }, ...otherMembers] });

    await server.sockets.replayEvents(buildReceiptEvent(PEER_ID));

    expect(await screen.findByText(/^Read by 1 · /)).toBeTruthy();
  });

  it('show Read once everyone has read the message', async () => {
    await renderThread({ ...group, members: group.members.map((member) => ({ ...member, lastReadSequence: 2 })) });

    expect(screen.getByLabelText('Read')).toBeTruthy();
  });

  it('name the members who have not read the message', async () => {
    await renderThread();
    await openMenu(ownMessage);

    fireEvent.press(screen.getByText('Message info'));

    expect(await screen.findByText('Priya Nair', { includeHiddenElements: true })).toBeTruthy();
  });

  it.each([{ joinedSequence: 2 }, { isActive: false }])('do not wait for a member with %o', (overrides) => {
    expect(getReadState(ownMessage, [buildThreadMember(overrides)]).unreadBy).toEqual([]);
  });
});

describe('the message menu', () => {
  it('sends a reaction', async () => {
    await renderThread();
    await openMenu(incomingMessage);

    fireEvent.press(screen.getByLabelText('React with 👍'));

    await expectRequestBodies(reactionRoute, [{ emoji: '👍' }]);
  });

  it("does not offer to delete a colleague's message", async () => {
    await renderThread();

    await openMenu(incomingMessage);

    expect(screen.queryByText('Delete')).toBeNull();
  });
});

describe('an updated message', () => {
  it('removes the own reaction on a press of its pill', async () => {
    await renderThread();
    const reactions = [{ memberId: CURRENT_MEMBER_ID, emoji: '👍' }];
    await server.sockets.replayEvents(['chat:updated', { ...incomingMessage, version: 2, reactions }]);

    fireEvent.press(await screen.findByLabelText('👍, 1 reaction'));

    await expectRequestBodies(reactionRoute, [{ emoji: null }]);
  });

  it('shows as deleted', async () => {
    await renderThread();
    const deletedMessage = { ...incomingMessage, version: 2, body: '', deletedAt: incomingMessage.createdAt };

    await server.sockets.replayEvents(['chat:updated', deletedMessage]);

    expect(await screen.findByText('Message deleted')).toBeTruthy();
  });
});
