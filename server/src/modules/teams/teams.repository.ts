import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  textCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import type { Team } from './teams.schemas.ts';

export function insertTeam(context: Context, name: string, id?: string): Promise<Team> {
  return context.database
    .insertInto('teams')
    .values({ id, companyId: context.companyId, name })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
}

export async function selectTeamPage(context: Context, { cursor, limit }: PageQuery): Promise<Page<Team>> {
  let query = context.database
    .selectFrom('teams')
    .select(['id', 'name'])
    .where('companyId', '=', context.companyId)
    .orderBy('name')
    .orderBy('id');
  if (cursor) {
    const [name, id] = decodeCursor(cursor, textCursorSchema);
    query = query.where(sql<boolean>`(name, id) > (${name}, ${id})`);
  }
  return createPage(await query.limit(limit + 1).execute(), limit, ({ name, id }) => [name, id]);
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
