import type { Context } from '../../infrastructure/context.ts';
import type { Sender } from '../contacts/identities.service.ts';
import { listPhoneVariants } from './phone-variants.ts';
import type { WebhookContact, WebhookMessage } from './webhook.schemas.ts';
import {
  deleteUserIds,
  findExistingExternalId,
  findExternalIdByUserIds,
  selectContactUsers,
  upsertUserIds,
  type WhatsappUserIds,
} from './users.repository.ts';

const MAX_NAME_LENGTH = 120;

/** Keeps a message visible when Meta sent it without any id. */
const UNKNOWN_SENDER = { externalId: 'unknown', name: 'WhatsApp' };

export interface WhatsappProfile extends WhatsappUserIds {
  name?: string;
}

export function getSenderProfile(message: WebhookMessage, contacts: WebhookContact[]): WhatsappProfile {
  const userId = message.system?.previous_user_id ?? message.from_user_id;
  const contact = contacts.find((candidate) =>
    message.from ? candidate.wa_id === message.from : candidate.user_id === userId,
  );
  return {
    userId: userId ?? contact?.user_id,
    waId: message.from,
    name: contact?.profile?.name ?? contact?.profile?.username,
  };
}

async function findKnownExternalId(context: Context, { userId, waId }: WhatsappUserIds): Promise<string | undefined> {
  const externalId = userId ? await findExternalIdByUserIds(context, 'userId', [userId]) : undefined;
  if (externalId !== undefined || !waId) return externalId;

  const variants = listPhoneVariants(waId);
  return (await findExternalIdByUserIds(context, 'waId', variants)) ?? findExistingExternalId(context, variants);
}

/** Matches by user id and then by phone, so that a customer stays one identity when either appears or changes. */
export async function resolveSender(context: Context, profile: WhatsappProfile): Promise<Sender> {
  const [phone, ...alternativePhones] = profile.waId ? listPhoneVariants(profile.waId).map((waId) => `+${waId}`) : [];
  const knownExternalId = await findKnownExternalId(context, profile);
  return {
    externalId: knownExternalId ?? profile.waId ?? profile.userId ?? UNKNOWN_SENDER.externalId,
    name: profile.name?.slice(0, MAX_NAME_LENGTH) ?? phone ?? UNKNOWN_SENDER.name,
    phone,
    alternativePhones,
  };
}

/** After a number change the previous ids are removed, because the number may pass to another person. */
export async function saveSenderIds(
  context: Context,
  conversationId: string,
  profile: WhatsappProfile,
  { system }: WebhookMessage,
): Promise<void> {
  if (!system?.user_id && !system?.wa_id) return upsertUserIds(context, conversationId, profile);

  await deleteUserIds(context, conversationId);
  await upsertUserIds(context, conversationId, { userId: system.user_id, waId: system.wa_id });
}

/** Returns the `externalId` under which the contact has written from `phone`, or else will. */
export async function getRecipientExternalId(context: Context, contactId: string, phone: string): Promise<string> {
  const digits = phone.replace('+', '');
  const users = await selectContactUsers(context, contactId);
  return users.find(({ waId }) => waId && listPhoneVariants(waId).includes(digits))?.externalId ?? digits;
}
