import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createRawEmail, CUSTOMER_ADDRESS } from '../email/sample-emails.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact } from '../factories/contact.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { createTestEmailChannel, listThreads } from '../factories/email.factory.ts';
import { runDueJobs } from '../support/jobs.ts';

let company;
let channel;
let contact;

beforeEach(async () => {
  company = await createTestCompany();
  channel = await createTestEmailChannel(company);
  contact = await createTestContact(company, { email: CUSTOMER_ADDRESS });
});

function startConversation({ messageId = randomUUID(), ...overrides } = {}) {
  return company.agent.client.post('/conversations', {
    contactId: contact.id,
    channelId: channel.id,
    address: CUSTOMER_ADDRESS,
    message: { id: messageId, body: 'Your samples are ready.', details: { email: { subject: 'Samples', cc: [] } } },
    ...overrides,
  });
}

describe('starting a conversation', () => {
  it('sends the email with its subject', async () => {
    await startConversation();
    await runDueJobs();

    expect(channel.smtp.emails).toMatchObject([{ subject: 'Samples', to: { text: CUSTOMER_ADDRESS } }]);
  });

  it('assigns it to the agent', async () => {
    await startConversation();

    expect(await listThreads(company)).toMatchObject([{ contactId: contact.id, assigneeId: company.agent.id }]);
  });

  it("receives the customer's answer in it", async () => {
    await startConversation();
    await runDueJobs();

    await channel.pipeEmail(createRawEmail({ 'In-Reply-To': channel.smtp.emails[0].messageId }));

    expect(await listThreads(company)).toMatchObject([{ lastSequence: 2 }]);
  });

  it('creates one conversation for a repeated request', async () => {
    const messageId = randomUUID();

    const responses = await Promise.all([startConversation({ messageId }), startConversation({ messageId })]);

    const [{ id }] = await listThreads(company);
    expect(responses.map(({ body }) => body.conversationId)).toEqual([id, id]);
  });

  it('creates a conversation for each new email', async () => {
    await startConversation();
    await startConversation();

    expect(await listThreads(company)).toHaveLength(2);
  });

  it('returns 400 for an address that the contact does not have', async () => {
    expect((await startConversation({ address: 'stranger@example.com' })).status).toBe(400);
  });

  it('returns 400 for a web chat channel', async () => {
    expect((await startConversation({ channelId: company.webchatChannel.id })).status).toBe(400);
  });

  it('refuses a disconnected channel', async () => {
    await company.admin.client.post(`${channel.path}/disconnect`);

    expect((await startConversation()).body.code).toBe('channel_disconnected');
  });
});

describe("a web chat visitor's presence", () => {
  it.each([true, false])('is isOnline %s when their widget has that connection state', async (isOnline) => {
    const conversation = await createTestConversation(company);
    if (isOnline) await conversation.visitor.connectSocket();

    const response = await company.agent.client.get(`${conversation.path}/visitor-presence`);

    expect(response.body).toEqual({ isOnline });
  });
});

describe("a web chat visitor's unverified email", () => {
  const email = 'tom@example.com';

  it('receives nothing automatically', async () => {
    await sendTestReply(company.agent, await createTestConversation(company, { email }));

    await runDueJobs();

    expect(channel.smtp.emails).toEqual([]);
  });

  it("joins the visitor's contact when the agent continues by email", async () => {
    const { contactId } = await createTestConversation(company, { email });

    await startConversation({ contactId, address: email });

    expect((await listThreads(company)).map((thread) => thread.contactId)).toEqual([contactId, contactId]);
  });

  it('stays with the contact that already has it', async () => {
    const { contactId } = await createTestConversation(company, { email: CUSTOMER_ADDRESS });

    await startConversation({ contactId });

    expect((await listThreads(company)).find((thread) => thread.channel === 'email').contactId).toBe(contact.id);
  });
});
