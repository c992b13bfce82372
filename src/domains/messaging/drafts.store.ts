import { z } from 'zod';
import { create } from 'zustand';
import type { SessionService } from '@/infrastructure/session-service';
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
