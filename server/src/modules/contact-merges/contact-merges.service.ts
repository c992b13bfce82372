import type { Context } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { acquireImportLock } from '../contact-imports/contact-imports.repository.ts';
import { deleteAddresses } from '../contacts/contact-addresses.repository.ts';
import { closeContactConversations } from '../contacts/contact-blocking.service.ts';
import { contactDataSources } from '../contacts/contact-data-sources.ts';
import { lockContactsExclusively } from '../contacts/contact-lifecycle.repository.ts';
import { insertContactTags } from '../contacts/contact-tags.repository.ts';
import { emitContactRecordsChanged } from '../contacts/contacts.events.ts';
import { updateContactRow } from '../contacts/contacts.repository.ts';
import type { ContactDetail } from '../contacts/contacts.schemas.ts';
import { assertCurrentVersion, getContact, saveContactValues } from '../contacts/contacts.service.ts';
import { selectContactIdentities } from '../contacts/identities.repository.ts';
import { findMerge, insertMerge, moveIdentitiesWithConversations } from './contact-merges.repository.ts';
import type { NewContactMerge } from './contact-merges.schemas.ts';
import { combineValues, getMergeValues, type MergeSnapshot, type MergeValues } from './merge-values.ts';

export async function saveMergeValues(context: Context, target: ContactDetail, values: MergeValues): Promise<void> {
  await saveContactValues(context, target.id, values);
  if (values.isBlocked === (target.blockedAt !== null)) return;
  await updateContactRow(context, target.id, { blockedAt: values.isBlocked ? context.clock.now() : null });
}

async function moveRecordsToTarget(
  context: Context,
  source: ContactDetail,
  targetId: string,
): Promise<Pick<MergeSnapshot, 'identityIds' | 'recordIds' | 'addedTagIds'>> {
  const identityIds = (await selectContactIdentities(context, source.id)).map(({ id }) => id);
  await moveIdentitiesWithConversations(context, identityIds, targetId);

  const recordIds: MergeSnapshot['recordIds'] = {};
  for (const { name, moveRecords } of contactDataSources) {
    recordIds[name] = await moveRecords?.(context, {
      fromContactId: source.id,
      toContactId: targetId,
      recordIds: null,
    });
  }
  return { identityIds, recordIds, addedTagIds: await insertContactTags(context, targetId, source.tagIds) };
}

/** The source's row stays, hidden, so that its id still leads to the target and the merge can be undone. */
export async function mergeContacts(context: Context, newMerge: NewContactMerge): Promise<void> {
  const { id, targetId, sourceId } = newMerge;
  await acquireImportLock(context);
  // A message that arrives now waits for this lock, and then finds its identity on the target.
  await lockContactsExclusively(context, [targetId, sourceId]);
  const existingMerge = await findMerge(context, id);
  if (existingMerge?.targetId === targetId && existingMerge.sourceId === sourceId) return;

  const target = await getContact(context, targetId);
  const source = await getContact(context, sourceId);
  assertCurrentVersion(target, newMerge.targetVersion);
  assertCurrentVersion(source, newMerge.sourceVersion);

  const previousValues = { targetBefore: getMergeValues(target), source: getMergeValues(source) };
  const targetAfter = combineValues(previousValues.targetBefore, previousValues.source, newMerge.sourceFields);
  await deleteAddresses(context, sourceId);
  await updateContactRow(context, sourceId, { mergedIntoId: targetId, deletedAt: context.clock.now() });
  await saveMergeValues(context, target, targetAfter);
  const movedIds = await moveRecordsToTarget(context, source, targetId);
  if (targetAfter.isBlocked) await closeContactConversations(context, targetId);

  await insertMerge(context, { id, targetId, sourceId, snapshot: { ...previousValues, targetAfter, ...movedIds } });
  recordDomainEvent(context, { type: 'contact.merged', entityId: targetId, data: { sourceId } });
  emitContactRecordsChanged(context);
}
