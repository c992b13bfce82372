import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getMemberKeyPrefix, readStoredValues, removeStoredValue, writeStoredValue } from '../storage/device-storage';
import { type OutboxEntry, outboxEntrySchema, type OutboxKind } from './outbox-entry';

interface OutboxState {
  memberId: string | null;
  /** In the order of sending. */
  entries: OutboxEntry[];
}

export const useOutboxStore = create<OutboxState>(() => ({ memberId: null, entries: [] }));

function getKeyPrefix(memberId: string | null): string {
  if (!memberId) throw new Error('The outbox was used without a session.');
  return getMemberKeyPrefix(memberId, 'outbox');
}

function sortByPosition(entries: OutboxEntry[]): OutboxEntry[] {
  return entries.sort((first, second) => first.position - second.position);
}

export async function readStoredEntries(memberId: string): Promise<OutboxEntry[]> {
  return sortByPosition([...(await readStoredValues(getKeyPrefix(memberId), outboxEntrySchema)).values()]);
}

/** Adds or replaces the entry. It is in storage before anything shows or sends it. */
export async function saveOutboxEntry(entry: OutboxEntry): Promise<void> {
  const { memberId } = useOutboxStore.getState();
  await writeStoredValue(getKeyPrefix(memberId) + entry.id, entry);
  useOutboxStore.setState((outbox) => {
    if (outbox.memberId !== memberId) return outbox;
    return { entries: sortByPosition([...outbox.entries.filter(({ id }) => id !== entry.id), entry]) };
  });
}

export async function removeOutboxEntry(entryId: string): Promise<void> {
  const { memberId, entries } = useOutboxStore.getState();
  useOutboxStore.setState({ entries: entries.filter(({ id }) => id !== entryId) });
  await removeStoredValue(getKeyPrefix(memberId) + entryId);
}

/** Returns the entries of one kind, oldest first: those of `threadId`, or of every thread. */
export function useOutboxEntries<TPayload>(kind: OutboxKind<TPayload>, threadId?: string): OutboxEntry<TPayload>[] {
  const entries = useOutboxStore(
    useShallow((outbox) =>
      outbox.entries.filter((entry) => entry.kind === kind.name && (!threadId || entry.threadId === threadId)),
    ),
  );
  // Payloads are typed when enqueued, and validated when read from storage.
  return entries as OutboxEntry<TPayload>[];
}
