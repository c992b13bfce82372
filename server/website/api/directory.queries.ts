import { queryOptions } from '@tanstack/react-query';
import { listMembers, listTeams } from '../generated/index.ts';
import { fetchAllPages } from './pagination.ts';

export const membersQuery = queryOptions({
  queryKey: ['members'],
  queryFn: () => fetchAllPages((query) => listMembers({ query })),
});

export const teamsQuery = queryOptions({
  queryKey: ['teams'],
  queryFn: () => fetchAllPages((query) => listTeams({ query })),
});
