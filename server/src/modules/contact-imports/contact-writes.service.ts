import { randomUUID } from 'node:crypto';
import type { Context } from '../../infrastructure/context.ts';
import { createTimeOrderedId } from '../../infrastructure/database/time-ordered-id.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { recordChangeEvents } from '../contacts/contacts.service.ts';
import { getMember } from '../members/members.service.ts';
import { createTag } from '../tags/tags.service.ts';
import { loadTagIdsByName, type PlannedRow } from './batch-planning.service.ts';
import {
  type ContactWrite,
  deletePreviousAddresses,
  insertAddedTags,
  insertImportedAddresses,
  upsertContacts,
} from './contact-writes.repository.ts';

/** Creates the missing tags and adds them to `tagIdsByName`. */
async function resolveTagIds(
  context: Context,
  tagNames: string[],
  tagIdsByName: Map<string, string>,
): Promise<string[]> {
  const tagIds: string[] = [];
  for (const name of tagNames) {
    const tagId =
      tagIdsByName.get(name.toLowerCase()) ??
      (await createTag(context, { id: randomUUID(), name, tone: 'neutral' })).id;
    tagIdsByName.set(name.toLowerCase(), tagId);
    tagIds.push(tagId);
  }
  return tagIds;
}

/** Events reach the timeline under the member's name, but start no automation. */
async function createImporterContext(context: Context, memberId: string): Promise<Context> {
  const { id, name, role } = await getMember(context, memberId);
  return { ...context, actor: { type: 'member', id, name, role }, isHistoryOnly: true };
}

/** Creates and updates the contacts of `rows`, and returns the rows with the ids of the new contacts. */
export async function writeContacts(jobContext: Context, memberId: string, rows: PlannedRow[]): Promise<PlannedRow[]> {
  const [context, tagIdsByName] = await Promise.all([
    createImporterContext(jobContext, memberId),
    loadTagIdsByName(jobContext),
  ]);
  const writtenRows = rows.map((row) =>
    row.outcome === 'created' ? { ...row, contactId: createTimeOrderedId() } : row,
  );

  const writes: ContactWrite[] = [];
  for (const { contactId: id, change } of writtenRows) {
    if (id === null || !change || change.outcome === 'unchanged') continue;
    const { contact, values, addedTagNames } = change;
    writes.push({ id, values, addedTagIds: await resolveTagIds(context, addedTagNames, tagIdsByName) });
    if (contact) recordChangeEvents(context, contact, values);
    else recordDomainEvent(context, { type: 'contact.created', entityId: id, data: { channel: null } });
  }

  const updatedIds = rows.filter(({ outcome }) => outcome === 'updated').flatMap(({ contactId }) => contactId ?? []);
  // A transaction's queries run in order, so each contact exists before its addresses and tags.
  await Promise.all([
    upsertContacts(context, writes),
    deletePreviousAddresses(context, updatedIds),
    insertImportedAddresses(context, writes),
    insertAddedTags(context, writes),
  ]);
  return writtenRows;
}
