import type { Member, MemberRole } from '@/infrastructure/api/generated';
import { zMemberRole } from '@/infrastructure/api/generated/zod.gen';

/** The API lists the roles in ascending order of rights. */
export function hasRole(member: Pick<Member, 'role'>, minimumRole: MemberRole): boolean {
  return zMemberRole.options.indexOf(member.role) >= zMemberRole.options.indexOf(minimumRole);
}
