import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { executeJob } from '../../src/infrastructure/jobs/job-execution.ts';
import { revalidateSockets } from '../../src/modules/auth/socket-revalidation.service.ts';
import { followUpTimerHandler } from '../../src/modules/conversations/conversations.jobs.ts';
import { createOnlineMemberPublisher } from '../../src/modules/presence/online-members.service.ts';
import { createRingingCall, postCallAction } from '../factories/call.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, createTestVisitor, sendTestReply } from '../factories/conversation.factory.ts';
import { listDomainEvents } from '../support/domain-events.ts';
import { createClient } from '../support/http-client.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { clock, server, startSecondInstance } from '../support/test-server.ts';

let company;
let secondInstance;
/** The company's agent, with requests and sockets that go to the second instance. */
let remoteAgent;

beforeEach(async () => {
  secondInstance = await startSecondInstance({ LOGIN_ATTEMPTS_PER_ACCOUNT: '1', WEBCHAT_MESSAGES_PER_VISITOR: '1' });
  company = await createTestCompany();
  const { getAccessToken } = company.agent;
  remoteAgent = {
    ...company.agent,
    client: createClient(getAccessToken, secondInstance.url),
    connectSocket: async () => connectSocket(await getAccessToken(), secondInstance.url),
  };
});

describe('messages', () => {
  it('get consecutive sequences when both instances store them at once', async () => {
    const conversation = await createTestConversation(company);
    const senders = [company.agent, remoteAgent, company.agent, remoteAgent];

    const responses = await Promise.all(senders.map((sender) => sendTestReply(sender, conversation)));

    expect(responses.map(({ body }) => body.sequence).sort()).toEqual([2, 3, 4, 5]);
  });

  it('are stored once when a retry reaches the other instance', async () => {
    const conversation = await createTestConversation(company);
    const senders = [company.agent, remoteAgent];
    const id = randomUUID();

    const responses = await Promise.all(senders.map((sender) => sendTestReply(sender, conversation, { id })));

    expect(responses.map(({ body }) => body.sequence)).toEqual([2, 2]);
  });

  it('reach a visitor on the other instance', async () => {
    const conversation = await createTestConversation(company);
    const pendingEvent = waitForEvent(await conversation.visitor.connectSocket(), 'message:new');

    await sendTestReply(remoteAgent, conversation, { body: 'It ships today.' });

    expect(await pendingEvent).toMatchObject({ body: 'It ships today.' });
  });
});

it('lists the online members of both instances', async () => {
  await Promise.all([company.manager.connectSocket(), remoteAgent.connectSocket()]);

  for (const { runtime } of [server, secondInstance]) await createOnlineMemberPublisher(runtime)();

  const { memberIds } = (await company.admin.client.get('/online-members')).body;
  expect(memberIds.sort()).toEqual([company.manager.id, company.agent.id].sort());
});

it('tells a caller of an answer on the other instance', async () => {
  const pendingEvent = waitForEvent(await company.manager.connectSocket(), 'call:answer');
  const call = await createRingingCall(company.manager, company.agent);

  await postCallAction(remoteAgent, call, 'answer');

  expect(await pendingEvent).toMatchObject({ id: call.id, state: 'active' });
});

it('fires a follow-up once when both instances run its timer', async () => {
  const conversation = await createTestConversation(company);
  const followUp = { dueAt: addHours(clock.now(), 1), isConditional: false };
  await company.agent.client.patch(conversation.path, { followUp });
  clock.advanceTime({ hours: 1 });

  const payload = { companyId: company.id, data: { conversationId: conversation.id } };
  await Promise.all([server, secondInstance].map(({ runtime }) => executeJob(runtime, followUpTimerHandler, payload)));

  const events = await listDomainEvents(conversation.id);
  expect(events.filter(({ type }) => type === 'conversation.follow_up_due')).toHaveLength(1);
});

describe('rate limits', () => {
  it('count a failed sign-in on the other instance', async () => {
    const credentials = { email: company.agent.user.email, password: randomUUID() };
    await createClient().post('/auth/login', credentials);

    const response = await createClient(undefined, secondInstance.url).post('/auth/login', credentials);

    expect(response.status).toBe(429);
  });

  it("count a visitor's message on the other instance", async () => {
    const visitor = await createTestVisitor(company);
    await visitor.sendMessage('First');

    const remoteClient = createClient(visitor.token, secondInstance.url);
    const response = await remoteClient.post('/webchat/messages', { id: randomUUID(), body: 'Second' });

    expect(response.status).toBe(429);
  });
});

describe("a member's socket", () => {
  it('is closed by a sign-out on the other instance', async () => {
    const disconnection = waitForEvent(await company.agent.connectSocket(), 'disconnect');

    await remoteAgent.client.post('/auth/logout', { refreshToken: company.agent.refreshToken });

    expect(await disconnection).toBe('io server disconnect');
  });

  it.each([
    { changes: { status: 'disabled' }, isConnected: false },
    { changes: { role: 'member' }, isConnected: false },
    { changes: { name: 'Priya Shah' }, isConnected: true },
  ])('has isConnected $isConnected after $changes that no instance announced', async ({ changes, isConnected }) => {
    const { database, socketServer } = server.runtime;
    const { id: socketId } = await company.agent.connectSocket();
    await database.updateTable('members').set(changes).where('id', '=', company.agent.id).execute();

    await revalidateSockets(server.runtime);

    expect(socketServer.sockets.sockets.has(socketId)).toBe(isConnected);
  });
});
