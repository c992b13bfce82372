import { createHmac } from 'node:crypto';

/** The only credentials that the fake Cloud API accepts and signs with. */
export const FAKE_CREDENTIALS = {
  accessToken: 'fake-access-token',
  appSecret: 'fake-app-secret',
  verifyToken: 'fake-verify-token',
};

/** Wraps `contacts`, `messages` or `statuses` in the envelope that Meta posts. */
export function buildWebhookBody(phoneNumberId: string, ...values: object[]): string {
  const changes = values.map((value) => ({
    field: 'messages',
    value: { messaging_product: 'whatsapp', metadata: { phone_number_id: phoneNumberId }, ...value },
  }));
  return JSON.stringify({ object: 'whatsapp_business_account', entry: [{ id: '1', changes }] });
}

export function postSignedWebhook(
  serverUrl: string,
  channelId: string,
  body: string,
  appSecret = FAKE_CREDENTIALS.appSecret,
): Promise<Response> {
  const signature = createHmac('sha256', appSecret).update(body).digest('hex');
  return fetch(`${serverUrl}/channels/${channelId}/whatsapp-webhook`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-hub-signature-256': `sha256=${signature}` },
    body,
  });
}
