import { isSameDay } from 'date-fns';
import { Fragment, type VNode } from 'preact';
import { formatDay } from '../date-format.ts';
import type { Outbox } from '../hooks/use-outbox.hook.ts';
import type { LiveThread } from '../hooks/use-thread.hook.ts';
import { MessageBubble } from './message-bubble.tsx';
import { OutboxBubble } from './outbox-bubble.tsx';
import { ThreadStart } from './thread-start.tsx';

export function MessageList({ thread, outbox }: { thread: LiveThread; outbox: Outbox }): VNode {
  return (
    <div class="message-list">
      <ThreadStart thread={thread} />
      {thread.messages.map((message, index) => {
        const previousMessage = thread.messages[index - 1];
        const isFirstOfDay = !previousMessage || !isSameDay(previousMessage.sentAt, message.sentAt);
        return (
          <Fragment key={message.id}>
            {isFirstOfDay && <p class="day-separator">{formatDay(message.sentAt)}</p>}
            <MessageBubble message={message} />
          </Fragment>
        );
      })}
      {outbox.entries.map((entry) => (
        <OutboxBubble
          key={entry.id}
          body={entry.body}
          isSending={outbox.sendingIds.includes(entry.id)}
          onRetry={() => outbox.retryEntry(entry)}
          onDiscard={() => outbox.discardEntry(entry)}
        />
      ))}
    </div>
  );
}
