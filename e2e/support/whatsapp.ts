import { randomInt, randomUUID } from 'node:crypto';
import { getUnixTime, subHours } from 'date-fns';
import { buildWebhookBody, FAKE_CREDENTIALS, postSignedWebhook } from '../../server/dev/whatsapp/fake-webhook';
import { createMemberClient } from './api';

/** Connects a channel to the dev server's fake Cloud API. */
export async function connectWhatsapp(company) {
  const admin = await createMemberClient(company, 'elena');
  const settings = { phoneNumberId: String(randomInt(1e12)), businessAccountId: '1' };
  const input = { type: 'whatsapp', name: 'Sales WhatsApp', settings, credentials: FAKE_CREDENTIALS };
  const { id } = await admin.post('/channels', { ...input, id: randomUUID() });

  /** Sends a message from the dev page's default customer, and returns the conversation's path. */
  async function receiveMessage(message, ageHours = 0) {
    const from = '447700900461';
    const timestamp = String(getUnixTime(subHours(new Date(), ageHours)));
    const body = buildWebhookBody(settings.phoneNumberId, {
      contacts: [{ wa_id: from, profile: { name: 'Camila Souza' } }],
      messages: [{ id: randomUUID(), from, timestamp, type: 'text', ...message }],
    });
    await postSignedWebhook(process.env.E2E_API_URL, id, body);
    const { items } = await admin.get('/conversations');
    return `/conversations/${items.find(({ channelId }) => channelId === id).id}`;
  }

  return {
    receiveMessage,
    devPageUrl: `${process.env.E2E_API_URL}/dev/whatsapp?phoneNumberId=${settings.phoneNumberId}`,
    expireToken: () =>
      admin.put(`/channels/${id}`, { ...input, credentials: { ...FAKE_CREDENTIALS, accessToken: 'expired' } }),
    renewToken: () => admin.put(`/channels/${id}`, input),
  };
}
