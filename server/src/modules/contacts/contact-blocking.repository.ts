import type { Context } from '../../infrastructure/context.ts';

export async function isContactBlockedOrDeleted(context: Context, contactId: string): Promise<boolean> {
  const contact = await context.database
    .selectFrom('contacts')
    .select(['blockedAt', 'deletedAt'])
    .where('companyId', '=', context.companyId)
    .where('id', '=', contactId)
    .executeTakeFirst();
  return Boolean(contact?.blockedAt ?? contact?.deletedAt);
}

export async function isAddressBlocked(context: Context, address: string): Promise<boolean> {
  const blockedContact = await context.database
    .selectFrom('contactAddresses')
    .innerJoin('contacts', 'contacts.id', 'contactAddresses.contactId')
    .select('contacts.id')
    .where('contactAddresses.companyId', '=', context.companyId)
    .where('value', '=', address)
    .where('blockedAt', 'is not', null)
    .executeTakeFirst();
  return blockedContact !== undefined;
}
