import { type Context, SYSTEM_ACTOR } from '../../infrastructure/context.ts';
import type { ConversationStatus } from '../../infrastructure/database/schema.generated.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { clearUnavailableAssignee } from './conversation-assignment.service.ts';
import { emitConversationChanged } from './conversations.events.ts';
import { type ConversationRow, updateConversationRow } from './conversations.repository.ts';
import { clearFollowUp, hasPendingFollowUp } from './follow-up.service.ts';

/**
 * Snoozing requires a pending follow-up, and closing clears the follow-up.
 * `conversation` must be locked. Returns the updated row.
 */
export async function setConversationStatus(
  context: Context,
  conversation: ConversationRow,
  status: ConversationStatus,
): Promise<ConversationRow> {
  if (status === 'snoozed' && !hasPendingFollowUp(context, conversation)) {
    throw new ApiError('snooze_time_not_in_future', 'The status snoozed requires a followUp.dueAt in the future.');
  }
  const previousStatus = conversation.status;
  if (status === previousStatus) return conversation;

  // Messages from before the close await no reply once the customer writes again.
  const isReopenedByCustomer = previousStatus === 'closed' && context.actor.type === 'contact';
  const values = isReopenedByCustomer ? { status, waitingSince: null, hasFirstReply: false } : { status };
  const updatedConversation = await updateConversationRow(context, conversation.id, values);
  recordDomainEvent(context, {
    type: 'conversation.status_changed',
    entityId: conversation.id,
    data: { status, previousStatus },
  });
  emitConversationChanged(context, conversation.id);

  if (status === 'closed') return clearFollowUp(context, updatedConversation);
  if (previousStatus !== 'closed') return updatedConversation;
  return clearUnavailableAssignee({ ...context, actor: SYSTEM_ACTOR }, updatedConversation);
}
