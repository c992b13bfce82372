import type { Context } from '../../infrastructure/context.ts';
import { selectContactFields } from '../contact-fields/contact-fields.repository.ts';
import { selectTags } from '../tags/tags.repository.ts';
import { contactDataSources } from './contact-data-sources.ts';
import { getContactIncludingDeleted } from './contacts.service.ts';
import { selectContactIdentities } from './identities.repository.ts';

/** Everything that the company holds about one contact, with names in place of tag and field ids. */
export async function exportContactData(context: Context, contactId: string): Promise<Record<string, unknown>> {
  const { tagIds, customFields, ...contact } = await getContactIncludingDeleted(context, contactId);
  const fields = await selectContactFields(context);
  const data: Record<string, unknown> = {
    exportedAt: context.clock.now(),
    contact,
    tags: (await selectTags(context, tagIds)).map(({ name }) => name),
    customFields: Object.fromEntries(fields.map(({ id, name }) => [name, customFields[id] ?? null])),
    identities: await selectContactIdentities(context, contactId),
  };
  for (const { name, exportRecords } of contactDataSources) {
    if (exportRecords) data[name] = await exportRecords(context, contactId);
  }
  return data;
}
