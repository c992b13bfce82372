import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { selectTeams } from './team-editing.repository.ts';
import { replaceMemberTeams } from './teams.repository.ts';

export async function setMemberTeams(context: Context, memberId: string, teamIds: string[]): Promise<void> {
  const teamCount = await replaceMemberTeams(context, memberId, teamIds);
  if (teamCount !== new Set(teamIds).size) throw new ApiError('not_found', 'Team not found.');
}

export async function assertTeamsExist(context: Context, teamIds: string[]): Promise<void> {
  const teams = await selectTeams(context, teamIds);
  if (teams.length !== new Set(teamIds).size) throw new ApiError('not_found', 'Team not found.');
}
