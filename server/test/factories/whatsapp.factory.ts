import { randomInt, randomUUID } from 'node:crypto';
import { getUnixTime } from 'date-fns';
import { buildWebhookBody, FAKE_CREDENTIALS, postSignedWebhook } from '../../dev/whatsapp/fake-webhook.ts';
import { startCloudApi } from '../support/cloud-api.ts';
import { clock, server } from '../support/test-server.ts';
import { createTestCompany } from './company.factory.ts';
import { sendTestReply } from './conversation.factory.ts';

export function buildWhatsappChannelInput(overrides = {}) {
  return {
    type: 'whatsapp',
    name: 'Sales number',
    settings: { phoneNumberId: String(randomInt(1e12)), businessAccountId: '1' },
    credentials: FAKE_CREDENTIALS,
    ...overrides,
  };
}

export function buildWebhookMessage(overrides = {}) {
  return {
    id: `wamid.${randomUUID()}`,
    from: '447700900123',
    timestamp: String(getUnixTime(clock.now())),
    type: 'text',
    text: { body: 'Is the order ready?' },
    ...overrides,
  };
}

export async function createTestWhatsappChannel(company, overrides = {}) {
  const input = { id: randomUUID(), ...buildWhatsappChannelInput(overrides) };
  const channel = (await company.admin.client.post('/channels', input)).body;

  function postChanges(...values) {
    return postSignedWebhook(server.url, channel.id, buildWebhookBody(channel.settings.phoneNumberId, ...values));
  }

  async function receiveMessage(messageOverrides = {}) {
    const message = buildWebhookMessage(messageOverrides);
    const contact = { wa_id: message.from, user_id: message.from_user_id, profile: { name: 'Lucía Fernández' } };
    await postChanges({ contacts: [contact], messages: [message] });
    return message;
  }

  return { ...channel, path: `/channels/${channel.id}`, postChanges, receiveMessage };
}

export async function listOpenConversations(company) {
  return (await company.agent.client.get('/conversations')).body.items;
}

/** Returns the messages of the company's most recent conversation, newest first. */
export async function listLatestMessages(company) {
  const [conversation] = await listOpenConversations(company);
  return (await company.agent.client.get(`/conversations/${conversation.id}/messages`)).body.items;
}

/** Creates a company whose WhatsApp customer has just written, and a fake Cloud API that takes the replies. */
export async function createWhatsappScenario() {
  const cloudApi = await startCloudApi();
  const company = await createTestCompany();
  const channel = await createTestWhatsappChannel(company);
  const firstMessage = await channel.receiveMessage();
  const [{ id }] = await listOpenConversations(company);
  const conversation = { id, path: `/conversations/${id}` };

  return {
    cloudApi,
    company,
    channel,
    conversation,
    firstMessage,
    sendReply: (overrides = {}) => sendTestReply(company.agent, conversation, overrides),
    retryReply: (reply) => company.agent.client.post(`/messages/${reply.id}/retry`),
    getLastMessage: async () => (await listLatestMessages(company))[0],
    reportStatus: ({ id: wamid, payload }, status, overrides = {}) =>
      channel.postChanges({
        statuses: [{ id: wamid, status, biz_opaque_callback_data: payload.biz_opaque_callback_data, ...overrides }],
      }),
  };
}
