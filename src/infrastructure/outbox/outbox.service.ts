import { getRandomValues } from 'expo-crypto';
import { v7 as createTimeOrderedId } from 'uuid';
import { combineCleanups, type SessionService } from '../session-service';
import type { LocalFile } from './local-file';
import { readStoredEntries, saveOutboxEntry, useOutboxStore } from './outbox.store';
import type { OutboxEntry, OutboxKind } from './outbox-entry';
import { startOutboxSender } from './outbox-sender';

/** Resolves once the entry is in storage; only then may the caller clear the user's input. */
export function enqueueOutboxEntry<TPayload>(
  kind: OutboxKind<TPayload>,
  threadId: string,
  payload: NoInfer<TPayload>,
  files: LocalFile[] = [],
): Promise<void> {
  const lastPosition = useOutboxStore.getState().entries.at(-1)?.position ?? 0;
  return saveOutboxEntry({
    // The server indexes time-ordered ids faster. Hermes has no global `crypto` for the random part.
    id: createTimeOrderedId({ random: getRandomValues(new Uint8Array(16)) }),
    kind: kind.name,
    threadId,
    payload,
    files,
    position: lastPosition + 1,
    createdAt: new Date().toISOString(),
    failureCount: 0,
    state: 'queued',
  });
}

export function retryOutboxEntry(entry: OutboxEntry): Promise<void> {
  return saveOutboxEntry({ ...entry, state: 'queued', failureCount: 0, error: undefined });
}

export function createOutboxService(kinds: OutboxKind[]): SessionService {
  function findKind(entry: OutboxEntry): OutboxKind | undefined {
    return kinds.find(({ name }) => name === entry.kind);
  }

  return async (memberId) => {
    const storedEntries = await readStoredEntries(memberId);
    const entries = storedEntries.filter((entry) => findKind(entry)?.payloadSchema.safeParse(entry.payload).success);
    useOutboxStore.setState({ memberId, entries });

    return combineCleanups(
      startOutboxSender(async (entry) => findKind(entry)?.sendEntry(entry)),
      () => useOutboxStore.setState({ memberId: null, entries: [] }),
    );
  };
}
