import { removeDraftFiles, useDraftFilesStore } from '@/domains/attachments/draft-files.store';
import { listDraftKeys, saveDraft } from '@/domains/messaging/drafts.store';
import { findExistingRecords } from '@/infrastructure/api/generated';
import { removeOutboxEntry, useOutboxStore } from '@/infrastructure/outbox/outbox.store';

// The API's limit.
const MAX_LOOKUP_COUNT = 100;
// The group is the id of the contact, conversation, note or ticket that the draft is about.
const CUSTOMER_DRAFT_KEY_PATTERN =
  /^(?:reply|quote:reply|email-headers|note|note-edit|new-conversation|ticket):([\da-f-]{36})/;

interface CustomerDraft {
  recordId: string;
  removeDraft: () => Promise<void> | void;
}

/** Includes unsent outbox entries, whose kind and thread id have the form of a draft key. */
function listCustomerDrafts(): CustomerDraft[] {
  const drafts = [
    ...listDraftKeys().map((key) => ({ key, removeDraft: () => saveDraft(key, '') })),
    ...Object.entries(useDraftFilesStore.getState()).map(([key, files]) => ({
      key,
      removeDraft: () => removeDraftFiles(key, files),
    })),
    ...useOutboxStore.getState().entries.map(({ id, kind, threadId }) => ({
      key: `${kind}:${threadId}`,
      removeDraft: () => removeOutboxEntry(id),
    })),
  ];
  return drafts.flatMap(({ key, removeDraft }) => {
    const recordId = CUSTOMER_DRAFT_KEY_PATTERN.exec(key)?.[1];
    return recordId ? [{ recordId, removeDraft }] : [];
  });
}

/** Removes the drafts whose record no longer exists. Those of a deleted contact stay while it can be restored. */
export async function removeOrphanedDrafts(signal: AbortSignal): Promise<void> {
  const uncheckedDrafts = listCustomerDrafts();
  while (uncheckedDrafts.length > 0) {
    const drafts = uncheckedDrafts.splice(0, MAX_LOOKUP_COUNT);
    const ids = drafts.map(({ recordId }) => recordId);
    const { existingIds } = (await findExistingRecords({ body: { ids }, signal })).data;
    for (const { recordId, removeDraft } of drafts) {
      if (!existingIds.includes(recordId)) await removeDraft();
    }
  }
}
