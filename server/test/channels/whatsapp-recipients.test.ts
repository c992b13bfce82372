import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact } from '../factories/contact.factory.ts';
import { sendTestReply } from '../factories/conversation.factory.ts';
import { createTestWhatsappChannel, listOpenConversations } from '../factories/whatsapp.factory.ts';
import { startCloudApi } from '../support/cloud-api.ts';
import { runDueJobs } from '../support/jobs.ts';

let cloudApi;
let company;
let channel;

beforeEach(async () => {
  cloudApi = await startCloudApi();
  company = await createTestCompany();
  channel = await createTestWhatsappChannel(company);
});

describe('starting a WhatsApp conversation', () => {
  const NUMBER_FORMS = [
    ['+442079460231', '442079460231'],
    ['+5511987654321', '551187654321'],
    ['+525512345678', '5215512345678'],
    ['+541123456789', '5491123456789'],
  ];

  async function sendFirstMessage(contact, overrides = {}) {
    await company.agent.client.get(`${channel.path}/whatsapp-templates`);
    const template = { name: 'order_update', language: 'en_GB', values: ['Lucía', '4102'] };
    const message = { id: randomUUID(), body: 'Hello', template, ...overrides };
    const input = { contactId: contact.id, channelId: channel.id, address: contact.phone, message };
    return company.agent.client.post('/conversations', input);
  }

  it("sends the template to the contact's phone", async () => {
    await sendFirstMessage(await createTestContact(company, { phone: '+442079460231' }));
    await runDueJobs();

    expect(cloudApi.messages).toMatchObject([{ payload: { to: '+442079460231', template: { name: 'order_update' } } }]);
  });

  it('refuses free-form text', async () => {
    const contact = await createTestContact(company, { phone: '+442079460231' });

    const response = await sendFirstMessage(contact, { template: undefined });

    expect(response.body.code).toBe('whatsapp_window_closed');
  });

  it.each(NUMBER_FORMS)('to %s receives the answer from wa_id %s', async (phone, from) => {
    await sendFirstMessage(await createTestContact(company, { phone }));

    await channel.receiveMessage({ from });

    expect(await listOpenConversations(company)).toMatchObject([{ lastSequence: 2 }]);
  });

  it.each(NUMBER_FORMS)('to %s continues the conversation of wa_id %s', async (phone, from) => {
    const contact = await createTestContact(company, { phone });
    await channel.receiveMessage({ from });

    await sendFirstMessage(contact);

    expect(await listOpenConversations(company)).toMatchObject([{ lastSequence: 2 }]);
  });
});

describe('after a customer changes number', () => {
  let firstMessage;

  beforeEach(async () => {
    firstMessage = await channel.receiveMessage({ from_user_id: 'GB.1' });
    const system = { type: 'user_changed_user_id', body: 'New number', user_id: 'GB.2', previous_user_id: 'GB.1' };
    await channel.receiveMessage({ from: undefined, type: 'system', system });
  });

  it('a reply goes to the new user id', async () => {
    const [{ id }] = await listOpenConversations(company);

    await sendTestReply(company.agent, { id, path: `/conversations/${id}` });
    await runDueJobs();

    expect(cloudApi.messages.map(({ payload }) => payload.to ?? payload.recipient)).toEqual(['GB.2']);
  });

  it("the old number's next owner gets a separate conversation", async () => {
    await channel.receiveMessage({ from: firstMessage.from, from_user_id: 'GB.3' });

    expect(await listOpenConversations(company)).toHaveLength(2);
  });

  it('a repeated message from the old number is acknowledged', async () => {
    expect((await channel.postChanges({ messages: [firstMessage] })).status).toBe(200);
  });
});
