import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

// The number is the format version of every stored value. A release that changes a format migrates these keys.
const KEY_PREFIX = 'kontor:1:';

function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

async function listStorageKeys(keyPrefix: string): Promise<string[]> {
  const storageKeys = await AsyncStorage.getAllKeys();
  return storageKeys.filter((storageKey) => storageKey.startsWith(KEY_PREFIX + keyPrefix));
}

/** Returns undefined when the value is missing or does not match `schema`. */
export async function readStoredValue<TValue>(key: string, schema: z.ZodType<TValue>): Promise<TValue | undefined> {
  return schema.safeParse(parseJson(await AsyncStorage.getItem(KEY_PREFIX + key))).data;
}

/** Returns the valid values under `keyPrefix`, by the remainder of their keys. */
export async function readStoredValues<TValue>(
  keyPrefix: string,
  schema: z.ZodType<TValue>,
): Promise<Map<string, TValue>> {
  const valuesByKey = new Map<string, TValue>();
  for (const [storageKey, text] of await AsyncStorage.multiGet(await listStorageKeys(keyPrefix))) {
    const result = schema.safeParse(parseJson(text));
    if (result.success) valuesByKey.set(storageKey.slice(KEY_PREFIX.length + keyPrefix.length), result.data);
  }
  return valuesByKey;
}

export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
}

export function removeStoredValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + key);
}

export async function removeStoredValues(keyPrefix: string): Promise<void> {
  const storageKeys = await listStorageKeys(keyPrefix);
  if (storageKeys.length > 0) await AsyncStorage.multiRemove(storageKeys);
}

/** Everything stored under this prefix is erased when the member signs out. */
export function getMemberKeyPrefix(memberId: string, namespace?: string): string {
  return namespace ? `member:${memberId}:${namespace}:` : `member:${memberId}:`;
}
