import type { Cleanup } from '@/infrastructure/session-service';
import { getDraft, saveDraft, subscribeToDraft, useDraft } from './drafts.store';

function getQuoteKey(draftKey: string): string {
  return `quote:${draftKey}`;
}

function parseSequence(storedValue: string): number | undefined {
  return Number(storedValue) || undefined;
}

/** The sequence of the message that a draft quotes. It survives a restart together with the draft's text. */
export function useQuotedSequence(draftKey: string): number | undefined {
  return parseSequence(useDraft(getQuoteKey(draftKey)));
}

export function getQuotedSequence(draftKey: string): number | undefined {
  return parseSequence(getDraft(getQuoteKey(draftKey)));
}

/** Calls `listener` when the draft begins to quote a message. */
export function subscribeToQuote(draftKey: string, listener: () => void): Cleanup {
  return subscribeToDraft(getQuoteKey(draftKey), (storedValue) => {
    if (storedValue !== '') listener();
  });
}

export function saveQuotedSequence(draftKey: string, sequence: number | undefined): void {
  saveDraft(getQuoteKey(draftKey), sequence?.toString() ?? '');
}
