import type { Context } from '../../infrastructure/context.ts';
import type { DomainEvent } from '../../infrastructure/events/domain-event.ts';
import { selectManagerIds } from '../members/members.repository.ts';
import { getMember } from '../members/members.service.ts';
import { listMentionedMemberIds } from '../mentions/mentions.service.ts';
import type { NotificationType } from '../notifications/notification-types.ts';
import { emitNotificationsChanged } from '../notifications/notifications.events.ts';
import { notifyMembers } from '../notifications/notifications.service.ts';
import { canReadComments } from '../ticket-comments/ticket-comments.policy.ts';
import { findComment } from '../ticket-comments/ticket-comments.repository.ts';
import type { TicketComment } from '../ticket-comments/ticket-comments.schemas.ts';
import { isFinishedStatus } from '../tickets/tickets.policy.ts';
import { selectDuplicates, type TicketRow } from '../tickets/tickets.repository.ts';
import { deleteUnmanagedTicketNotifications, selectCommentReaderIds } from './ticket-notifications.repository.ts';

interface TicketNotification {
  type: NotificationType;
  ticket: TicketRow;
  event: Pick<DomainEvent, 'id' | 'actorId' | 'occurredAt'>;
  memberIds: (string | null)[];
  comment?: TicketComment;
}

export function notifyAboutTicket(
  context: Context,
  { type, ticket, event, memberIds, comment }: TicketNotification,
): Promise<void> {
  return notifyMembers(context, {
    type,
    memberIds,
    entityId: ticket.id,
    subject: `#${ticket.number} ${ticket.title}`,
    idempotencyKey: event.id,
    actorId: event.actorId,
    occurredAt: event.occurredAt,
    preview: comment && (comment.body || comment.attachments[0]?.name),
    sourceId: comment?.id,
  });
}

/** The assignee, or every manager while the ticket has none. */
export async function listResponsibleMemberIds(context: Context, { assigneeId }: TicketRow): Promise<string[]> {
  return assigneeId ? [assigneeId] : selectManagerIds(context);
}

/** Without `ticketId`, it checks all of the member's notifications. */
export async function deleteInaccessibleNotifications(
  context: Context,
  memberId: string,
  ticketId?: string,
): Promise<void> {
  emitNotificationsChanged(context, await deleteUnmanagedTicketNotifications(context, memberId, ticketId));
}

/** A mentioned member may have lost access between the comment and this job. */
async function listMentionedReaderIds(context: Context, ticket: TicketRow, comment: TicketComment): Promise<string[]> {
  const readerIds: string[] = [];
  for (const memberId of listMentionedMemberIds(comment.mentions)) {
    if (canReadComments(await getMember(context, memberId), ticket, comment.visibility)) readerIds.push(memberId);
  }
  return readerIds;
}

async function listFollowerIds(
  context: Context,
  ticket: TicketRow,
  comment: TicketComment,
): Promise<(string | null)[]> {
  if (comment.visibility === 'internal') return [ticket.assigneeId];
  const isFromRaiser = comment.authorId !== null && comment.authorId === ticket.raisedBy;
  return isFromRaiser ? listResponsibleMemberIds(context, ticket) : [ticket.raisedBy, ticket.assigneeId];
}

export async function notifyAboutComment(
  context: Context,
  ticket: TicketRow,
  event: DomainEvent<'ticket.commented'>,
): Promise<void> {
  const comment = await findComment(context, event.data.commentId);
  if (!comment || comment.deletedAt) return;

  const mentionedIds = await listMentionedReaderIds(context, ticket, comment);
  await notifyAboutTicket(context, { type: 'ticket_mention', ticket, event, comment, memberIds: mentionedIds });

  const informedIds = new Set<string | null>([...mentionedIds, ...(await selectCommentReaderIds(context, comment))]);
  const memberIds = (await listFollowerIds(context, ticket, comment)).filter((id) => !informedIds.has(id));
  const type = comment.visibility === 'internal' ? 'ticket_note' : 'ticket_comment';
  await notifyAboutTicket(context, { type, ticket, event, comment, memberIds });
}

export async function notifyAboutStatus(
  context: Context,
  ticket: TicketRow,
  event: DomainEvent<'ticket.status_changed'>,
): Promise<void> {
  const { status, previousStatus, closeReason } = event.data;
  // A later change has its own event. A confirmation does not take the resolution back.
  const isCurrent = status === ticket.status || (status === 'resolved' && ticket.resolvedAt !== null);
  if (!isCurrent || status === 'new' || closeReason === 'completed') return;

  if (status === 'in_progress') {
    if (previousStatus !== 'resolved') return;
    const memberIds = [ticket.raisedBy, ...(await listResponsibleMemberIds(context, ticket))];
    return notifyAboutTicket(context, { type: 'ticket_reopened', ticket, event, memberIds });
  }

  const memberIds = status === 'waiting' ? [ticket.raisedBy] : [ticket.raisedBy, ticket.assigneeId];
  await notifyAboutTicket(context, { type: `ticket_${status}`, ticket, event, memberIds });
  if (isFinishedStatus(status)) await notifyDuplicateRaisers(context, event);
}

/** Each notification opens the raiser's own ticket, because they may not see the original. */
async function notifyDuplicateRaisers(context: Context, event: DomainEvent<'ticket.status_changed'>): Promise<void> {
  const type = event.data.status === 'resolved' ? 'ticket_original_resolved' : 'ticket_original_closed';
  for (const ticket of await selectDuplicates(context, event.entityId)) {
    await notifyAboutTicket(context, { type, ticket, event, memberIds: [ticket.raisedBy] });
  }
}
