import { useEffect, useRef, useState } from 'preact/hooks';
import { v7 as createTimeOrderedId } from 'uuid';
import * as z from 'zod/mini';
import { getErrorCode } from '../api-client.ts';
import { sendVisitorMessage } from '../generated/index.ts';
import { zSendVisitorMessageBody } from '../generated/zod.gen.ts';
import type { DraftFile } from './use-draft-files.hook.ts';
import { useStoredState } from './use-stored-state.hook.ts';
import type { LiveThread } from './use-thread.hook.ts';

const entrySchema = z.extend(zSendVisitorMessageBody, { fileNames: z.array(z.string()) });
const entriesSchema = z.array(entrySchema);

type OutboxEntry = z.infer<typeof entrySchema>;

export interface Outbox {
  /** Messages that the server has not confirmed. One that is not in `sendingIds` has failed. */
  entries: OutboxEntry[];
  sendingIds: string[];
  sendMessage: (body: string, files: DraftFile[]) => void;
  retryEntry: (entry: OutboxEntry) => void;
  discardEntry: (entry: OutboxEntry) => void;
}

export function useOutbox(widgetKey: string, token: string, thread: LiveThread, onInvalidToken: () => void): Outbox {
  const { messages, addMessage } = thread;
  const [entries, setEntries] = useStoredState(`${widgetKey}:outbox`, entriesSchema, []);
  const [sendingIds, setSendingIds] = useState<string[]>([]);
  const lastRequest = useRef(Promise.resolve());

  // A socket event or a page also confirms an entry, whose own response may have been lost.
  useEffect(() => setEntries((current) => omitConfirmedEntries(current, messages)), [messages, setEntries]);

  async function postEntry(entry: OutboxEntry): Promise<void> {
    try {
      const { data: message } = await sendVisitorMessage({ auth: token, body: entry });
      addMessage(message);
    } catch (error) {
      if (getErrorCode(error) === 'unauthenticated') onInvalidToken();
    } finally {
      setSendingIds((current) => current.filter((id) => id !== entry.id));
    }
  }

  function enqueueEntry(entry: OutboxEntry): void {
    setSendingIds((current) => [...current, entry.id]);
    // Serial requests keep the messages in the order in which they were typed.
    lastRequest.current = lastRequest.current.then(() => postEntry(entry));
  }

  return {
    entries: omitConfirmedEntries(entries, messages),
    sendingIds,
    sendMessage: (body, files) => {
      const storageKeys = files.map(({ storageKey }) => storageKey);
      const entry = { id: createTimeOrderedId(), body, storageKeys, fileNames: files.map(({ file }) => file.name) };
      setEntries((current) => [...current, entry]);
      enqueueEntry(entry);
    },
    retryEntry: enqueueEntry,
    discardEntry: (entry) => setEntries((current) => current.filter(({ id }) => id !== entry.id)),
  };
}

function omitConfirmedEntries(entries: OutboxEntry[], messages: LiveThread['messages']): OutboxEntry[] {
  return entries.filter((entry) => !messages.some(({ id }) => id === entry.id));
}
