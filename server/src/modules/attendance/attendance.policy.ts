import type { MemberActor } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { hasRole } from '../members/members.policy.ts';

export function assertCanViewAttendance(actor: MemberActor, memberId: string): void {
  if (actor.id !== memberId && !hasRole(actor, 'manager')) throw new ApiError('not_found', 'Attendance not found.');
}

/** A manager's own hours need a second person. An admin's do not, since a company may have nobody else. */
export function canReviewAttendance(actor: MemberActor, memberId: string): boolean {
  return hasRole(actor, actor.id === memberId ? 'admin' : 'manager');
}
