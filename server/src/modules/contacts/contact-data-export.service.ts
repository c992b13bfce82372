import { Readable } from 'node:stream';
import { makeZip } from 'client-zip';
import { addMinutes } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { selectContactFields } from '../contact-fields/contact-fields.repository.ts';
import { openFileStream } from '../files/downloads.service.ts';
import { createSignedUrl } from '../files/file-token.ts';
import { selectTags } from '../tags/tags.repository.ts';
import { contactDataSources } from './contact-data-sources.ts';
import { getContactIncludingDeleted } from './contacts.service.ts';
import { selectContactIdentities } from './identities.repository.ts';

const URL_LIFETIME_MINUTES = 5;

type ContactData = Record<string, unknown>;

/** Everything that the company holds about one contact, with names in place of tag and field ids. */
export async function getContactData(context: Context, contactId: string): Promise<ContactData> {
  const { tagIds, customFields, ...contact } = await getContactIncludingDeleted(context, contactId);
  const fields = await selectContactFields(context);
  const data: ContactData = {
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

async function* generateArchiveEntries(
  context: Context,
  contactId: string,
  data: ContactData,
): AsyncGenerator<{ name: string; input: Readable }> {
  yield { name: 'contact.json', input: Readable.from(Buffer.from(JSON.stringify(data, null, 2))) };
  for (const { listAttachments } of contactDataSources) {
    for (const { storageKey, name } of (await listAttachments?.(context, contactId)) ?? []) {
      yield { name: `files/${storageKey}/${name}`, input: await openFileStream(context, storageKey) };
    }
  }
}

/** Returns a ZIP archive. It is streamed, so it has no size limit and leaves no copy to erase. */
export async function openContactArchive(context: Context, contactId: string): Promise<Readable> {
  const data = await getContactData(context, contactId);
  return Readable.from(makeZip(generateArchiveEntries(context, contactId, data)), { objectMode: false });
}

export async function createContactArchiveUrl(context: Context, contactId: string): Promise<{ url: string }> {
  const { id } = await getContactIncludingDeleted(context, contactId);
  const expiresAt = addMinutes(context.clock.now(), URL_LIFETIME_MINUTES);
  return { url: await createSignedUrl(context, 'contact-archive', id, expiresAt) };
}
