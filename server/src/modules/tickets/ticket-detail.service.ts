import type { RequestContext } from '../../infrastructure/context.ts';
import { selectRaisingAutomationName } from './ticket-activity.repository.ts';
import { getTicketLink } from './ticket-links.service.ts';
import { getReopenWindowEnd, listAllowedTransitions } from './ticket-transitions.ts';
import { selectTicketView } from './ticket-view.repository.ts';
import { canManageTicket, canViewTicket } from './tickets.policy.ts';
import { findTicketRow, type TicketRow } from './tickets.repository.ts';
import type { RelatedTicket, TicketDetail } from './tickets.schemas.ts';
import { getTicketRow } from './tickets.service.ts';

async function findRelatedTicket(context: RequestContext, ticketId: string | null): Promise<RelatedTicket | null> {
  const ticket = ticketId === null ? undefined : await findTicketRow(context, ticketId);
  if (!ticket) return null;
  return { id: ticket.id, number: ticket.number, status: ticket.status, canView: canViewTicket(context.actor, ticket) };
}

/** `ticket` must be current, and visible to the actor. Every query starts at once, as `commitWithResponse` requires. */
export async function buildTicketDetail(context: RequestContext, ticket: TicketRow): Promise<TicketDetail> {
  const [view, automationName, link, previousTicket, duplicateOf] = await Promise.all([
    selectTicketView(context, ticket.id),
    ticket.raisedBy === null ? selectRaisingAutomationName(context, ticket.id) : null,
    getTicketLink(context, ticket),
    findRelatedTicket(context, ticket.previousTicketId),
    findRelatedTicket(context, ticket.duplicateOfId),
  ]);
  return {
    link,
    previousTicket,
    duplicateOf,
    ...view,
    raiserName: view.raiserName ?? automationName,
    description: ticket.description,
    attachments: ticket.attachments,
    firstResponse: {
      warningAt: ticket.firstResponseWarningAt,
      dueAt: ticket.firstResponseDueAt,
      completedAt: ticket.firstRespondedAt,
      elapsedMinutes: ticket.firstResponseMinutes,
    },
    resolution: {
      warningAt: ticket.resolutionWarningAt,
      dueAt: ticket.resolutionDueAt,
      completedAt: ticket.resolvedAt,
      elapsedMinutes: ticket.resolutionMinutes,
    },
    closeReason: ticket.closeReason,
    rating: ticket.ratingScore === null ? null : { score: ticket.ratingScore, comment: ticket.ratingComment ?? '' },
    reopenWindowEndsAt: getReopenWindowEnd(ticket),
    transitions: listAllowedTransitions(context, ticket),
    canManage: canManageTicket(context.actor, ticket),
  };
}

export async function getTicket(context: RequestContext, ticketId: string): Promise<TicketDetail> {
  return buildTicketDetail(context, await getTicketRow(context, ticketId));
}
