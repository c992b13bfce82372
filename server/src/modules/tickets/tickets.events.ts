import type { Context } from '../../infrastructure/context.ts';
import type {
  CommentVisibility,
  TicketCloseReason,
  TicketPriority,
  TicketStatus,
} from '../../infrastructure/database/schema.generated.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getInboxRoom, getManagerRoom, getMemberRoom } from '../../infrastructure/realtime/rooms.ts';
import type { TicketRow } from './tickets.repository.ts';
import type { DeadlineType } from './tickets.schemas.ts';

declare module '../../infrastructure/events/domain-event.ts' {
  interface DomainEventData {
    'ticket.created': { categoryId: string; priority: TicketPriority };
    'ticket.assigned': { assigneeId: string | null; previousAssigneeId: string | null };
    'ticket.status_changed': {
      status: TicketStatus;
      previousStatus: TicketStatus;
      closeReason: TicketCloseReason | null;
    };
    'ticket.priority_changed': { priority: TicketPriority; previousPriority: TicketPriority };
    'ticket.category_changed': { categoryId: string; previousCategoryId: string };
    'ticket.commented': { commentId: string; visibility: CommentVisibility };
    'ticket.deadline_near': { deadline: DeadlineType; dueAt: string };
    'ticket.deadline_missed': { deadline: DeadlineType; dueAt: string };
    'ticket.rated': { score: number };
  }
}

/** The rooms of those for whom `canManageTicket` (internal) or `canViewTicket` (public) holds. */
function listTicketRooms({ companyId }: Context, ticket: TicketRow, visibility: CommentVisibility): string[] {
  const rooms = [getManagerRoom(companyId)];
  if (ticket.assigneeId) rooms.push(getMemberRoom(ticket.assigneeId));
  if (visibility === 'internal') return rooms;

  if (ticket.raisedBy) rooms.push(getMemberRoom(ticket.raisedBy));
  if (ticket.isLinked) rooms.push(getInboxRoom(companyId));
  return rooms;
}

export function emitTicketChanged(context: Context, ticket: TicketRow): void {
  emitResourceChanged(context, listTicketRooms(context, ticket, 'public'), { resource: 'ticket', id: ticket.id });
}

export function emitTicketChangedToMember(context: Context, ticketId: string, memberId: string): void {
  emitResourceChanged(context, getMemberRoom(memberId), { resource: 'ticket', id: ticketId });
}

export function emitCommentsChanged(context: Context, ticket: TicketRow, visibility: CommentVisibility): void {
  const rooms = listTicketRooms(context, ticket, visibility);
  emitResourceChanged(context, rooms, { resource: 'ticket_comments', id: ticket.id });
}
