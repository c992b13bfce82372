import { createHmac, hkdfSync } from 'node:crypto';
import { getUnixTime } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';

const KEY_LENGTH_BYTES = 32;

/** The key is derived, so the database holds no copy of it. */
function deriveSigningKey({ config, companyId }: Context, automationId: string): Buffer {
  const keyInfo = `webhook signatures:${companyId}:${automationId}`;
  return Buffer.from(hkdfSync('sha256', config.ENCRYPTION_SECRET, '', keyInfo, KEY_LENGTH_BYTES));
}

export function getSigningSecret(context: Context, automationId: string): string {
  return `whsec_${deriveSigningKey(context, automationId).toString('base64')}`;
}

/** Returns the headers of the Standard Webhooks signature scheme. */
export function createSignatureHeaders(
  context: Context,
  automationId: string,
  messageId: string,
  body: string,
): Record<string, string> {
  const timestamp = String(getUnixTime(context.clock.now()));
  const hmac = createHmac('sha256', deriveSigningKey(context, automationId));
  const signature = hmac.update(`${messageId}.${timestamp}.${body}`).digest('base64');
  return { 'webhook-id': messageId, 'webhook-timestamp': timestamp, 'webhook-signature': `v1,${signature}` };
}
