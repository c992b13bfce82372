import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';

let company;
let conversation;

beforeEach(async () => {
  company = await createTestCompany();
  conversation = await createTestConversation(company);
  await sendTestReply(company.agent, conversation, { body: 'The door code is walnut.' });
});

async function listMessages(query = '') {
  return (await company.agent.client.get(`${conversation.path}/messages?${query}`)).body.items;
}

describe('a quoted reply', () => {
  it('carries a preview of the quoted message', async () => {
    const response = await sendTestReply(company.agent, conversation, { quotedSequence: 1 });

    expect(response.body.quote).toMatchObject({ sequence: 1, direction: 'in', preview: 'Is the order ready?' });
  });

  it('is returned as it is stored', async () => {
    const response = await sendTestReply(company.manager, conversation, { quotedSequence: 2 });

    expect(await listMessages('limit=1')).toEqual([response.body]);
  });

  it('returns 400 for a sequence that does not exist', async () => {
    const response = await sendTestReply(company.agent, conversation, { quotedSequence: 3 });

    expect(response.status).toBe(400);
  });

  it("shows the visitor only the quoted agent's first name", async () => {
    await sendTestReply(company.manager, conversation, { quotedSequence: 2 });

    const response = await conversation.visitor.client.get('/webchat/messages');

    expect(response.body.items[0].quote.authorName).toBe('Priya');
  });
});

describe('a page with maxSequence', () => {
  it('starts at that sequence', async () => {
    await conversation.visitor.sendMessage('Thanks');

    const messages = await listMessages('maxSequence=2');

    expect(messages.map(({ sequence }) => sequence)).toEqual([2, 1]);
  });
});
