import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';

let company;
let conversation;

beforeEach(async () => {
  company = await createTestCompany();
  conversation = await createTestConversation(company);
});

describe('POST /conversations/:conversationId/messages', () => {
  it('appends the reply to the thread', async () => {
    const response = await sendTestReply(company.agent, conversation, { body: ' Yes. ' });

    expect(response.body).toMatchObject({ sequence: 2, direction: 'out', body: 'Yes.', deliveryState: 'sent' });
  });

  it('returns the first result when the author repeats the id', async () => {
    const firstResponse = await sendTestReply(company.agent, conversation);

    const secondResponse = await sendTestReply(company.agent, conversation, { id: firstResponse.body.id });

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('returns 409 when another member reuses the id', async () => {
    const { id } = (await sendTestReply(company.agent, conversation)).body;

    const response = await sendTestReply(company.manager, conversation, { id });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it("returns 409 for the id of another company's message", async () => {
    const { firstMessage } = await createTestConversation(await createTestCompany());

    const response = await sendTestReply(company.agent, conversation, { id: firstMessage.id });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('numbers concurrent replies without gaps', async () => {
    const responses = await Promise.all(Array.from({ length: 5 }, () => sendTestReply(company.agent, conversation)));

    expect(responses.map(({ body }) => body.sequence).sort()).toEqual([2, 3, 4, 5, 6]);
  });

  it.each([
    { description: 'a blank body', body: '  ', expectedStatus: 400 },
    { description: 'a NUL character', body: 'a\0b', expectedStatus: 400 },
    { description: '10,001 characters', body: 'a'.repeat(10_001), expectedStatus: 400 },
    { description: '10,000 characters', body: 'a'.repeat(10_000), expectedStatus: 200 },
  ])('returns $expectedStatus for $description', async ({ body, expectedStatus }) => {
    const response = await sendTestReply(company.agent, conversation, { id: randomUUID(), body });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('GET /conversations/:conversationId/messages', () => {
  it('continues from the cursor with older messages', async () => {
    await sendTestReply(company.agent, conversation);
    await sendTestReply(company.agent, conversation);
    const { nextCursor } = (await company.agent.client.get(`${conversation.path}/messages?limit=2`)).body;

    const response = await company.agent.client.get(`${conversation.path}/messages?cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ sequence: 1 }], nextCursor: null });
  });
});
