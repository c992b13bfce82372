import { isTransientError, parseRequestError } from '../api/request-error';
import { subscribeToResume, useNetworkStore } from '../network/network.store';
import { type Cleanup, combineCleanups } from '../session-service';
import { removeOutboxEntry, saveOutboxEntry, useOutboxStore } from './outbox.store';
import type { OutboxEntry } from './outbox-entry';

const MAX_FAILURE_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 1000;

/** Sends queued entries whenever there is a connection, until the returned function is called. */
export function startOutboxSender(sendEntry: (entry: OutboxEntry) => Promise<void>): Cleanup {
  const busyQueueKeys = new Set<string>();
  let isStopped = false;

  async function handleFailure(entryId: string, thrownError: unknown): Promise<void> {
    const entry = useOutboxStore.getState().entries.find(({ id }) => id === entryId);
    const error = parseRequestError(thrownError);
    const hasLostConnection = error.code === 'network_error' && !useNetworkStore.getState().isOnline;
    if (isStopped || !entry || hasLostConnection) return;

    const failureCount = entry.failureCount + 1;
    if (!isTransientError(error) || failureCount >= MAX_FAILURE_COUNT) {
      return saveOutboxEntry({ ...entry, failureCount, error, state: 'failed' });
    }
    await saveOutboxEntry({ ...entry, failureCount });
    await new Promise((resolve) => setTimeout(resolve, FIRST_RETRY_DELAY_MS * 3 ** entry.failureCount));
  }

  async function processEntry(entry: OutboxEntry, queueKey: string): Promise<void> {
    busyQueueKeys.add(queueKey);
    try {
      await sendEntry(entry);
      if (!isStopped) await removeOutboxEntry(entry.id);
    } catch (error) {
      await handleFailure(entry.id, error);
    } finally {
      busyQueueKeys.delete(queueKey);
    }
    processQueues();
  }

  function processQueues(): void {
    if (isStopped || !useNetworkStore.getState().isOnline) return;
    for (const entry of useOutboxStore.getState().entries) {
      const queueKey = `${entry.kind}:${entry.threadId}`;
      if (entry.state === 'queued' && !busyQueueKeys.has(queueKey)) void processEntry(entry, queueKey);
    }
  }

  processQueues();
  return combineCleanups(useOutboxStore.subscribe(processQueues), subscribeToResume(processQueues), () => {
    isStopped = true;
  });
}
