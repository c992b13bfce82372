import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { sendReply } from '../../src/modules/messages/replies.service.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { createTestConversation, listConversationIds, sendTestReply } from '../factories/conversation.factory.ts';
import { clock, START_TIME } from '../support/test-server.ts';

let company;
let conversation;

beforeEach(async () => {
  company = await createTestCompany();
  conversation = await createTestConversation(company);
});

async function getConversation(member = company.agent) {
  return (await member.client.get(conversation.path)).body;
}

function updateInBulk(conversations, changes) {
  return company.agent.client.patch('/conversations', { updates: conversations.map(({ id }) => ({ id, changes })) });
}

describe('lastSeenSequence', () => {
  it.each([
    { status: 'closed' },
    { status: 'snoozed', followUp: { dueAt: '2027-01-13T09:00:00.000Z', isConditional: false } },
  ])('refuses $status after an unseen customer message', async (changes) => {
    await conversation.visitor.sendMessage('One more question');

    const response = await company.agent.client.patch(conversation.path, { ...changes, lastSeenSequence: 1 });

    expect(response).toMatchObject({ status: 409, body: { code: 'unseen_customer_message' } });
  });

  it("allows closing after a colleague's unseen reply", async () => {
    await sendTestReply(company.manager, conversation);

    const response = await company.agent.client.patch(conversation.path, { status: 'closed', lastSeenSequence: 1 });

    expect(response.body.status).toBe('closed');
  });
});

describe('PATCH /conversations', () => {
  it('skips only the conversation with an unseen customer message', async () => {
    const otherConversation = await createTestConversation(company);
    await conversation.visitor.sendMessage('One more question');

    const response = await updateInBulk([conversation, otherConversation], { status: 'closed', lastSeenSequence: 1 });

    expect(response.body.skipped).toEqual([{ id: conversation.id, conflict: 'unseen_customer_message' }]);
    expect(await listConversationIds(company.agent)).toEqual([conversation.id]);
  });

  it('changes nothing when one conversation does not exist', async () => {
    await updateInBulk([conversation, { id: 'ffffffff-ffff-4fff-8fff-ffffffffffff' }], { status: 'closed' });

    expect((await getConversation()).status).toBe('open');
  });

  it('completes concurrent requests that list the conversations in opposite orders', async () => {
    const conversations = [conversation, await createTestConversation(company)];

    const responses = await Promise.all([
      updateInBulk(conversations, { assigneeId: company.agent.id }),
      updateInBulk(conversations.toReversed(), { assigneeId: company.manager.id }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  it('returns 400 for more than 100 updates', async () => {
    expect((await updateInBulk(Array(101).fill(conversation), { status: 'closed' })).status).toBe(400);
  });
});

describe('the unread mark', () => {
  beforeEach(async () => {
    await company.agent.client.post(`${conversation.path}/read`, { lastReadSequence: 1 });
    await company.agent.client.post(`${conversation.path}/unread`);
  });

  it('counts towards the badge', async () => {
    expect((await company.agent.client.get('/conversations/counts')).body.unread).toBe(1);
  });

  it('does not show for a colleague', async () => {
    expect((await getConversation(company.manager)).isMarkedUnread).toBe(false);
  });

  it('clears when the conversation is read again', async () => {
    await company.agent.client.post(`${conversation.path}/read`, { lastReadSequence: 1 });

    expect((await getConversation()).isMarkedUnread).toBe(false);
  });
});

describe('waitingSince', () => {
  beforeEach(() => clock.advanceTime({ hours: 1 }));

  it('stays at the first unanswered message', async () => {
    await conversation.visitor.sendMessage('Hello?');

    expect((await getConversation()).waitingSince).toBe(START_TIME);
  });

  it("clears on a member's reply", async () => {
    await sendTestReply(company.agent, conversation);

    expect((await getConversation()).waitingSince).toBeNull();
  });

  it('is unchanged by an automatic reply', async () => {
    await runAsSystem(company, (context) => sendReply(context, conversation.id, { id: randomUUID(), body: 'Hello' }));

    expect((await getConversation()).waitingSince).toBe(START_TIME);
  });

  it('is null while the conversation is closed', async () => {
    await updateInBulk([conversation], { status: 'closed' });

    expect((await getConversation()).waitingSince).toBeNull();
  });

  it('is restored when a member reopens the conversation', async () => {
    await updateInBulk([conversation], { status: 'closed' });

    await updateInBulk([conversation], { status: 'open' });

    expect((await getConversation()).waitingSince).toBe(START_TIME);
  });

  it('restarts when the customer reopens the conversation', async () => {
    await updateInBulk([conversation], { status: 'closed' });

    await conversation.visitor.sendMessage('Hello again');

    expect((await getConversation()).waitingSince).toBe('2027-01-12T10:00:00.000Z');
  });
});

describe("a deleted contact's conversation", () => {
  beforeEach(async () => {
    await company.manager.client.delete(`/contacts/${(await getConversation()).contactId}`);
  });

  it('stays closed after a request to reopen it', async () => {
    await company.agent.client.patch(conversation.path, { status: 'open' });

    expect(await listConversationIds(company.agent)).toEqual([]);
  });

  it('returns 404 in a bulk update', async () => {
    expect((await updateInBulk([conversation], { status: 'open' })).status).toBe(404);
  });
});
