import { queryOptions } from '@tanstack/react-query';
import { listMembers, listTeams, type Member, type Team } from '../generated/index.ts';
import { fetchAllPages } from './pagination.ts';

export function fetchMembers(): Promise<Member[]> {
  return fetchAllPages((query) => listMembers({ query }));
}

export function fetchTeams(): Promise<Team[]> {
  return fetchAllPages((query) => listTeams({ query }));
}

export const membersQuery = queryOptions({ queryKey: ['members'], queryFn: fetchMembers });

export const teamsQuery = queryOptions({ queryKey: ['teams'], queryFn: fetchTeams });
