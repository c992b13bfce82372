import type { ReactElement } from 'react';
import { getReplyDraftKey } from '@/domains/conversations/reply-draft-key';
import { ComposerQuote } from '@/domains/messaging/components/composer-quote';
import { saveQuotedSequence, useQuotedSequence } from '@/domains/messaging/quote-draft';
import { useUnsentQuote } from '../hooks/use-quote.hook';

export function ReplyQuote({ conversationId }: { conversationId: string }): ReactElement | null {
  const draftKey = getReplyDraftKey(conversationId);
  const quotedSequence = useQuotedSequence(draftKey);
  const quote = useUnsentQuote(conversationId, quotedSequence);
  if (quotedSequence === undefined) return null;
  return <ComposerQuote quote={quote} onRemove={() => saveQuotedSequence(draftKey, undefined)} />;
}
