import type { Context } from '../../infrastructure/context.ts';
import type { MessageDirection } from '../../infrastructure/database/schema.generated.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { type ConversationRow, setConversationColumns } from './conversations.repository.ts';
import { clearFollowUp, hasPendingFollowUp } from './follow-up.service.ts';

interface AppendedMessage {
  sequence: number;
  direction: MessageDirection;
  authorId: string | null;
  isAutomatic: boolean;
}

function recordFirstReply(context: Context, { id, channelId, hasFirstReply, waitingSince }: ConversationRow): void {
  if (hasFirstReply || waitingSince === null) return;
  const data = { channelId, waitMs: context.clock.now().getTime() - waitingSince.getTime() };
  recordDomainEvent(context, { type: 'conversation.first_replied', entityId: id, data });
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
    const inboundCount = conversation.inboundCount + 1;
    setConversationColumns(context, conversation.id, {
      lastInboundSequence: sequence,
      inboundCount,
      waitingSince,
      ...values,
    });
    // An out-of-office answer is not the reply that the follow-up waits for.
    if (conversation.isFollowUpConditional && !isAutomatic) await clearFollowUp(context, conversation);
  } else if (authorId === null) {
    setConversationColumns(context, conversation.id, values);
  } else {
    recordFirstReply(context, conversation);
    const hasFirstReply = conversation.hasFirstReply || conversation.waitingSince !== null;
    setConversationColumns(context, conversation.id, { waitingSince: null, hasFirstReply, ...values });
    if (!hasPendingFollowUp(context, conversation)) await clearFollowUp(context, conversation);
  }
}
