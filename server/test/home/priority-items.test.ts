import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { clock } from '../support/test-server.ts';

async function listPriorityItems(member) {
  return (await member.client.get('/home')).body.priorityItems;
}

describe('priority items', () => {
  let company;
  let agent;
  let conversation;

  async function createDueFollowUp({ path }) {
    await agent.client.patch(path, { followUp: { dueAt: '2027-01-12T09:30:00.000Z', isConditional: false } });
    clock.setTime('2027-01-12T09:30:00.000Z');
  }

  beforeEach(async () => {
    company = await createTestCompany();
    agent = company.agent;
    conversation = await createTestConversation(company);
  });

  it('lists an unassigned customer who awaits a first reply', async () => {
    expect(await listPriorityItems(agent)).toMatchObject([
      { type: 'first_reply', entityId: conversation.id, title: 'Tom Becker', dueAt: '2027-01-12T10:00:00.000Z' },
    ]);
  });

  it('counts the reply target in business hours', async () => {
    const intervals = [{ weekday: 3, startMinute: 480, endMinute: 1020 }];
    const settings = { isAlwaysOpen: false, intervals, holidays: [], replyTargetMinutes: 15 };

    await company.manager.client.put('/business-hours', settings);

    expect(await listPriorityItems(agent)).toMatchObject([{ dueAt: '2027-01-13T08:15:00.000Z' }]);
  });

  it('lists a customer who writes again after a reply', async () => {
    await sendTestReply(agent, conversation);

    await conversation.visitor.sendMessage('One more question');

    expect(await listPriorityItems(agent)).toMatchObject([{ type: 'next_reply' }]);
  });

  it.each([
    ['answered', () => sendTestReply(agent, conversation)],
    ['closed', () => agent.client.patch(conversation.path, { status: 'closed' })],
    ['assigned to a colleague', () => agent.client.patch(conversation.path, { assigneeId: company.manager.id })],
  ])('omits a conversation that is %s', async (_state, arrangeState) => {
    await arrangeState();

    expect(await listPriorityItems(agent)).toEqual([]);
  });

  it('omits customers for a member without inbox access', async () => {
    expect(await listPriorityItems(company.member)).toEqual([]);
  });

  it('orders the items of all sources by due time', async () => {
    const answeredConversation = await createTestConversation(company, { name: 'Hiro Sato' });
    await sendTestReply(agent, answeredConversation);

    await createDueFollowUp(answeredConversation);

    expect(await listPriorityItems(agent)).toMatchObject([{ title: 'Hiro Sato' }, { title: 'Tom Becker' }]);
  });

  it('lists a waiting conversation with a due follow-up once', async () => {
    await createDueFollowUp(conversation);

    expect(await listPriorityItems(agent)).toMatchObject([{ type: 'follow_up' }]);
  });
});
