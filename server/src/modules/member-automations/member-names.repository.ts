import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { buildTextMatch } from '../../infrastructure/search/text-match.repository.ts';
import type { Member } from '../members/members.schemas.ts';

export function selectMemberNames(context: Context, ids: string[]): Promise<Pick<Member, 'id' | 'name' | 'role'>[]> {
  return context.database
    .selectFrom('members')
    .select(['id', 'name', 'role'])
    .where('companyId', '=', context.companyId)
    .where('id', '=', sql<string>`any(${ids}::uuid[])`)
    .execute();
}

export async function searchMemberIds(context: Context, term: string, limit: number): Promise<string[]> {
  const members = await context.database
    .selectFrom('members')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('status', '=', 'active')
    .where(buildTextMatch(sql`normalize_search_text(name)`, term))
    .orderBy('name')
    .limit(limit)
    .execute();
  return members.map(({ id }) => id);
}
