export interface SequencedMessage {
  id: string;
  /** Gapless within a thread, starting at 1. */
  sequence: number;
  /** Increases with every change to the message. */
  version: number;
}

/** Returns the union, newest first, with the highest version of each message. The order of arrival is irrelevant. */
export function mergeMessages<TMessage extends SequencedMessage>(
  messages: TMessage[],
  incomingMessages: TMessage[],
): TMessage[] {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  for (const message of incomingMessages) {
    if (message.version > (messagesById.get(message.id)?.version ?? 0)) messagesById.set(message.id, message);
  }
  return [...messagesById.values()].sort((first, second) => second.sequence - first.sequence);
}

export function getNewestSequence(messages: SequencedMessage[]): number {
  return messages[0]?.sequence ?? 0;
}

export function getOldestSequence(messages: SequencedMessage[]): number {
  return messages.at(-1)?.sequence ?? 0;
}

/** Returns the highest sequence up to which `messages` (newest first) has no gap, or 0 when it is empty. */
export function getLastContiguousSequence(messages: SequencedMessage[]): number {
  const oldestSequence = getOldestSequence(messages);
  return (
    messages.find(({ sequence }, index) => sequence - oldestSequence === messages.length - 1 - index)?.sequence ?? 0
  );
}
