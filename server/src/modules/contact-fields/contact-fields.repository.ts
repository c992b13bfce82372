import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { deleteRowById, updateRowById } from '../../infrastructure/database/row-writes.repository.ts';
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
  await updateRowById(context, 'contactFields', id, { name, choices });
}

export async function deleteContactFieldWithValues(context: Context, fieldId: string): Promise<void> {
  await deleteRowById(context, 'contactFields', fieldId);
  await context.database
    .updateTable('contacts')
    .set({ customFields: sql`custom_fields - ${fieldId}::text` })
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`custom_fields ? ${fieldId}`)
    .execute();
}
