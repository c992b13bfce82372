import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { Member } from '../members/members.schemas.ts';

export type MentionCandidate = Pick<Member, 'id' | 'name' | 'role' | 'status'>;

export function selectMentionCandidates(context: Context, text: string): Promise<MentionCandidate[]> {
  return context.database
    .selectFrom('members')
    .select(['id', 'name', 'role', 'status'])
    .where('companyId', '=', context.companyId)
    .where('status', '=', 'active')
    .where(sql<boolean>`strpos((select lower(${text})), '@' || lower(name)) > 0`)
    .execute();
}
