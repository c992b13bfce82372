import { z } from 'zod';
import { listTeams, type Team } from '@/infrastructure/api/generated';
import { zTeam } from '@/infrastructure/api/generated/zod.gen';
import { fetchAllItems } from '@/infrastructure/cache/paginated-query';
import type { Query } from '@/infrastructure/cache/query';

/** Every team of the company, in name order. */
export const teamsQuery: Query<Team[]> = {
  key: 'teams',
  dependsOn: [{ resource: 'member' }],
  fetchData: () => fetchAllItems((query) => listTeams({ query })),
  persistSchema: z.array(zTeam),
};
