import { useEffect, useState } from 'react';

const DEFAULT_DELAY_MS = 250;

/** Returns `value` once it has stayed the same for `delayMs`. */
export function useDebouncedValue<TValue>(value: TValue, delayMs = DEFAULT_DELAY_MS): TValue {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return debouncedValue;
}
