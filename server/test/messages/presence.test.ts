import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { connectSocket, recordEventNames, waitForEvent } from '../support/sockets.ts';
import { startSecondInstance } from '../support/test-server.ts';

let company;
let conversation;
let activity;
let viewerSocket;

beforeEach(async () => {
  company = await createTestCompany();
  conversation = await createTestConversation(company);
  activity = { threadType: 'conversation', threadId: conversation.id, isActive: true };
  viewerSocket = await company.agent.connectSocket();
  await viewerSocket.emitWithAck('presence', activity);
});

describe('presence', () => {
  it('reaches a viewer on another instance', async () => {
    const instance = await startSecondInstance();
    const socket = await connectSocket(await company.manager.getAccessToken(), instance.url);

    socket.emit('presence', activity);

    expect(await waitForEvent(viewerSocket, 'presence')).toMatchObject({
      participantName: 'Maya Ortiz',
      isActive: true,
      hasJustJoined: true,
    });
  });

  it.each([
    { description: 'a repeat', act: (socket) => socket.emit('presence', activity), expected: true },
    {
      description: 'leaving',
      act: (socket) => socket.emit('presence', { ...activity, isActive: false }),
      expected: false,
    },
    { description: 'a disconnection', act: (socket) => socket.close(), expected: false },
  ])('reports isActive $expected after $description', async ({ act, expected }) => {
    const socket = await company.manager.connectSocket();
    socket.emit('presence', activity);
    await waitForEvent(viewerSocket, 'presence');

    act(socket);

    expect(await waitForEvent(viewerSocket, 'presence')).toMatchObject({ isActive: expected, hasJustJoined: false });
  });

  it('relays nothing to a socket that was refused', async () => {
    const refusedSocket = await company.member.connectSocket();
    const eventNames = recordEventNames(refusedSocket);
    await refusedSocket.emitWithAck('presence', activity);

    (await company.manager.connectSocket()).emit('presence', activity);
    await waitForEvent(viewerSocket, 'presence');
    await refusedSocket.emitWithAck('presence', activity);

    expect(eventNames).toEqual([]);
  });
});

describe('typing', () => {
  it("tells the visitor the agent's first name", async () => {
    const visitorSocket = await conversation.visitor.connectSocket();

    viewerSocket.emit('typing', activity);

    expect(await waitForEvent(visitorSocket, 'typing')).toEqual({ agentName: 'Priya', isActive: true });
  });

  it('tells a viewer that the visitor is typing', async () => {
    const visitorSocket = await conversation.visitor.connectSocket();

    visitorSocket.emit('typing', { isActive: true });

    expect(await waitForEvent(viewerSocket, 'typing')).toMatchObject({ ...activity, participantName: 'Tom Becker' });
  });

  it('takes the name from the session instead of the payload', async () => {
    const socket = await company.manager.connectSocket();

    socket.emit('typing', { ...activity, participantName: 'Elena Alder' });

    expect((await waitForEvent(viewerSocket, 'typing')).participantName).toBe('Maya Ortiz');
  });
});

describe.each(['presence', 'typing'])('a %s event from a client', (eventName) => {
  it.each([
    { description: 'a member without inbox access', getSender: () => company.member, expected: 'forbidden' },
    {
      description: "another company's agent",
      getSender: async () => (await createTestCompany()).agent,
      expected: 'not_found',
    },
  ])('gives $expected for $description', async ({ getSender, expected }) => {
    const socket = await (await getSender()).connectSocket();

    expect(await socket.emitWithAck(eventName, activity)).toEqual({ code: expected });
  });

  it('gives invalid_input for a malformed payload', async () => {
    expect(await viewerSocket.emitWithAck(eventName, { threadId: 7 })).toEqual({ code: 'invalid_input' });
  });

  it('gives rate_limited after 300 events', async () => {
    for (let index = 0; index < 300; index += 1) viewerSocket.emit(eventName, null);

    expect(await viewerSocket.emitWithAck(eventName, activity)).toEqual({ code: 'rate_limited' });
  });
});
