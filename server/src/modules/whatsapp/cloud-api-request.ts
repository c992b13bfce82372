import { z } from 'zod';
import type { Config } from '../../infrastructure/config.ts';
import { decryptCredentials } from '../channels/channel-credentials.ts';
import { HostUnreachableError, TemporaryChannelError } from '../channels/channel-errors.ts';
import type { ChannelRow } from '../channels/channels.repository.ts';
import { convertErrorCode } from './cloud-api-errors.ts';
import { whatsappCredentialsSchema, whatsappSettingsSchema } from './whatsapp-channel.schemas.ts';

export const REQUEST_TIMEOUT_MS = 60_000;
const UNKNOWN_ERROR_CODE = 1;

const errorResponseSchema = z.object({ error: z.object({ code: z.number() }) });

// These failures happen before the first byte of the request is written.
const connectionErrorSchema = z.object({
  cause: z.object({
    code: z.enum(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'ENETUNREACH', 'UND_ERR_CONNECT_TIMEOUT']),
  }),
});

export interface CloudApiAccount extends z.infer<typeof whatsappSettingsSchema> {
  baseUrl: string;
  accessToken: string;
}

interface CloudApiRequest<TResponse> {
  path: string;
  /** Makes the request a POST. */
  body?: object;
  responseSchema: z.ZodType<TResponse>;
  /** When true, an unknown outcome is reported as temporary, because a repeat does no harm. */
  isRepeatable: boolean;
}

export async function getCloudApiAccount(config: Config, channel: ChannelRow): Promise<CloudApiAccount> {
  const { accessToken } = await decryptCredentials(config, channel, whatsappCredentialsSchema);
  return { ...whatsappSettingsSchema.parse(channel.settings), baseUrl: config.WHATSAPP_API_URL, accessToken };
}

async function fetchJson(
  account: CloudApiAccount,
  path: string,
  body?: object,
): Promise<{ status: number; json: unknown }> {
  const isMultipart = body instanceof FormData;
  const response = await fetch(`${account.baseUrl}/${path}`, {
    method: body ? 'POST' : 'GET',
    headers: {
      authorization: `Bearer ${account.accessToken}`,
      ...(body && !isMultipart && { 'content-type': 'application/json' }),
    },
    body: isMultipart ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return { status: response.status, json: await response.json() };
}

/** Throws one of the channel errors when the outcome is known, and a plain Error when it is not. */
export async function requestCloudApi<TResponse>(
  account: CloudApiAccount,
  { path, body, responseSchema, isRepeatable }: CloudApiRequest<TResponse>,
): Promise<TResponse> {
  const { status, json } = await fetchJson(account, path, body).catch((error: unknown) => {
    const canRepeat = isRepeatable || connectionErrorSchema.safeParse(error).success;
    throw canRepeat ? new HostUnreachableError('The Cloud API did not answer.', { cause: error }) : error;
  });

  const code = errorResponseSchema.safeParse(json).data?.error.code;
  const isUnexplainedOutage = code === UNKNOWN_ERROR_CODE && status >= 500;
  if (code !== undefined && !isUnexplainedOutage) throw convertErrorCode(code);

  const result = responseSchema.safeParse(json);
  if (result.success) return result.data;
  const message = `The Cloud API returned an unexpected response with status ${status}.`;
  throw isRepeatable ? new TemporaryChannelError(message) : new Error(message);
}
