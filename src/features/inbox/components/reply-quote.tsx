import type { ReactElement } from 'react';
import { ComposerQuote } from '@/domains/messaging/components/composer-quote';
import { saveQuotedSequence, useQuotedSequence } from '@/domains/messaging/quote-draft';
import { useUnsentQuote } from '../hooks/use-quote.hook';
import { getReplyDraftKey } from '../replies.service';

export function ReplyQuote({ conversationId }: { conversationId: string }): ReactElement | null {
  const draftKey = getReplyDraftKey(conversationId);
  const quotedSequence = useQuotedSequence(draftKey);
  const quote = useUnsentQuote(conversationId, quotedSequence);
  if (quotedSequence === undefined) return null;
  return <ComposerQuote quote={quote} onRemove={() => saveQuotedSequence(draftKey, undefined)} />;
}
