import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { deleteRowById, updateRowById } from '../../infrastructure/database/row-writes.repository.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { Member } from '../members/members.schemas.ts';
import type { Team } from './teams.schemas.ts';

export function buildTeamQuery(context: Context): SelectQueryBuilder<DB, 'teams', Team> {
  return context.database.selectFrom('teams').select(['id', 'name']).where('companyId', '=', context.companyId);
}

export function findTeam(context: Context, teamId: string): Promise<Team | undefined> {
  return buildTeamQuery(context).where('id', '=', teamId).executeTakeFirst();
}

export function selectTeams(context: Context, teamIds: string[]): Promise<Team[]> {
  return buildTeamQuery(context)
    .where(sql<boolean>`id = any(${teamIds})`)
    .execute();
}

export async function isTeamNameTaken(context: Context, { id, name }: Team): Promise<boolean> {
  const query = buildTeamQuery(context)
    .where(sql<boolean>`lower(name) = lower(${name})`)
    .where('id', '<>', id);
  return (await query.executeTakeFirst()) !== undefined;
}

export async function updateTeamName(context: Context, { id, name }: Team): Promise<void> {
  await updateRowById(context, 'teams', id, { name });
}

export async function deleteTeamRow(context: Context, teamId: string): Promise<void> {
  await deleteRowById(context, 'teams', teamId);
}

export function selectMemberStates(
  context: Context,
  memberIds: string[],
): Promise<Pick<Member, 'id' | 'role' | 'status'>[]> {
  return context.database
    .selectFrom('members')
    .select(['id', 'role', 'status'])
    .where('companyId', '=', context.companyId)
    .where('erasedAt', 'is', null)
    .where(sql<boolean>`id = any(${memberIds})`)
    .execute();
}

/** Returns the ids of the members that joined or left. */
export async function replaceTeamMembers(context: Context, teamId: string, memberIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with removed as (
      delete from team_members
      where company_id = ${context.companyId} and team_id = ${teamId} and member_id <> all(${memberIds})
      returning member_id
    ), added as (
      insert into team_members (company_id, team_id, member_id)
      select ${context.companyId}, ${teamId}, unnest(${memberIds}::uuid[])
      on conflict do nothing
      returning member_id
    )
    select member_id as id from removed union all select member_id from added
  `.execute(context.database);
  return rows.map(({ id }) => id);
}
