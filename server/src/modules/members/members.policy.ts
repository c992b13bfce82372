import type { MemberRole, MemberStatus } from '../../infrastructure/database/schema.generated.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';

/** In ascending order: each role has the rights of those before it. */
export const MEMBER_ROLES = ['member', 'agent', 'manager', 'admin'] as const;

export function hasRole(member: { role: MemberRole }, minimumRole: MemberRole): boolean {
  return MEMBER_ROLES.indexOf(member.role) >= MEMBER_ROLES.indexOf(minimumRole);
}

export function assertHasRole(member: { role: MemberRole }, minimumRole: MemberRole): void {
  if (!hasRole(member, minimumRole)) throw new ApiError('forbidden', `Requires the role ${minimumRole} or above.`);
}

export function hasInboxAccess(member: { role: MemberRole; status: MemberStatus }): boolean {
  return member.status === 'active' && hasRole(member, 'agent');
}
