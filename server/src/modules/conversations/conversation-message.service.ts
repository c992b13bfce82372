import type { Context } from '../../infrastructure/context.ts';
import type { MessageDirection } from '../../infrastructure/database/schema.generated.ts';
import { type ConversationRow, setConversationColumns } from './conversations.repository.ts';
import { clearFollowUp, hasPendingFollowUp } from './follow-up.service.ts';

interface AppendedMessage {
  sequence: number;
  direction: MessageDirection;
  authorId: string | null;
  isAutomatic: boolean;
}

/**
 * Updates the sequences, the waiting time and the follow-up for a new message. `conversation` must be locked.
 * An automatic reply has no author: it neither ends the customer's wait nor completes a follow-up.
 */
export async function applyMessageToConversation(
  context: Context,
  conversation: ConversationRow,
  { sequence, direction, authorId, isAutomatic }: AppendedMessage,
): Promise<void> {
  const now = context.clock.now();
  const values = { lastSequence: sequence, lastMessageAt: now };

  if (direction === 'in') {
    const waitingSince = conversation.waitingSince ?? now;
    await setConversationColumns(context, conversation.id, { ...values, lastInboundSequence: sequence, waitingSince });
    // An out-of-office answer is not the reply that the follow-up waits for.
    if (conversation.isFollowUpConditional && !isAutomatic) await clearFollowUp(context, conversation);
  } else if (authorId === null) {
    await setConversationColumns(context, conversation.id, values);
  } else {
    await setConversationColumns(context, conversation.id, { ...values, waitingSince: null });
    if (!hasPendingFollowUp(context, conversation)) await clearFollowUp(context, conversation);
  }
}
