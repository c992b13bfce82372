import { type Dispatch, type StateUpdater, useLayoutEffect, useState } from 'preact/hooks';
import type { ZodMiniType } from 'zod/mini';

const STORAGE_KEY_PREFIX = 'kontor:v1:';

function readStoredValue<TValue>(key: string, schema: ZodMiniType<TValue>): TValue | undefined {
  try {
    return schema.parse(JSON.parse(localStorage.getItem(key) ?? ''));
  } catch {
    return undefined;
  }
}

/** State that survives a reload. Nothing is stored while it equals `initialValue`. */
export function useStoredState<TValue>(
  name: string,
  schema: ZodMiniType<TValue>,
  initialValue: NoInfer<TValue>,
): [TValue, Dispatch<StateUpdater<TValue>>] {
  const key = STORAGE_KEY_PREFIX + name;
  const [value, setValue] = useState<TValue>(() => readStoredValue(key, schema) ?? initialValue);
  const serializedValue = JSON.stringify(value);
  const isInitialValue = serializedValue === JSON.stringify(initialValue);

  useLayoutEffect(() => {
    try {
      if (isInitialValue) localStorage.removeItem(key);
      else localStorage.setItem(key, serializedValue);
    } catch {
      // Storage is blocked or full, so the state lasts until the page unloads.
    }
  }, [key, serializedValue, isInitialValue]);

  return [value, setValue];
}
