import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { ContactField } from './contact-fields.schemas.ts';

export function selectContactFields(context: Context): Promise<ContactField[]> {
  return context.database
    .selectFrom('contactFields')
    .select(['id', 'name', 'type', 'choices'])
    .where('companyId', '=', context.companyId)
    .orderBy('sequence')
    .execute();
}

export async function insertContactField(context: Context, field: ContactField): Promise<void> {
  await context.database
    .insertInto('contactFields')
    .values({ ...field, companyId: context.companyId })
    .execute();
}

export async function updateContactFieldRow(context: Context, { id, name, choices }: ContactField): Promise<void> {
  await context.database
    .updateTable('contactFields')
    .set({ name, choices })
    .where('companyId', '=', context.companyId)
    .where('id', '=', id)
    .execute();
}

export async function deleteContactFieldWithValues(context: Context, fieldId: string): Promise<void> {
  await context.database
    .deleteFrom('contactFields')
    .where('companyId', '=', context.companyId)
    .where('id', '=', fieldId)
    .execute();
  await context.database
    .updateTable('contacts')
    .set({ customFields: sql`custom_fields - ${fieldId}::text` })
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`custom_fields ? ${fieldId}`)
    .execute();
}
