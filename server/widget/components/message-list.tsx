import { isSameDay } from 'date-fns';
import { type ComponentChildren, Fragment, type VNode } from 'preact';
import { formatDay } from '../date-format.ts';
import type { Outbox } from '../hooks/use-outbox.hook.ts';
import { useQuoteTarget } from '../hooks/use-quote-target.hook.ts';
import type { LiveThread } from '../hooks/use-thread.hook.ts';
import { MessageBubble } from './message-bubble.tsx';
import { OutboxBubble } from './outbox-bubble.tsx';
import { ThreadStart } from './thread-start.tsx';

interface MessageListProps {
  token: string;
  thread: LiveThread;
  outbox: Outbox;
  /** Goes after the last message. */
  children: ComponentChildren;
}

export function MessageList({ token, thread, outbox, children }: MessageListProps): VNode {
  const [targetSequence, setTargetSequence] = useQuoteTarget(thread);
  return (
    <div class="message-list">
      <ThreadStart thread={thread} />
      {thread.messages.map((message, index) => {
        const previousMessage = thread.messages[index - 1];
        const isFirstOfDay = !previousMessage || !isSameDay(previousMessage.sentAt, message.sentAt);
        return (
          <Fragment key={message.id}>
            {isFirstOfDay && <p class="day-separator">{formatDay(message.sentAt)}</p>}
            <MessageBubble
              token={token}
              message={message}
              isHighlighted={message.sequence === targetSequence}
              onJumpToMessage={setTargetSequence}
            />
          </Fragment>
        );
      })}
      {outbox.entries.map((entry) => (
        <OutboxBubble
          key={entry.id}
          body={entry.body}
          fileNames={entry.fileNames}
          isSending={outbox.sendingIds.includes(entry.id)}
          onRetry={() => outbox.retryEntry(entry)}
          onDiscard={() => outbox.discardEntry(entry)}
        />
      ))}
      {children}
    </div>
  );
}
