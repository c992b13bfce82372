import type { MemberActor, RequestContext } from '../../infrastructure/context.ts';
import type { CommentVisibility } from '../../infrastructure/database/schema.generated.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { hasRole } from '../members/members.policy.ts';
import { assertWithinDeletionWindow } from '../messages/messages.policy.ts';
import { canManageTicket, canViewTicket } from '../tickets/tickets.policy.ts';
import type { TicketRow } from '../tickets/tickets.repository.ts';
import type { TicketComment } from './ticket-comments.schemas.ts';

export function canReadComments(
  member: Pick<MemberActor, 'id' | 'role'>,
  ticket: TicketRow,
  visibility: CommentVisibility,
): boolean {
  return visibility === 'internal' ? canManageTicket(member, ticket) : canViewTicket(member, ticket);
}

/** An automation's comment has no author, so managers delete it, at any time. */
export function assertCanDeleteComment(context: RequestContext, comment: TicketComment): void {
  if (comment.authorId === null && hasRole(context.actor, 'manager')) return;
  if (comment.authorId !== context.actor.id) throw new ApiError('forbidden', 'Only its author can delete a comment.');
  if (!comment.deletedAt) assertWithinDeletionWindow(context, comment.createdAt);
}
