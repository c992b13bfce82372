import { useEffect, useRef } from 'react';

/** Holds one request at a time, and cancels it when the component unmounts. */
export function useCancellation(): { createSignal: () => AbortSignal; cancelRequest: () => void } {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelRequest(): void {
    controllerRef.current?.abort();
  }

  function createSignal(): AbortSignal {
    cancelRequest();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  return { createSignal, cancelRequest };
}
