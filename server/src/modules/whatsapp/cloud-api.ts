import { z } from 'zod';
import { TemporaryChannelError } from '../channels/channel-errors.ts';
import { type CloudApiAccount, REQUEST_TIMEOUT_MS, requestCloudApi } from './cloud-api-request.ts';

const idSchema = z.object({ id: z.string() });

const mediaLocationSchema = z.object({ url: z.url(), mime_type: z.string(), file_size: z.coerce.number() });

const templatePageSchema = z.object({
  data: z.array(z.unknown()),
  paging: z.object({ cursors: z.object({ after: z.string() }), next: z.string().optional() }).optional(),
});

/** Proves that the token can use the number, and makes Meta send the account's messages to the app's webhook. */
export async function verifyAndSubscribe(account: CloudApiAccount): Promise<void> {
  await requestCloudApi(account, { path: account.phoneNumberId, responseSchema: idSchema, isRepeatable: true });
  await requestCloudApi(account, {
    path: `${account.businessAccountId}/subscribed_apps`,
    body: {},
    responseSchema: z.object({ success: z.literal(true) }),
    isRepeatable: true,
  });
}

/** Returns the message's `wamid`. The API has no idempotency key, so a repeat sends a second message. */
export async function postMessage(account: CloudApiAccount, message: object): Promise<string> {
  const { messages } = await requestCloudApi(account, {
    path: `${account.phoneNumberId}/messages`,
    body: { messaging_product: 'whatsapp', recipient_type: 'individual', ...message },
    responseSchema: z.object({ messages: z.tuple([idSchema]) }),
    isRepeatable: false,
  });
  return messages[0].id;
}

/** Returns the media id. */
export async function uploadMedia(account: CloudApiAccount, file: File): Promise<string> {
  const body = new FormData();
  body.set('messaging_product', 'whatsapp');
  body.set('type', file.type);
  body.set('file', file);
  const path = `${account.phoneNumberId}/media`;
  return (await requestCloudApi(account, { path, body, responseSchema: idSchema, isRepeatable: true })).id;
}

/** The returned URL is valid for five minutes. */
export function fetchMediaLocation(
  account: CloudApiAccount,
  mediaId: string,
): Promise<z.infer<typeof mediaLocationSchema>> {
  const path = encodeURIComponent(mediaId);
  return requestCloudApi(account, { path, responseSchema: mediaLocationSchema, isRepeatable: true });
}

export async function openMediaStream(account: CloudApiAccount, url: string): Promise<AsyncIterable<Uint8Array>> {
  const response = await fetch(url, {
    headers: { authorization: `Bearer ${account.accessToken}` },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok || !response.body) {
    throw new TemporaryChannelError(`The media download returned status ${response.status}.`);
  }
  return response.body;
}

export async function fetchApprovedTemplates(account: CloudApiAccount, after?: string): Promise<unknown[]> {
  const query = new URLSearchParams({
    fields: 'name,language,status,category,components',
    status: 'approved',
    limit: '100',
  });
  if (after) query.set('after', after);

  const { data, paging } = await requestCloudApi(account, {
    path: `${account.businessAccountId}/message_templates?${query.toString()}`,
    responseSchema: templatePageSchema,
    isRepeatable: true,
  });
  return paging?.next ? [...data, ...(await fetchApprovedTemplates(account, paging.cursors.after))] : data;
}
