import { createHmac } from 'node:crypto';
import express, { type Express, type Request } from 'express';
import { z } from 'zod';
import { createReadContext, SYSTEM_ACTOR } from '../../infrastructure/context.ts';
import { ApiError, parseInput, requireRecord } from '../../infrastructure/http/api-error.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { isSameSecret } from '../../infrastructure/secret-token.ts';
import { decryptCredentials } from '../channels/channel-credentials.ts';
import { type ChannelRow, findActiveChannel } from '../channels/channels.repository.ts';
import { channelParamsSchema } from '../channels/channels.schemas.ts';
import { parseWebhookJson } from './message-content.ts';
import { type ChangeValue, webhookSchema } from './webhook.schemas.ts';
import { processChanges } from './webhook.service.ts';
import { whatsappCredentialsSchema } from './whatsapp-channel.schemas.ts';

const WEBHOOK_PATH = '/channels/:channelId/whatsapp-webhook';

const handshakeSchema = z.object({
  'hub.mode': z.literal('subscribe'),
  'hub.verify_token': z.string(),
  'hub.challenge': z.string(),
});

async function getWebhookChannel(runtime: Runtime, request: Request): Promise<ChannelRow> {
  const { channelId } = parseInput(channelParamsSchema, request.params);
  return requireRecord(await findActiveChannel(runtime, 'whatsapp', channelId), 'Channel');
}

function assertSecretMatches(name: string, actual: string, expected: string): void {
  if (!isSameSecret(actual, expected)) throw new ApiError('forbidden', `${name} does not match.`);
}

function parseChanges(body: Buffer): ChangeValue[] {
  try {
    const { entry } = webhookSchema.parse(parseWebhookJson(body.toString()));
    return entry.flatMap(({ changes }) => changes.map(({ value }) => value));
  } catch {
    throw new ApiError('invalid_input', 'The request body is not a JSON object.');
  }
}

export function mountWebhookHandlers(app: Express, runtime: Runtime): void {
  app.get(WEBHOOK_PATH, async (request, response) => {
    const channel = await getWebhookChannel(runtime, request);
    const { verifyToken } = await decryptCredentials(runtime.config, channel, whatsappCredentialsSchema);
    const handshake = parseInput(handshakeSchema, request.query);
    assertSecretMatches('hub.verify_token', handshake['hub.verify_token'], verifyToken);
    response.type('text/plain').send(handshake['hub.challenge']);
  });

  // The signature covers the bytes as Meta sent them, which parsing and serializing would not reproduce.
  app.post(WEBHOOK_PATH, express.raw({ type: () => true, limit: '4mb' }), async (request, response) => {
    const channel = await getWebhookChannel(runtime, request);
    const { appSecret } = await decryptCredentials(runtime.config, channel, whatsappCredentialsSchema);
    const body = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
    const expectedSignature = `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`;
    assertSecretMatches('X-Hub-Signature-256', request.get('X-Hub-Signature-256') ?? '', expectedSignature);

    const context = createReadContext(runtime, { companyId: channel.companyId, actor: SYSTEM_ACTOR });
    await processChanges(context, channel, parseChanges(body));
    response.status(200).end();
  });
}
