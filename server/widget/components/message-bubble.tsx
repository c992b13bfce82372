import type { VNode } from 'preact';
import { useEffect, useRef } from 'preact/hooks';
import { formatTime } from '../date-format.ts';
import type { VisitorMessage } from '../generated/index.ts';
import { texts } from '../translations/locale.ts';
import { Icon } from './icon.tsx';
import { LinkedText } from './linked-text.tsx';
import { MessageAttachment } from './message-attachment.tsx';
import { MessageQuote } from './message-quote.tsx';

interface MessageBubbleProps {
  token: string;
  message: VisitorMessage;
  isHighlighted: boolean;
  onJumpToMessage: (sequence: number) => void;
}

export function MessageBubble({ token, message, isHighlighted, onJumpToMessage }: MessageBubbleProps): VNode {
  const { quote, deletedAt } = message;
  const bubbleRef = useRef<HTMLDivElement>(null);
  // `direction` is relative to the company.
  const isFromVisitor = message.direction === 'in';
  const classNames = [
    'bubble',
    isFromVisitor ? 'from-visitor' : 'from-company',
    deletedAt && 'deleted',
    isHighlighted && 'highlighted',
  ];

  useEffect(() => {
    if (isHighlighted) bubbleRef.current?.scrollIntoView({ block: 'center' });
  }, [isHighlighted]);

  return (
    <div ref={bubbleRef} class={classNames.filter(Boolean).join(' ')}>
      {isFromVisitor && <span class="visually-hidden">{texts.you}</span>}
      {quote && <MessageQuote quote={quote} onClick={() => onJumpToMessage(quote.sequence)} />}
      {message.attachments.map((attachment) => (
        <MessageAttachment key={attachment.storageKey} token={token} attachment={attachment} />
      ))}
      <p class="bubble-body" dir="auto">
        {deletedAt ? texts.messageDeleted : <LinkedText text={message.body} />}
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
