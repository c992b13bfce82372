import { z } from 'zod';
import { create } from 'zustand';
import type { Cleanup, SessionService } from '@/infrastructure/session-service';
import {
  getMemberKeyPrefix,
  readStoredValues,
  removeStoredValue,
  writeStoredValue,
} from '@/infrastructure/storage/device-storage';

const useDraftsStore = create<Record<string, string | undefined>>(() => ({}));

let keyPrefix: string | null = null;

export function useDraft(draftKey: string): string {
  return useDraftsStore((drafts) => drafts[draftKey] ?? '');
}

export function getDraft(draftKey: string): string {
  return useDraftsStore.getState()[draftKey] ?? '';
}

export function listDraftKeys(): string[] {
  return Object.keys(useDraftsStore.getState());
}

/** Reports changes of the text without rendering anything. */
export function subscribeToDraft(draftKey: string, listener: (text: string) => void): Cleanup {
  return useDraftsStore.subscribe((drafts, previousDrafts) => {
    if (drafts[draftKey] !== previousDrafts[draftKey]) listener(drafts[draftKey] ?? '');
  });
}

export function saveDraft(draftKey: string, text: string): void {
  if (!keyPrefix) return;
  useDraftsStore.setState({ [draftKey]: text });
  void (text === '' ? removeStoredValue(keyPrefix + draftKey) : writeStoredValue(keyPrefix + draftKey, text));
}

export const draftsService: SessionService = async (memberId) => {
  keyPrefix = getMemberKeyPrefix(memberId, 'draft');
  useDraftsStore.setState(Object.fromEntries(await readStoredValues(keyPrefix, z.string())), true);
  return () => {
    keyPrefix = null;
    useDraftsStore.setState({}, true);
  };
};
