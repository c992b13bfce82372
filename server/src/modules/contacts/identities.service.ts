import { randomUUID } from 'node:crypto';
import type { Context } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import type { ChannelType } from '../../infrastructure/database/schema.generated.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { findAddressOwner, insertAddresses } from './contact-addresses.repository.ts';
import { restoreContact } from './contact-deletion.service.ts';
import { createDefaultValues } from './contact-values.service.ts';
import { emitContactChanged } from './contacts.events.ts';
import { deleteContactRow, insertContact } from './contacts.repository.ts';
import type { ContactValues } from './contacts.schemas.ts';
import { findIdentityForUpdate, insertIdentity, type ResolvedIdentity } from './identities.repository.ts';

/** What a channel knows about the customer who wrote. `email` and `phone` are ones that the channel vouches for. */
export interface Sender {
  externalId: string;
  name: string;
  email?: string;
  /** In E.164. */
  phone?: string;
  /** Other E.164 forms of `phone` that a contact may be stored under, such as Brazil's with the ninth digit. */
  alternativePhones?: string[];
  unverifiedEmail?: string | null;
}

function convertToContactValues({ name, phone, email }: Sender): ContactValues {
  return {
    ...createDefaultValues(name),
    phones: phone ? [{ value: phone, label: 'mobile' }] : [],
    emails: email ? [{ value: email.toLowerCase(), label: null }] : [],
  };
}

async function resolveContactId(context: Context, channel: ChannelType, sender: Sender): Promise<string> {
  const values = convertToContactValues(sender);
  const addresses = [...values.emails, ...values.phones].map(({ value }) => value);
  if (addresses.length > 0) {
    const owner = await findAddressOwner(context, [...addresses, ...(sender.alternativePhones ?? [])]);
    if (owner) return owner.contactId;
  }

  const contactId = randomUUID();
  await insertContact(context, contactId, values);
  const conflictingValues = await insertAddresses(context, contactId, values);
  if (conflictingValues.length > 0) {
    // A concurrent transaction gave the address to another contact, which the next lookup finds.
    await deleteContactRow(context, contactId);
    return resolveContactId(context, channel, sender);
  }
  recordDomainEvent(context, { type: 'contact.created', entityId: contactId, data: { channel } });
  return contactId;
}

async function findOrCreateIdentity(context: Context, channel: ChannelType, sender: Sender): Promise<ResolvedIdentity> {
  const { externalId, unverifiedEmail } = sender;
  const identity = await findIdentityForUpdate(context, channel, externalId);
  if (identity) return identity;

  // A concurrent first message may be creating the identity; look again after waiting for it.
  await acquireAdvisoryLock(context, `identity:${channel}:${externalId}`);
  const concurrentIdentity = await findIdentityForUpdate(context, channel, externalId);
  if (concurrentIdentity) return concurrentIdentity;

  const contactId = await resolveContactId(context, channel, sender);
  emitContactChanged(context, contactId);
  return insertIdentity(context, { contactId, channel, externalId, unverifiedEmail });
}

/**
 * Returns the sender's identity, locked until the commit. A new identity joins the contact that has the sender's
 * email or phone, or else a new contact. A deleted contact is restored.
 */
export async function resolveIdentity(
  context: Context,
  channel: ChannelType,
  sender: Sender,
): Promise<ResolvedIdentity> {
  const identity = await findOrCreateIdentity(context, channel, sender);
  if (identity.isContactDeleted) await restoreContact(context, identity.contactId);
  return { ...identity, isContactDeleted: false };
}
