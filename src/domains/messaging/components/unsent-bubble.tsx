import type { ReactElement, ReactNode } from 'react';
import { useIsOnline } from '@/infrastructure/network/network.store';
import { type MessageEntry, moveEntriesToDraft } from '../restore-draft';
import { type BubbleQuote, MessageBubble } from './message-bubble';
import { SendFailureActions } from './send-failure-actions';

interface UnsentBubbleProps {
  entry: MessageEntry;
  /** The draft that a cancelled upload returns to. */
  draftKey: string;
  quote: BubbleQuote | undefined;
  /** Goes inside the bubble, above the text. */
  content?: ReactNode;
  isGrouped: boolean;
  /** False when the screen explains this entry's failure elsewhere. */
  hasFailureActions?: boolean;
}

/** An outbox entry in its thread: queued, sending or failed. */
export function UnsentBubble({
  entry,
  draftKey,
  quote,
  content,
  isGrouped,
  hasFailureActions = true,
}: UnsentBubbleProps): ReactElement {
  const pendingStatus = useIsOnline() ? 'sending' : 'queued';
  const hasFailed = entry.state === 'failed';
  return (
    <MessageBubble
      body={entry.payload.body}
      quote={quote}
      content={content}
      attachments={entry.files}
      onCancelUpload={hasFailed ? undefined : () => void moveEntriesToDraft(draftKey, [entry])}
      sentAt={entry.createdAt}
      deliveryStatus={hasFailed ? 'failed' : pendingStatus}
      isGrouped={isGrouped}
    >
      {hasFailed && hasFailureActions && <SendFailureActions entry={entry} />}
    </MessageBubble>
  );
}
