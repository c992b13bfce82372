import { beforeEach, describe, expect, it } from 'vitest';
import { createTestGroup, openTestDirectThread, sendTestChatMessage } from '../factories/chat.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { listNotifications, listPushMessages, registerTestDevice } from '../factories/notification.factory.ts';
import { runDueJobs } from '../support/jobs.ts';

let author, reader, group, groupPath;

beforeEach(async () => {
  const company = await createTestCompany();
  ({ agent: author, member: reader } = company);
  group = await createTestGroup(author, [reader, company.manager]);
  groupPath = `/chat/threads/${group.id}`;
  await registerTestDevice(reader);
  await runDueJobs();
});

async function listReaderPushes() {
  await runDueJobs();
  return listPushMessages(reader);
}

describe('a push', () => {
  it("has the author's name as its subject in a direct thread", async () => {
    await sendTestChatMessage(author, await openTestDirectThread(author, reader));

    expect(await listReaderPushes()).toMatchObject([
      { type: 'chat_direct_message', subject: 'Priya Nair', preview: 'Hello' },
    ]);
  });

  it("has the group's name as its subject in a group", async () => {
    await sendTestChatMessage(author, group);

    expect(await listReaderPushes()).toMatchObject([{ subject: 'Showroom team', actorName: 'Priya Nair' }]);
  });

  it('stands for all the messages that were sent before its job ran', async () => {
    await sendTestChatMessage(author, group, { body: 'First' });
    await sendTestChatMessage(author, group, { body: 'Second' });

    expect(await listReaderPushes()).toMatchObject([{ preview: 'Second' }]);
  });

  it('is sent again for a later message', async () => {
    await sendTestChatMessage(author, group, { body: 'First' });
    await runDueJobs();
    await sendTestChatMessage(author, group, { body: 'Second' });

    expect(await listReaderPushes()).toMatchObject([{ preview: 'First' }, { preview: 'Second' }]);
  });

  it.each([
    ['the chat category is off', () => reader.client.patch('/me/notification-prefs', { chat: false })],
    ['the thread is muted', () => reader.client.put(`${groupPath}/mute`, { isMuted: true })],
    ['the message has been read', () => reader.client.put(`${groupPath}/read-state`, { lastReadSequence: 2 })],
    ['the message has been deleted', (message) => author.client.delete(`${groupPath}/messages/${message.id}`)],
    ['the member has left', () => reader.client.delete(`${groupPath}/members/${reader.id}`)],
  ])('is not sent when %s', async (_description, changeState) => {
    await changeState(await sendTestChatMessage(author, group));

    expect(await listReaderPushes()).toEqual([]);
  });

  it("is not sent for the member's own message", async () => {
    await sendTestChatMessage(reader, group);

    expect(await listReaderPushes()).toEqual([]);
  });

  it.each([true, false])('is sent once for a mention when isMuted is %s', async (isMuted) => {
    await reader.client.put(`${groupPath}/mute`, { isMuted });

    await sendTestChatMessage(author, group, { body: '@Jonas Meyer can you cover?' });

    expect(await listReaderPushes()).toMatchObject([{ type: 'chat_mention' }]);
  });
});

describe('a stored notification', () => {
  beforeEach(async () => {
    await sendTestChatMessage(author, group);
    await runDueJobs();
  });

  it('is read when its thread is', async () => {
    await reader.client.put(`${groupPath}/read-state`, { lastReadSequence: 2 });

    expect(await listNotifications(reader)).toMatchObject([{ readAt: expect.any(String) }]);
  });

  it('is deleted when the member is removed', async () => {
    await author.client.delete(`${groupPath}/members/${reader.id}`);

    expect(await listNotifications(reader)).toEqual([]);
  });
});
