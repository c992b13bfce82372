import type { Context } from '../../infrastructure/context.ts';
import type { DomainEvent } from '../../infrastructure/events/domain-event.ts';
import { setConversationStatus } from '../conversations/conversation-status.service.ts';
import { findConversationForUpdate } from '../conversations/conversations.repository.ts';
import { setFollowUp } from '../conversations/follow-up.service.ts';
import { notifyMembers } from '../notifications/notifications.service.ts';
import { findTicketRow, selectDuplicates, type TicketRow } from '../tickets/tickets.repository.ts';

type StatusEvent = DomainEvent<'ticket.status_changed'>;

async function reopenLinkedConversation(context: Context, ticket: TicketRow, event: StatusEvent): Promise<void> {
  if (ticket.conversationId === null) return;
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

/** Reopens the conversations of a resolved ticket and of its duplicates, so that someone tells each customer. */
export async function requestCustomerFollowUp(context: Context, event: StatusEvent): Promise<void> {
  if (event.data.status !== 'resolved') return;
  const resolvedTicket = await findTicketRow(context, event.entityId);
  // Reopening clears resolvedAt.
  if (!resolvedTicket?.resolvedAt) return;

  const duplicates = await selectDuplicates(context, resolvedTicket.id);
  for (const ticket of [resolvedTicket, ...duplicates]) await reopenLinkedConversation(context, ticket, event);
}
