import { addDraftFiles, removeDraftFiles } from '@/domains/attachments/draft-files.store';
import { getDraft, saveDraft } from '@/domains/messaging/drafts.store';
import type { LocalFile } from '@/infrastructure/outbox/local-file';
import type { EmailValues } from './email-form';

const FIELD_NAMES = ['subject', 'cc', 'body'] as const;

/** The key of the draft's files, and the prefix of its fields' keys. */
export function getFirstMessageDraftKey(contactId: string): string {
  return `new-conversation:${contactId}`;
}

export function getDraftValues(draftKey: string): EmailValues {
  return {
    subject: getDraft(`${draftKey}:subject`),
    cc: getDraft(`${draftKey}:cc`),
    body: getDraft(`${draftKey}:body`),
  };
}

export function saveDraftValues(draftKey: string, values: Partial<EmailValues>): void {
  for (const fieldName of FIELD_NAMES) saveDraft(`${draftKey}:${fieldName}`, values[fieldName] ?? '');
}

export function removeFirstMessageDraft(draftKey: string, files: LocalFile[]): void {
  saveDraftValues(draftKey, {});
  removeDraftFiles(draftKey, files);
}

/** Does nothing when `targetKey` already has text, so that neither draft is lost. */
export function moveFirstMessageDraft(sourceKey: string, targetKey: string, files: LocalFile[]): void {
  if (sourceKey === targetKey || Object.values(getDraftValues(targetKey)).some(Boolean)) return;
  saveDraftValues(targetKey, getDraftValues(sourceKey));
  addDraftFiles(targetKey, files);
  removeFirstMessageDraft(sourceKey, files);
}
