import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { selectTextOrderedPage } from '../../infrastructure/database/text-ordered-page.repository.ts';
import type { Page, PageQuery } from '../../infrastructure/http/pagination.ts';
import { buildTeamQuery } from './team-editing.repository.ts';
import type { Team } from './teams.schemas.ts';

export function insertTeam(context: Context, name: string, id?: string): Promise<Team> {
  return context.database
    .insertInto('teams')
    .values({ id, companyId: context.companyId, name })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
}

export function selectTeamPage(context: Context, query: PageQuery): Promise<Page<Team>> {
  return selectTextOrderedPage(buildTeamQuery(context), 'name', query);
}

/** Returns how many of `teamIds` are teams of the company. */
export async function replaceMemberTeams(context: Context, memberId: string, teamIds: string[]): Promise<number> {
  await context.database
    .deleteFrom('teamMembers')
    .where('companyId', '=', context.companyId)
    .where('memberId', '=', memberId)
    .execute();
  const { numAffectedRows } = await sql`
    insert into team_members (company_id, member_id, team_id)
    select company_id, ${memberId}, id from teams where company_id = ${context.companyId} and id = any(${teamIds})
  `.execute(context.database);
  return Number(numAffectedRows);
}
