import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { ContactDataSource } from '../contacts/contact-data-source.ts';
import { buildContactDetailQuery } from '../contacts/contacts.repository.ts';
import type { ContactDetail } from '../contacts/contacts.schemas.ts';
import { deleteExportFiles } from '../files/export-files.repository.ts';

export const EXPORT_HOLDER_TYPE = 'contact_export';

export function selectContactsAfter(
  context: Context,
  previousContact: ContactDetail | undefined,
  limit: number,
): Promise<ContactDetail[]> {
  const query = buildContactDetailQuery(context)
    .where('deletedAt', 'is', null)
    .orderBy('sortName')
    .orderBy('id')
    .limit(limit);
  if (!previousContact) return query.execute();
  return query.where(sql<boolean>`(sort_name, id) > (${previousContact.sortName}, ${previousContact.id})`).execute();
}

/** Returns the most phones and the most emails that one contact has, and at least 1. */
export function selectMaxAddressCounts(context: Context): Promise<{ phoneCount: number; emailCount: number }> {
  return context.database
    .selectFrom('contactAddresses')
    .select([
      sql<number>`coalesce(max(sort_index) filter (where type = 'phone'), 0) + 1`.as('phoneCount'),
      sql<number>`coalesce(max(sort_index) filter (where type = 'email'), 0) + 1`.as('emailCount'),
    ])
    .where('companyId', '=', context.companyId)
    .executeTakeFirstOrThrow();
}

export const exportDataSource: ContactDataSource = {
  name: 'exports',
  eraseRecords: (context) => deleteExportFiles(context, { holderType: EXPORT_HOLDER_TYPE }),
};
