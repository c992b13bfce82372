import type { VNode } from 'preact';
import { formatTime } from '../date-format.ts';
import type { VisitorMessage } from '../generated/index.ts';
import { texts } from '../translations/locale.ts';
import { Icon } from './icon.tsx';

export function MessageBubble({ message }: { message: VisitorMessage }): VNode {
  // `direction` is relative to the company.
  const isFromVisitor = message.direction === 'in';
  return (
    <div class={isFromVisitor ? 'bubble from-visitor' : 'bubble from-company'}>
      {isFromVisitor && <span class="visually-hidden">{texts.you}</span>}
      <p class="bubble-body" dir="auto">
        {message.body}
      </p>
      <p class="bubble-footer">
        {message.authorName && `${message.authorName} · `}
        <time dateTime={message.sentAt}>{formatTime(message.sentAt)}</time>
        {isFromVisitor && (
          <span role="img" aria-label={texts.sent}>
            <Icon name="checkmark" />
          </span>
        )}
      </p>
    </div>
  );
}
