import type { Context } from '../../infrastructure/context.ts';

/** Follows merges from `contactId` to the contact that now holds its records. */
export async function findSurvivingContact(
  context: Context,
  contactId: string,
): Promise<{ id: string; deletedAt: Date | null } | undefined> {
  const contact = await context.database
    .selectFrom('contacts')
    .select(['id', 'deletedAt', 'mergedIntoId'])
    .where('companyId', '=', context.companyId)
    .where('id', '=', contactId)
    .executeTakeFirst();
  return contact?.mergedIntoId ? findSurvivingContact(context, contact.mergedIntoId) : contact;
}

/** Returns the surviving contact's id, unless that contact is deleted. */
export async function findVisibleContactId(context: Context, contactId: string): Promise<string | undefined> {
  const contact = await findSurvivingContact(context, contactId);
  return contact?.deletedAt === null ? contact.id : undefined;
}

/** For the parent of a new record. The lock keeps a merge from leaving that record on the hidden source contact. */
export async function findVisibleContactIdForShare(context: Context, contactId: string): Promise<string | undefined> {
  const visibleContactId = await findVisibleContactId(context, contactId);
  if (!visibleContactId) return undefined;

  const lockedContact = await context.database
    .selectFrom('contacts')
    .select('id')
    .where('id', '=', visibleContactId)
    .where('deletedAt', 'is', null)
    .forKeyShare()
    .executeTakeFirst();
  // No row means that a merge or a deletion committed since the lookup.
  return lockedContact?.id ?? findVisibleContactIdForShare(context, contactId);
}
