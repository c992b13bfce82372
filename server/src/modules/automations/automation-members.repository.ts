import type { Context } from '../../infrastructure/context.ts';
import type { Member } from '../members/members.schemas.ts';

export type MemberSummary = Pick<Member, 'id' | 'name' | 'role' | 'status'>;

export function selectMemberSummaries(context: Context): Promise<MemberSummary[]> {
  return context.database
    .selectFrom('members')
    .select(['id', 'name', 'role', 'status'])
    .where('companyId', '=', context.companyId)
    .orderBy('name')
    .execute();
}
