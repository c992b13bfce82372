import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { Member } from '../members/members.schemas.ts';
import type { CourseAssignment } from './enrollments.schemas.ts';

/** Selects the named members and the members of the named teams, each once. */
export function selectAssignees(
  context: Context,
  { memberIds, teamIds }: CourseAssignment,
): Promise<Pick<Member, 'id' | 'status'>[]> {
  const teamMemberIds = sql`select member_id from team_members where team_id = any(${teamIds}::uuid[])`;
  return context.database
    .selectFrom('members')
    .select(['id', 'status'])
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`(id = any(${memberIds}::uuid[]) or id in (${teamMemberIds}))`)
    .execute();
}
