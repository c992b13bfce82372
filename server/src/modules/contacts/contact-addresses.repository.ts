import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import type { ContactValues } from './contacts.schemas.ts';

export interface AddressOwner {
  value: string;
  contactId: string;
  contactName: string;
  isDeleted: boolean;
}

/** Returns the contact that has the earliest of `values`. It cannot be merged or deleted until the commit. */
export function findAddressOwner(context: Context, values: string[]): Promise<AddressOwner | undefined> {
  return context.database
    .selectFrom('contacts')
    .innerJoin('contactAddresses', 'contactAddresses.contactId', 'contacts.id')
    .select(['value', 'contactId', 'name as contactName', sql<boolean>`deleted_at is not null`.as('isDeleted')])
    .where('contactAddresses.companyId', '=', context.companyId)
    .where(sql<boolean>`value = any(${values})`)
    .orderBy(sql`array_position(${values}::text[], value)`)
    .limit(1)
    .forKeyShare()
    .executeTakeFirst();
}

const addressesInsert = new PreparedQuery(
  ({ companyId }, input: Placeholders<{ contactId: string; addressesJson: string }>) => sql<{ value: string }>`
    insert into contact_addresses (company_id, contact_id, type, value, label, sort_index)
    select ${companyId}, ${input.contactId}, * from json_to_recordset(${input.addressesJson})
      as (type contact_address_type, value text, label contact_address_label, "sortIndex" integer)
    on conflict do nothing returning value`,
);

/** Returns the values that were not inserted because another contact has them. */
export async function insertAddresses(
  context: Context,
  contactId: string,
  { phones, emails }: Pick<ContactValues, 'phones' | 'emails'>,
): Promise<string[]> {
  const addresses = [
    ...phones.map((phone, sortIndex) => ({ sortIndex, type: 'phone', ...phone })),
    ...emails.map((email, sortIndex) => ({ sortIndex, type: 'email', ...email })),
  ];
  if (addresses.length === 0) return [];

  const insertedRows = await addressesInsert.execute(context, { contactId, addressesJson: JSON.stringify(addresses) });
  const insertedValues = new Set(insertedRows.map(({ value }) => value));
  return addresses.map(({ value }) => value).filter((value) => !insertedValues.has(value));
}

export async function deleteAddresses(context: Context, contactId: string): Promise<void> {
  await context.database
    .deleteFrom('contactAddresses')
    .where('companyId', '=', context.companyId)
    .where('contactId', '=', contactId)
    .execute();
}
