import type { Context } from '../../infrastructure/context.ts';
import type { DomainEvent } from '../../infrastructure/events/domain-event.ts';
import { setConversationStatus } from '../conversations/conversation-status.service.ts';
import { findConversationForUpdate } from '../conversations/conversations.repository.ts';
import { setFollowUp } from '../conversations/follow-up.service.ts';
import { notifyMembers } from '../notifications/notifications.service.ts';
import { findTicketRow } from '../tickets/tickets.repository.ts';

/** Brings the conversation of a resolved ticket back to the inbox, so that someone tells the customer. */
export async function requestCustomerFollowUp(
  context: Context,
  event: DomainEvent<'ticket.status_changed'>,
): Promise<void> {
  if (event.data.status !== 'resolved') return;
  const ticket = await findTicketRow(context, event.entityId);
  // Reopening clears resolvedAt.
  if (!ticket?.conversationId || ticket.resolvedAt === null) return;
  const lockedConversation = await findConversationForUpdate(context, ticket.conversationId);
  if (!lockedConversation || lockedConversation.isContactDeleted) return;

  const conversation = await setConversationStatus(context, lockedConversation, 'open');
  if (conversation.followUpAt === null) {
    await setFollowUp(context, conversation, { dueAt: event.occurredAt, isConditional: false });
  }
  await notifyMembers(context, {
    type: 'linked_ticket_resolved',
    entityId: conversation.id,
    memberIds: [conversation.assigneeId ?? ticket.raisedBy],
    idempotencyKey: event.id,
    actorId: event.actorId,
    occurredAt: event.occurredAt,
    preview: `#${ticket.number} ${ticket.title}`,
  });
}
