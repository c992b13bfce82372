import { t } from 'i18next';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { runContactAction } from '@/domains/contacts/contact-action.service';
import { createContactQuery } from '@/domains/contacts/contact-queries';
import { undoMerge } from '@/domains/contacts/merge-undo.service';
import {
  type ContactDetail,
  type ContactOverview,
  deleteContact,
  eraseContact,
  restoreContact,
  setContactBlocked,
  updateContactTags,
} from '@/infrastructure/api/generated';
import { runMutation, updateQuery } from '@/infrastructure/cache/optimistic-mutation';

/** Sends the difference from `initialTagIds`, so that a tag that a colleague changed meanwhile stays as it is. */
export async function saveContactTags(contactId: string, initialTagIds: string[], tagIds: string[]): Promise<void> {
  const addTagIds = tagIds.filter((tagId) => !initialTagIds.includes(tagId));
  const removeTagIds = initialTagIds.filter((tagId) => !tagIds.includes(tagId));
  await runMutation({
    request: updateContactTags({ path: { contactId }, body: { addTagIds, removeTagIds } }),
    changes: { resource: 'contact', id: contactId },
    optimisticUpdates: [updateQuery(createContactQuery(contactId), (cachedContact) => ({ ...cachedContact, tagIds }))],
  });
}

export async function unblockContact(contactId: string): Promise<void> {
  const request = setContactBlocked({ path: { contactId }, body: { isBlocked: false } });
  await runContactAction(request, t('contactRecord.block.undone'));
}

export async function confirmAndBlockContact({ id: contactId, name }: ContactDetail): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('contactRecord.block.title', { name }),
    message: t('contactRecord.block.message'),
    confirmLabel: t('contactRecord.menu.block'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const request = setContactBlocked({ path: { contactId }, body: { isBlocked: true } });
  await runContactAction(request, t('contactRecord.block.done'));
}

export async function restoreDeletedContact(contactId: string): Promise<void> {
  await runContactAction(restoreContact({ path: { contactId } }), t('contactRecord.deletion.undone'));
}

function describeRelatedRecords(overview: ContactOverview | undefined): string {
  if (!overview) return t('contactRecord.deletion.allRecords');
  return t('contactRecord.deletion.countedRecords', {
    conversations: t('contacts.conversationCount', { count: overview.conversationCount }),
    notes: t('contacts.noteCount', { count: overview.noteCount }),
  });
}

/** Resolves to whether the contact was deleted. */
export async function confirmAndDeleteContact(
  { id: contactId, name }: ContactDetail,
  overview?: ContactOverview,
): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: t('contactRecord.deletion.title', { name }),
    message: t('contactRecord.deletion.message', { records: describeRelatedRecords(overview) }),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  const request = deleteContact({ path: { contactId } });
  return runContactAction(request, t('contactRecord.deletion.done'), () => restoreDeletedContact(contactId));
}

/** Resolves to whether the contact was erased. */
export async function confirmAndEraseContact(
  { id: contactId, name }: ContactDetail,
  overview?: ContactOverview,
): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: t('contactRecord.erasure.title', { name }),
    message: t('contactRecord.erasure.message', { records: describeRelatedRecords(overview) }),
    confirmLabel: t('contactRecord.erasure.confirm'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  return runContactAction(eraseContact({ path: { contactId } }), t('contactRecord.erasure.done'));
}

export async function confirmAndUndoMerge(merge: NonNullable<ContactOverview['undoableMerge']>): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('contactRecord.undoMerge.title'),
    message: t('contactRecord.undoMerge.message', { name: merge.sourceName }),
    confirmLabel: t('contactRecord.undoMerge.confirm'),
  });
  if (isConfirmed) await undoMerge(merge.id);
}
