import { sql } from 'kysely';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Context } from '../../infrastructure/context.ts';
import type { ContactDataSource } from '../contacts/contact-data-source.ts';
import { recountImportRows } from './contact-imports.repository.ts';

/** Returns one regular expression per address, which matches it however a file spells it. */
async function selectAddressPatterns(context: Context, contactIds: string[]): Promise<string[]> {
  const addresses = await context.database
    .selectFrom('contactAddresses')
    .select(['type', 'value'])
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`contact_id = any(${contactIds})`)
    .execute();

  return addresses.map(({ type, value }) => {
    if (type === 'email') return `(^|[^\\w.+-])${value.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}($|[^\\w-])`;
    const nationalNumber = parsePhoneNumberFromString(value)?.nationalNumber ?? value.replace(/\D/g, '');
    return `${nationalNumber.split('').join('[^\\w|]*')}($|\\D)`;
  });
}

export const importDataSource: ContactDataSource = {
  name: 'imports',

  // A rejected or pending row has no contact_id, so its text is searched: for the contact's addresses, and for the
  // contact's name when the row was rejected or has no address.
  eraseRecords: async (context, { contactIds }) => {
    const addressPatterns = await selectAddressPatterns(context, contactIds);
    const rowText = sql`array_to_string(cells, '|')`;
    const { rows } = await sql<{ importId: string }>`
      delete from contact_import_rows
      where import_id = any(array(select id from contact_imports where company_id = ${context.companyId}))
        and (
          contact_id = any(${contactIds})
          or ${rowText} ~* any(${addressPatterns})
          or (outcome = 'rejected' or ${rowText} !~ '@|[0-9][0-9 ()]{7}') and exists (
            select from contacts where id = any(${contactIds})
              and regexp_split_to_array(normalize_search_text(${rowText}), '[ ,|]+') @> regexp_split_to_array(sort_name collate "default", '[ ,|]+')
          )
        )
      returning import_id
    `.execute(context.database);
    for (const importId of new Set(rows.map((row) => row.importId))) await recountImportRows(context, importId);
  },
};
