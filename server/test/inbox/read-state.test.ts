import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';

describe('read state', () => {
  let company;
  let conversation;

  function markRead(lastReadSequence) {
    return company.agent.client.post(`${conversation.path}/read`, { lastReadSequence });
  }

  async function getConversation(member = company.agent) {
    return (await member.client.get(conversation.path)).body;
  }

  beforeEach(async () => {
    company = await createTestCompany();
    conversation = await createTestConversation(company);
    await conversation.visitor.sendMessage('Hello?');
  });

  it('counts customer messages after the last read sequence', async () => {
    await sendTestReply(company.manager, conversation);

    await markRead(1);

    expect((await getConversation()).unreadCount).toBe(1);
  });

  it('never moves backwards', async () => {
    await markRead(2);

    await markRead(1);

    expect((await getConversation()).lastReadSequence).toBe(2);
  });

  it('never moves past the last message', async () => {
    await markRead(99);

    expect((await getConversation()).lastReadSequence).toBe(2);
  });

  it("leaves a colleague's count unchanged", async () => {
    await markRead(2);

    expect((await getConversation(company.manager)).unreadCount).toBe(2);
  });

  it('lists the members with inbox access who have not read it', async () => {
    await markRead(2);

    expect((await getConversation()).unreadBy.sort()).toEqual([company.admin.id, company.manager.id].sort());
  });
});
