import { useEffect, useEffectEvent, useState } from 'react';
import { getOldestSequence, type SequencedMessage } from '../merge-messages';
import type { ThreadWindow } from './use-thread-window.hook';

const MAX_PRELOADED_MESSAGE_COUNT = 300;

/** Returns the oldest incoming message that was unread when the thread opened, and loads history back to it. */
export function useFirstUnreadId<TMessage extends SequencedMessage>(
  { query, messages, hasJumped }: ThreadWindow<TMessage>,
  readState: { lastReadSequence: number; lastSequence: number },
  isIncoming: (message: TMessage) => boolean,
): string | undefined {
  // Opening the thread marks it as read, so the unread range is taken from the first render.
  const [{ lastReadSequence, lastSequence }] = useState(readState);
  const hasUnloadedUnread =
    !hasJumped && getOldestSequence(messages) > lastReadSequence + 1 && messages.length < MAX_PRELOADED_MESSAGE_COUNT;
  const loadOlderMessages = useEffectEvent(() => void query.loadNextPage());
  useEffect(() => {
    if (hasUnloadedUnread) loadOlderMessages();
  }, [hasUnloadedUnread, messages.length]);

  if (hasJumped || hasUnloadedUnread) return undefined;
  return messages
    .filter((message) => message.sequence > lastReadSequence && message.sequence <= lastSequence && isIncoming(message))
    .at(-1)?.id;
}
