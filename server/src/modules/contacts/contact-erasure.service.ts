import type { Context } from '../../infrastructure/context.ts';
import { acquireImportLock } from '../contact-imports/contact-imports.repository.ts';
import { contactDataSources } from './contact-data-sources.ts';
import { getPurgeTime, schedulePurge } from './contact-deletion.service.ts';
import {
  lockContactsExclusively,
  selectContactWithMergedSources,
  selectConversationIds,
} from './contact-lifecycle.repository.ts';
import { emitContactRecordsChanged } from './contacts.events.ts';
import { deleteContactRow, findContactDetail } from './contacts.repository.ts';
import { getContactIncludingDeleted } from './contacts.service.ts';

/** Deletes the contact and every copy of its data. Foreign keys cascade to the rows, and triggers to the files. */
export async function eraseContact(context: Context, contactId: string): Promise<void> {
  await acquireImportLock(context);
  await lockContactsExclusively(context, [contactId]);
  const { id } = await getContactIncludingDeleted(context, contactId);
  const scope = {
    contactIds: (await selectContactWithMergedSources(context, id)).map((contact) => contact.id),
    conversationIds: await selectConversationIds(context, id),
  };

  for (const source of contactDataSources) await source.eraseRecords?.(context, scope);
  await deleteContactRow(context, id);
  emitContactRecordsChanged(context);
}

export async function purgeDeletedContact(context: Context, contactId: string): Promise<void> {
  await acquireImportLock(context);
  await lockContactsExclusively(context, [contactId]);
  const deletedAt = (await findContactDetail(context, contactId))?.deletedAt;
  if (!deletedAt) return;

  if (getPurgeTime(deletedAt) > context.clock.now()) schedulePurge(context, contactId, deletedAt);
  else await eraseContact(context, contactId);
}
