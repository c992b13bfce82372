import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { acquireImportLock } from '../contact-imports/contact-imports.repository.ts';
import { insertAddresses } from '../contacts/contact-addresses.repository.ts';
import { closeContactConversations } from '../contacts/contact-blocking.service.ts';
import { contactDataSources } from '../contacts/contact-data-sources.ts';
import { lockContactsExclusively } from '../contacts/contact-lifecycle.repository.ts';
import { deleteContactTags } from '../contacts/contact-tags.repository.ts';
import { emitContactRecordsChanged } from '../contacts/contacts.events.ts';
import { updateContactRow } from '../contacts/contacts.repository.ts';
import { getContact, saveContactValues } from '../contacts/contacts.service.ts';
import { selectContactIdentities } from '../contacts/identities.repository.ts';
import {
  type ContactMerge,
  deleteMerge,
  findMerge,
  isMergeUndoable,
  moveIdentitiesWithConversations,
} from './contact-merges.repository.ts';
import { saveMergeValues } from './contact-merges.service.ts';
import { getMergeValues, revertValues } from './merge-values.ts';

/** A phone or email that was given to a third contact since the merge stays there. */
async function restoreSource(context: Context, { sourceId, snapshot: { source } }: ContactMerge): Promise<void> {
  const conflictingValues = await insertAddresses(context, sourceId, source);
  await updateContactRow(context, sourceId, { mergedIntoId: null, deletedAt: null });
  await saveContactValues(context, sourceId, {
    ...source,
    phones: source.phones.filter(({ value }) => !conflictingValues.includes(value)),
    emails: source.emails.filter(({ value }) => !conflictingValues.includes(value)),
  });
}

/** Includes the identities that the source's phones and emails have created on the target since the merge. */
async function listSourceIdentityIds(
  context: Context,
  { targetId, snapshot, createdAt }: ContactMerge,
): Promise<string[]> {
  const { phones, emails } = snapshot.source;
  // WhatsApp writes a phone without its plus sign.
  const externalIds = [...emails, ...phones].flatMap(({ value }) => [value, value.replace(/^\+/, '')]);
  const identities = await selectContactIdentities(context, targetId);
  const laterIdentities = identities.filter(
    (identity) => identity.createdAt >= createdAt && externalIds.includes(identity.externalId),
  );
  return [...snapshot.identityIds, ...laterIdentities.map(({ id }) => id)];
}

async function moveRecordsToSource(context: Context, merge: ContactMerge): Promise<void> {
  const { targetId, sourceId, snapshot } = merge;
  await moveIdentitiesWithConversations(context, await listSourceIdentityIds(context, merge), sourceId);
  for (const { name, moveRecords } of contactDataSources) {
    const recordIds = snapshot.recordIds[name] ?? [];
    await moveRecords?.(context, { fromContactId: targetId, toContactId: sourceId, recordIds });
  }
  await deleteContactTags(context, targetId, snapshot.addedTagIds);
}

export async function undoContactMerge(context: Context, mergeId: string): Promise<void> {
  const merge = requireRecord(await findMerge(context, mergeId), 'Merge');
  const { targetId, sourceId } = merge;
  await acquireImportLock(context);
  await lockContactsExclusively(context, [targetId, sourceId]);
  const target = await getContact(context, targetId);
  if (!(await isMergeUndoable(context, merge))) {
    throw new ApiError('merge_not_undoable', "Only a contact's latest merge can be undone, for 30 days.");
  }

  const targetValues = revertValues(getMergeValues(target), merge.snapshot);
  await saveMergeValues(context, target, targetValues);
  await restoreSource(context, merge);
  await moveRecordsToSource(context, merge);
  if (targetValues.isBlocked) await closeContactConversations(context, targetId);
  if (merge.snapshot.source.isBlocked) await closeContactConversations(context, sourceId);
  await deleteMerge(context, merge.id);
  recordDomainEvent(context, { type: 'contact.merge_undone', entityId: targetId, data: { sourceId } });
  emitContactRecordsChanged(context);
}
