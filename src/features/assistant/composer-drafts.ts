import { getDraft, saveDraft } from '@/domains/messaging/drafts.store';

export const QUESTION_DRAFT_KEY = 'assistant';

export function appendToDraft(draftKey: string, text: string): void {
  const draft = getDraft(draftKey).trim();
  saveDraft(draftKey, draft === '' || draft === text ? text : `${draft}\n\n${text}`);
}
