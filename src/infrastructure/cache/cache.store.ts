import isDeepEqual from 'fast-deep-equal';
import { create } from 'zustand';
import type { RequestError } from '../api/request-error';

interface CacheEntry {
  data?: unknown;
  /** The failure of the latest request. `data` is then from an earlier one. */
  error?: RequestError;
}

export const useCacheStore = create<Record<string, CacheEntry | undefined>>(() => ({}));

export function getCachedData(key: string): unknown {
  return useCacheStore.getState()[key]?.data;
}

/** Returns false, and renders nothing, when `changes` equal what is cached. */
export function updateCacheEntry(key: string, changes: CacheEntry): boolean {
  const entry = useCacheStore.getState()[key];
  const updatedEntry = { ...entry, ...changes };
  if (isDeepEqual(entry, updatedEntry)) return false;
  useCacheStore.setState({ [key]: updatedEntry });
  return true;
}

export function removeCacheEntry(key: string): void {
  const remainingEntries = Object.entries(useCacheStore.getState()).filter(([entryKey]) => entryKey !== key);
  useCacheStore.setState(Object.fromEntries(remainingEntries), true);
}
