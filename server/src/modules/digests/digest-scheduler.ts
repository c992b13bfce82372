import { setTimeout as sleep } from 'node:timers/promises';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { enqueueDueDigests } from './digests.service.ts';

const POLL_INTERVAL_MS = 60_000;

/** Polls, because a timer job for each notification would add a write to every inbound message. */
export async function runDigestScheduler(runtime: Runtime, signal: AbortSignal): Promise<void> {
  while (await sleep(POLL_INTERVAL_MS, true, { signal }).catch(() => false)) {
    try {
      await enqueueDueDigests(runtime);
    } catch (error) {
      runtime.logger.error({ err: error }, 'Selecting due digests failed');
    }
  }
}
