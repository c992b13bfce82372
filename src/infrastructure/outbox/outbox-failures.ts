import type { Cleanup } from '../session-service';
import { useOutboxStore } from './outbox.store';
import type { OutboxEntry, OutboxKind } from './outbox-entry';

/** Calls `listener` when a queued entry of `kind` fails, but not for failed entries that are restored from storage. */
export function subscribeToOutboxFailures(kind: OutboxKind, listener: (entry: OutboxEntry) => void): Cleanup {
  return useOutboxStore.subscribe(({ entries }, previousOutbox) => {
    const failedEntries = entries.filter((entry) => entry.kind === kind.name && entry.state === 'failed');
    for (const entry of failedEntries) {
      if (previousOutbox.entries.some(({ id, state }) => id === entry.id && state === 'queued')) listener(entry);
    }
  });
}
