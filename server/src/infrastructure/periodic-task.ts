import { setTimeout as sleep } from 'node:timers/promises';
import type { Runtime } from './runtime.ts';

interface PeriodicTask {
  description: string;
  intervalMs: number;
  run: () => Promise<void>;
}

/** Resolves after `timeoutMs`, or as soon as `signal` aborts. */
export async function waitForTimeout(timeoutMs: number, signal: AbortSignal): Promise<void> {
  await sleep(timeoutMs, undefined, { signal }).catch(() => undefined);
}

/** Runs the task now and after each interval, until `signal` aborts. A failure is logged. */
export async function runPeriodicTask({ logger }: Runtime, signal: AbortSignal, task: PeriodicTask): Promise<void> {
  while (!signal.aborted) {
    await task.run().catch((error: unknown) => logger.warn({ err: error }, `${task.description} failed`));
    await waitForTimeout(task.intervalMs, signal);
  }
}
