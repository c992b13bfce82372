import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { waitForEvent } from '../support/sockets.ts';
import { clock, server } from '../support/test-server.ts';

let company;
let conversation;
let replyPath;

beforeEach(async () => {
  company = await createTestCompany();
  conversation = await createTestConversation(company);
  const { body: reply } = await sendTestReply(company.agent, conversation, { body: 'The door code is walnut.' });
  replyPath = `${conversation.path}/messages/${reply.id}`;
});

async function listMessages(query = '') {
  return (await company.agent.client.get(`${conversation.path}/messages?${query}`)).body.items;
}

describe('deleting a reply', () => {
  it("restores waitingSince when it was the customer's only answer", async () => {
    await company.agent.client.delete(replyPath);

    expect((await company.agent.client.get(conversation.path)).body.waitingSince).toBe('2027-01-12T09:00:00.000Z');
  });

  it('restores waitingSince from the message that reopened the conversation', async () => {
    await company.agent.client.patch(conversation.path, { status: 'closed' });
    clock.advanceTime({ minutes: 5 });
    await conversation.visitor.sendMessage('Any news?');
    const { body: secondReply } = await sendTestReply(company.agent, conversation);

    await company.agent.client.delete(replyPath);
    await company.agent.client.delete(`${conversation.path}/messages/${secondReply.id}`);

    expect((await company.agent.client.get(conversation.path)).body.waitingSince).toBe('2027-01-12T09:05:00.000Z');
  });

  it('leaves waitingSince null while another reply remains', async () => {
    await sendTestReply(company.manager, conversation);

    await company.agent.client.delete(replyPath);

    expect((await company.agent.client.get(conversation.path)).body.waitingSince).toBeNull();
  });

  it('sends the visitor the message without its text', async () => {
    const event = waitForEvent(await conversation.visitor.connectSocket(), 'message:updated');

    await company.agent.client.delete(replyPath);

    expect(await event).toMatchObject({ sequence: 2, version: 2, body: '', deletedAt: '2027-01-12T09:00:00.000Z' });
  });

  it('gives a quoting message a new version without the text', async () => {
    await sendTestReply(company.manager, conversation, { quotedSequence: 2 });

    await company.agent.client.delete(replyPath);

    expect((await listMessages())[0]).toMatchObject({ version: 2, quote: { preview: '', isDeleted: true } });
  });

  it('empties the preview in the inbox', async () => {
    await company.agent.client.delete(replyPath);

    const response = await company.agent.client.get('/conversations');

    expect(response.body.items[0]).toMatchObject({ lastMessagePreview: '' });
  });

  it('removes it from search', async () => {
    await company.agent.client.delete(replyPath);

    const response = await company.agent.client.get('/search/messages?term=walnut');

    expect(response.body.items).toEqual([]);
  });

  it('changes nothing when repeated', async () => {
    await company.agent.client.delete(replyPath);

    const response = await company.agent.client.delete(replyPath);

    expect(response.body.version).toBe(2);
  });

  it.each([
    { age: { hours: 24 }, expected: 200 },
    { age: { hours: 24, seconds: 1 }, expected: 409 },
  ])('returns $expected after $age', async ({ age, expected }) => {
    clock.advanceTime(age);

    expect((await company.agent.client.delete(replyPath)).status).toBe(expected);
  });

  it('returns 403 for an admin who is not the author', async () => {
    expect((await company.admin.client.delete(replyPath)).status).toBe(403);
  });

  it("returns 403 for a customer's message", async () => {
    const response = await company.agent.client.delete(`${conversation.path}/messages/${conversation.firstMessage.id}`);

    expect(response.status).toBe(403);
  });

  it.each(['email', 'whatsapp'])('returns 403 on the channel %s', async (channel) => {
    await server.runtime.database
      .updateTable('conversations')
      .set({ channel })
      .where('id', '=', conversation.id)
      .execute();

    expect((await company.agent.client.delete(replyPath)).status).toBe(403);
  });
});
