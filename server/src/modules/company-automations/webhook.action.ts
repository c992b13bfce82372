import type { Readable } from 'node:stream';
import axios from 'axios';
import { z } from 'zod';
import { PrivateAddressError, resolveAllowedAddress } from '../../infrastructure/address-guard.ts';
import type { Context } from '../../infrastructure/context.ts';
import { type ActionInput, type ActionOutcome, defineAction } from '../automations/definitions/action.ts';
import type { Field } from '../automations/definitions/field.ts';
import { getVariableValues } from '../automations/definitions/registry.ts';
import { createSignatureHeaders } from './webhook-signature.ts';

const MAX_URL_LENGTH = 2000;
const REQUEST_TIMEOUT_MS = 5000;
const TEMPORARY_CLIENT_STATUSES = [408, 429];
const PRIVATE_ADDRESS_TEXT = {
  en: 'The address is on a private network, which this server doesn’t allow',
  es: 'La dirección está en una red privada y este servidor no lo permite',
};
const UNREACHABLE_TEXT = { en: 'The address didn’t answer', es: 'La dirección no respondió' };

const urlField: Field<string> = {
  descriptor: { kind: 'webhook_url', label: { en: 'Address', es: 'Dirección' }, maxLength: MAX_URL_LENGTH },
  schema: z.url({ protocol: /^https?$/ }).max(MAX_URL_LENGTH),
};

function buildPayload(context: Context, { automation, subject, idempotencyKey }: ActionInput<unknown>): object {
  const conditions = context.automationRegistry.conditions.filter(({ recordType }) => recordType in subject.records);
  const conditionValues = Object.fromEntries(conditions.map(({ type, getValue }) => [type, getValue(subject)]));
  return {
    id: idempotencyKey,
    type: automation.trigger.type,
    automation: { id: automation.id, name: automation.name },
    subject: { type: subject.type, id: subject.id },
    data: { ...getVariableValues(context, subject), ...conditionValues },
  };
}

/** Returns the HTTP status. Redirects are not followed, and the response body is not read. */
async function postJson(context: Context, url: string, body: string, headers: Record<string, string>): Promise<number> {
  const address = await resolveAllowedAddress(context.config, new URL(url).hostname);
  const response = await axios.post<Readable>(url, Buffer.from(body), {
    headers: { ...headers, 'content-type': 'application/json' },
    lookup: (_hostname, _options, callback) => callback(null, address),
    maxRedirects: 0,
    proxy: false,
    responseType: 'stream',
    decompress: false,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    validateStatus: null,
  });
  response.data.destroy();
  return response.status;
}

function convertToOutcome(httpStatus: number): ActionOutcome {
  const explanation = {
    text: { en: `The address answered ${httpStatus}`, es: `La dirección respondió ${httpStatus}` },
  };
  if (httpStatus < 300) return { status: 'done', explanation };
  const isTemporary = httpStatus >= 500 || TEMPORARY_CLIENT_STATUSES.includes(httpStatus);
  return { status: isTemporary ? 'pending' : 'failed', explanation };
}

export const webhookAction = defineAction({
  type: 'webhook.call',
  recordType: 'company',
  isExternal: true,
  icon: 'code-slash',
  label: { en: 'Call a webhook', es: 'Llamar a un webhook' },
  summary: { en: 'call a webhook', es: 'llama a un webhook' },
  fields: { url: urlField },
  execute: async (context, input) => {
    const body = JSON.stringify(buildPayload(context, input));
    const headers = createSignatureHeaders(context, input.automation.id, input.idempotencyKey, body);
    try {
      return convertToOutcome(await postJson(context, input.params.url, body, headers));
    } catch (error) {
      if (error instanceof PrivateAddressError)
        return { status: 'failed', explanation: { text: PRIVATE_ADDRESS_TEXT } };
      return { status: 'pending', explanation: { text: UNREACHABLE_TEXT } };
    }
  },
});
