import { z } from 'zod';
import { getMemberKeyPrefix, readStoredValues, removeStoredValue, writeStoredValue } from '../storage/device-storage';

// Android limits AsyncStorage to 6 MB in total, and the outbox must always have room.
const MAX_ENTRY_COUNT = 50;
const MAX_ENTRY_LENGTH = 50_000;

const persistedEntrySchema = z.object({ savedAtMs: z.number(), data: z.unknown() });

let keyPrefix = '';
/** In the order of saving, oldest first. */
let persistedEntries = new Map<string, z.infer<typeof persistedEntrySchema>>();

export function getCacheKeyPrefix(memberId: string): string {
  return getMemberKeyPrefix(memberId, 'cache');
}

export async function loadPersistedCache(memberId: string): Promise<void> {
  keyPrefix = getCacheKeyPrefix(memberId);
  persistedEntries.clear();
  const entries = [...(await readStoredValues(keyPrefix, persistedEntrySchema))];
  persistedEntries = new Map(entries.sort(([, first], [, second]) => first.savedAtMs - second.savedAtMs));
}

export function readPersistedData<TData>(key: string, schema: z.ZodType<TData>): TData | undefined {
  return schema.safeParse(persistedEntries.get(key)?.data).data;
}

export function listPersistedKeys(prefix: string): string[] {
  return [...persistedEntries.keys()].filter((key) => key.startsWith(prefix));
}

export function removePersistedData(key: string): void {
  if (persistedEntries.delete(key)) void removeStoredValue(keyPrefix + key);
}

export function persistData(key: string, data: unknown): void {
  if (JSON.stringify(data).length > MAX_ENTRY_LENGTH) return removePersistedData(key);

  const entry = { savedAtMs: Date.now(), data };
  persistedEntries.delete(key);
  persistedEntries.set(key, entry);
  void writeStoredValue(keyPrefix + key, entry);
  for (const oldKey of [...persistedEntries.keys()].slice(0, -MAX_ENTRY_COUNT)) removePersistedData(oldKey);
}
