import { removeOutboxEntry } from '@/infrastructure/outbox/outbox.store';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import { addDraftFiles } from '../attachments/draft-files.store';
import { cancelUpload } from '../attachments/uploads.service';
import { getDraft, saveDraft } from './drafts.store';
import { saveQuotedSequence } from './quote-draft';

export type MessageEntry = OutboxEntry<{ body: string; quotedSequence?: number }>;

/** Takes unsent entries out of the outbox and puts their text, files and quote back in the composer, before its draft. */
export async function moveEntriesToDraft(draftKey: string, entries: MessageEntry[]): Promise<void> {
  const files = entries.flatMap((entry) => entry.files);
  const texts = [...entries.map(({ payload }) => payload.body), getDraft(draftKey)];
  const quotingEntry = entries.find(({ payload }) => payload.quotedSequence !== undefined);
  if (quotingEntry) saveQuotedSequence(draftKey, quotingEntry.payload.quotedSequence);
  files.forEach(cancelUpload);
  addDraftFiles(draftKey, files);
  saveDraft(draftKey, texts.filter(Boolean).join('\n\n'));
  await Promise.all(entries.map(({ id }) => removeOutboxEntry(id)));
}
