import type { Context } from '../../infrastructure/context.ts';
import { getDecimalSeparator } from '../../infrastructure/csv.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { selectContactFields } from '../contact-fields/contact-fields.repository.ts';
import { selectAllTags, selectEligibleOwners } from '../contact-imports/contact-lookup.repository.ts';
import { storeExportFile } from '../files/export-files.service.ts';
import type { Attachment } from '../files/files.schemas.ts';
import { getLocalDate } from '../shifts/company-days.ts';
import { formatContactLines, formatHeaderLine } from './contact-csv.ts';
import { EXPORT_HOLDER_TYPE, selectContactsAfter, selectMaxAddressCounts } from './contact-exports.repository.ts';

const BATCH_SIZE = 1000;

async function* generateCsv(context: Context, country: string): AsyncGenerator<Buffer> {
  const layout = {
    ...(await selectMaxAddressCounts(context)),
    decimalSeparator: getDecimalSeparator(country),
    fields: await selectContactFields(context),
    tags: await selectAllTags(context),
    owners: await selectEligibleOwners(context),
  };
  yield Buffer.from(formatHeaderLine(layout));

  let contacts = await selectContactsAfter(context, undefined, BATCH_SIZE);
  while (contacts.length > 0) {
    yield Buffer.from(formatContactLines(contacts, layout));
    contacts = await selectContactsAfter(context, contacts.at(-1), BATCH_SIZE);
  }
}

export async function exportContacts(context: Context): Promise<Attachment> {
  const { country, timeZone } = await selectCurrentCompany(context);
  const name = `contacts-${getLocalDate(timeZone, context.clock.now())}.csv`;
  return storeExportFile(context, { holderType: EXPORT_HOLDER_TYPE, name }, generateCsv(context, country));
}
