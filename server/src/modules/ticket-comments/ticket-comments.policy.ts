import { addHours } from 'date-fns';
import type { MemberActor, RequestContext } from '../../infrastructure/context.ts';
import type { CommentVisibility } from '../../infrastructure/database/schema.generated.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { canManageTicket, canViewTicket } from '../tickets/tickets.policy.ts';
import type { TicketRow } from '../tickets/tickets.repository.ts';
import type { TicketComment } from './ticket-comments.schemas.ts';

const DELETION_WINDOW_HOURS = 24;

export function canReadComments(
  member: Pick<MemberActor, 'id' | 'role'>,
  ticket: TicketRow,
  visibility: CommentVisibility,
): boolean {
  return visibility === 'internal' ? canManageTicket(member, ticket) : canViewTicket(member, ticket);
}

export function assertCanDeleteComment({ actor, clock }: RequestContext, comment: TicketComment): void {
  if (comment.authorId !== actor.id) throw new ApiError('forbidden', 'Only its author can delete a comment.');
  if (clock.now() > addHours(comment.createdAt, DELETION_WINDOW_HOURS)) {
    throw new ApiError('deletion_window_expired', `A comment can be deleted for ${DELETION_WINDOW_HOURS} hours.`);
  }
}
