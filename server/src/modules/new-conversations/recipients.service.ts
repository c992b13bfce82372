import type { Context } from '../../infrastructure/context.ts';
import type { ChannelType } from '../../infrastructure/database/schema.generated.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { findAddressOwner } from '../contacts/contact-addresses.repository.ts';
import type { ContactDetail } from '../contacts/contacts.schemas.ts';
import { updateContact } from '../contacts/contacts.service.ts';
import type { Sender } from '../contacts/identities.service.ts';
import { getRecipientExternalId } from '../whatsapp/senders.service.ts';
import { hasUnverifiedEmail } from './new-conversations.repository.ts';

function createUnknownAddressError(): ApiError {
  return new ApiError('invalid_input', "address: expected one of the contact's addresses for this channel.");
}

/** An address that already belongs to another contact stays there, so a visitor cannot claim someone's history. */
async function adoptUnverifiedEmail(context: Context, contact: ContactDetail, email: string): Promise<void> {
  if (!(await hasUnverifiedEmail(context, contact.id, email))) throw createUnknownAddressError();
  if (await findAddressOwner(context, [email])) return;
  await updateContact(context, contact.id, { emails: [...contact.emails, { value: email, label: null }] });
}

/** Describes the contact as the channel will when they answer from `address`. */
export async function resolveRecipient(
  context: Context,
  channelType: ChannelType,
  contact: ContactDetail,
  address: string,
): Promise<Sender> {
  switch (channelType) {
    case 'email':
      if (!contact.emails.some(({ value }) => value === address)) await adoptUnverifiedEmail(context, contact, address);
      return { externalId: address, name: contact.name, email: address };
    case 'whatsapp':
      if (!contact.phones.some(({ value }) => value === address)) throw createUnknownAddressError();
      return {
        externalId: await getRecipientExternalId(context, contact.id, address),
        name: contact.name,
        phone: address,
      };
    case 'webchat':
      throw new ApiError('invalid_input', 'channelId: only a visitor can start a web chat.');
  }
}
