import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves after `timeoutMs`, or as soon as `signal` aborts. */
export async function waitForTimeout(timeoutMs: number, signal: AbortSignal): Promise<void> {
  await sleep(timeoutMs, undefined, { signal }).catch(() => undefined);
}
