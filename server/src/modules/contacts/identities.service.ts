import type { Context } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import type { ChannelType } from '../../infrastructure/database/schema.generated.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { insertContact } from './contacts.repository.ts';
import { findIdentityForUpdate, type IdentityRow, insertIdentity } from './identities.repository.ts';

/** What a channel knows about the customer who wrote. `email` and `phone` are ones that the channel vouches for. */
export interface Sender {
  externalId: string;
  name: string;
  email?: string;
  phone?: string;
  unverifiedEmail?: string | null;
}

async function createContactWithIdentity(context: Context, channel: ChannelType, sender: Sender): Promise<IdentityRow> {
  const { externalId, unverifiedEmail, ...contactValues } = sender;
  const contact = await insertContact(context, contactValues);
  recordDomainEvent(context, { type: 'contact.created', entityId: contact.id, data: { channel } });
  return insertIdentity(context, { contactId: contact.id, channel, externalId, unverifiedEmail });
}

/** Returns the sender's identity, locked until the commit, and creates it with a contact when it is new. */
export async function resolveIdentity(context: Context, channel: ChannelType, sender: Sender): Promise<IdentityRow> {
  const identity = await findIdentityForUpdate(context, channel, sender.externalId);
  if (identity) return identity;

  // A concurrent first message may be creating the identity; look again after waiting for it.
  await acquireAdvisoryLock(context, `identity:${channel}:${sender.externalId}`);
  const concurrentIdentity = await findIdentityForUpdate(context, channel, sender.externalId);
  return concurrentIdentity ?? createContactWithIdentity(context, channel, sender);
}
