import { type Context, SYSTEM_ACTOR } from '../../infrastructure/context.ts';
import type { ConversationStatus } from '../../infrastructure/database/schema.generated.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { clearUnavailableAssignee } from './conversation-assignment.service.ts';
import { emitConversationChanged } from './conversations.events.ts';
import { type ConversationRow, updateConversationRow } from './conversations.repository.ts';

/** `conversation` must be locked. Returns the updated row. */
export async function setConversationStatus(
  context: Context,
  conversation: ConversationRow,
  status: ConversationStatus,
): Promise<ConversationRow> {
  const previousStatus = conversation.status;
  if (status === previousStatus) return conversation;

  const updatedConversation = await updateConversationRow(context, conversation.id, { status });
  recordDomainEvent(context, {
    type: 'conversation.status_changed',
    entityId: conversation.id,
    data: { status, previousStatus },
  });
  emitConversationChanged(context, conversation.id);

  if (previousStatus !== 'closed') return updatedConversation;
  return clearUnavailableAssignee({ ...context, actor: SYSTEM_ACTOR }, updatedConversation);
}
