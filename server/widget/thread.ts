import type { ListVisitorMessagesResponse, VisitorMessage } from './generated/index.ts';

export interface Thread {
  /** Oldest first. */
  messages: VisitorMessage[];
  olderPageCursor: string | null;
  isLoaded: boolean;
}

export const EMPTY_THREAD: Thread = { messages: [], olderPageCursor: null, isLoaded: false };

/** Serves pages, send responses and socket events. Of two copies of a message, the higher version wins. */
export function mergeMessages(thread: Thread, incomingMessages: VisitorMessage[]): Thread {
  const messagesById = new Map(thread.messages.map((message) => [message.id, message]));
  for (const message of incomingMessages) {
    if (message.version > (messagesById.get(message.id)?.version ?? 0)) messagesById.set(message.id, message);
  }
  return { ...thread, messages: [...messagesById.values()].sort((first, second) => first.sequence - second.sequence) };
}

export function hasSequenceGap({ messages }: Thread): boolean {
  const firstSequence = messages[0]?.sequence ?? 0;
  return messages.some(({ sequence }, index) => sequence !== firstSequence + index);
}

export function mergeOlderPage(thread: Thread, page: ListVisitorMessagesResponse): Thread {
  return { ...mergeMessages(thread, page.items), olderPageCursor: page.nextCursor };
}

/** Drops the earlier messages when more than a page was missed; the page's cursor loads them again. */
export function mergeLatestPage(thread: Thread, page: ListVisitorMessagesResponse): Thread {
  const mergedThread = mergeMessages(thread, page.items);
  const firstPageSequence = page.items.at(-1)?.sequence ?? 0;
  const messages = mergedThread.messages.filter(({ sequence }) => sequence >= firstPageSequence);

  const hasEarlierMessages = thread.isLoaded && messages.length < mergedThread.messages.length;
  if (hasEarlierMessages && !hasSequenceGap(mergedThread)) return mergedThread;
  return { messages, olderPageCursor: page.nextCursor, isLoaded: true };
}
