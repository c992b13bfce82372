import { queryOptions } from '@tanstack/react-query';
import { fetchMembers, fetchTeams } from '../../api/directory.queries.ts';
import type { Member, Team } from '../../generated/index.ts';

export type TeamRow = Team & { members: Member[] };

async function fetchTeamRows(): Promise<TeamRow[]> {
  const [teams, members] = await Promise.all([fetchTeams(), fetchMembers()]);
  return teams.map((team) => ({ ...team, members: members.filter(({ teamIds }) => teamIds.includes(team.id)) }));
}

export const teamRowsQuery = queryOptions({ queryKey: ['team-rows'], queryFn: fetchTeamRows });
