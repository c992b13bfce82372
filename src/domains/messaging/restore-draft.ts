import { removeOutboxEntry } from '@/infrastructure/outbox/outbox.store';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import { addDraftFiles } from '../attachments/draft-files.store';
import { cancelUpload } from '../attachments/uploads.service';
import { getDraft, saveDraft } from './drafts.store';

/** Takes unsent entries out of the outbox and puts their text and files back in the composer, before its draft. */
export async function moveEntriesToDraft(draftKey: string, entries: OutboxEntry<{ body: string }>[]): Promise<void> {
  const files = entries.flatMap((entry) => entry.files);
  const texts = [...entries.map(({ payload }) => payload.body), getDraft(draftKey)];
  files.forEach(cancelUpload);
  addDraftFiles(draftKey, files);
  saveDraft(draftKey, texts.filter(Boolean).join('\n\n'));
  await Promise.all(entries.map(({ id }) => removeOutboxEntry(id)));
}
