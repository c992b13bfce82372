import type { VNode } from 'preact';
import type { MessageQuote as Quote } from '../generated/index.ts';
import { texts } from '../translations/locale.ts';

export function MessageQuote({ quote, onClick }: { quote: Quote; onClick: () => void }): VNode {
  return (
    <button type="button" class="quote" title={texts.goToQuote} onClick={onClick}>
      <strong>{quote.direction === 'in' ? texts.you : quote.authorName}</strong>
      <span dir="auto">{quote.preview || (quote.isDeleted ? texts.messageDeleted : texts.quotedAttachment)}</span>
    </button>
  );
}
