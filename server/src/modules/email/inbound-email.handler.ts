import { promisify } from 'node:util';
import express, { type Express, type Request, type Response } from 'express';
import { createReadContext, SYSTEM_ACTOR } from '../../infrastructure/context.ts';
import { ApiError, parseInput } from '../../infrastructure/http/api-error.ts';
import { getBearerToken } from '../../infrastructure/http/request-identity.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { isSameSecret } from '../../infrastructure/secret-token.ts';
import { decryptCredentials } from '../channels/channel-credentials.ts';
import { type ChannelRow, findActiveChannel } from '../channels/channels.repository.ts';
import { channelParamsSchema } from '../channels/channels.schemas.ts';
import { emailCredentialsSchema, MAX_RAW_EMAIL_SIZE_BYTES } from './email.schemas.ts';
import { receiveEmail } from './inbound-email.service.ts';

const readRawBody = promisify<Request, Response>(express.raw({ type: () => true, limit: MAX_RAW_EMAIL_SIZE_BYTES }));

async function authenticateChannel(runtime: Runtime, request: Request): Promise<ChannelRow> {
  const token = getBearerToken(request);
  const channel = await findActiveChannel(runtime, 'email', parseInput(channelParamsSchema, request.params).channelId);
  if (channel) {
    const { inboundSecret } = await decryptCredentials(runtime.config, channel, emailCredentialsSchema);
    if (inboundSecret && isSameSecret(token, inboundSecret)) return channel;
  }
  throw new ApiError('unauthenticated', 'The bearer token is not the inboundSecret of a connected email channel.');
}

export function mountInboundEmailHandler(app: Express, runtime: Runtime): void {
  app.post('/channels/:channelId/inbound-email', async (request, response) => {
    // Authentication comes first, so that a stranger cannot make the server buffer a large body.
    const channel = await authenticateChannel(runtime, request);
    await readRawBody(request, response);
    const raw: unknown = request.body;
    if (!Buffer.isBuffer(raw) || raw.length === 0) throw new ApiError('invalid_input', 'body: expected a raw mail.');

    await receiveEmail(createReadContext(runtime, { companyId: channel.companyId, actor: SYSTEM_ACTOR }), channel, raw);
    response.status(204).end();
  });
}
