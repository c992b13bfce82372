import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';

describe('a reply with lastSeenSequence', () => {
  let company;
  let conversation;

  beforeAll(async () => {
    company = await createTestCompany();
  });

  beforeEach(async () => {
    conversation = await createTestConversation(company);
  });

  it("returns 409 with the sequence of a colleague's later reply", async () => {
    await sendTestReply(company.manager, conversation);

    const response = await sendTestReply(company.agent, conversation, { lastSeenSequence: 1 });

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({ code: 'reply_conflict', details: { sequence: 2 } });
  });

  it('accepts exactly one of three concurrent replies', async () => {
    const members = [company.agent, company.manager, company.admin];

    const responses = await Promise.all(
      members.map((member) => sendTestReply(member, conversation, { lastSeenSequence: 1 })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it("is accepted once it covers the colleague's reply", async () => {
    await sendTestReply(company.manager, conversation);

    const response = await sendTestReply(company.agent, conversation, { lastSeenSequence: 2 });

    expect(response.status).toBe(200);
  });

  it.each([
    { description: 'a customer message', addMessage: () => conversation.visitor.sendMessage('Hello?') },
    { description: "the author's own reply", addMessage: () => sendTestReply(company.agent, conversation) },
    {
      description: 'a deleted reply',
      addMessage: async () => {
        const { body: reply } = await sendTestReply(company.manager, conversation);
        await company.manager.client.delete(`${conversation.path}/messages/${reply.id}`);
      },
    },
  ])('does not conflict with $description', async ({ addMessage }) => {
    await addMessage();

    const response = await sendTestReply(company.agent, conversation, { lastSeenSequence: 1 });

    expect(response.status).toBe(200);
  });

  it('returns the first result for a retry after a colleague replied', async () => {
    const reply = { id: randomUUID(), lastSeenSequence: 1 };
    await sendTestReply(company.agent, conversation, reply);
    await sendTestReply(company.manager, conversation);

    const response = await sendTestReply(company.agent, conversation, reply);

    expect(response.body.sequence).toBe(2);
  });
});
