import { readFile } from 'node:fs/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { server } from '../support/test-server.ts';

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

  it('keeps the unread counts through the migration that stores them', async () => {
    await sendTestReply(company.manager, conversation);
    await markRead(1);
    const { database, queryPool } = server.runtime;
    await database.updateTable('conversations').set({ inboundCount: 0 }).execute();
    await database.updateTable('conversationReads').set({ readInboundCount: 0 }).execute();

    const migrationUrl = new URL('../../migrations/0301-inbound-count-history.sql', import.meta.url);
    await queryPool.unsafe(await readFile(migrationUrl, 'utf8'));

    const views = [await getConversation(company.agent), await getConversation(company.admin)];
    expect(views).toMatchObject([{ unreadCount: 1 }, { unreadCount: 2 }]);
  });

  it('counts customer messages after the last read sequence', async () => {
    await sendTestReply(company.manager, conversation);

    await markRead(1);

    expect((await getConversation()).unreadCount).toBe(1);
  });

  it('counts a customer message that arrives after a read', async () => {
    await sendTestReply(company.manager, conversation);
    await markRead(3);

    await conversation.visitor.sendMessage('Thank you.');

    expect((await getConversation()).unreadCount).toBe(1);
  });

  it('keeps the count when an earlier sequence removes the unread mark', async () => {
    await markRead(2);
    await company.agent.client.post(`${conversation.path}/unread`);

    await markRead(1);

    expect(await getConversation()).toMatchObject({ unreadCount: 0, isMarkedUnread: false });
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
