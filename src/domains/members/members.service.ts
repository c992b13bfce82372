import { z } from 'zod';
import { listMembers, type Member } from '@/infrastructure/api/generated';
import { zMember } from '@/infrastructure/api/generated/zod.gen';
import { fetchAllItems } from '@/infrastructure/cache/paginated-query';
import type { Query } from '@/infrastructure/cache/query';

/** Every member of the company, disabled ones included, in name order. */
export const membersQuery: Query<Member[]> = {
  key: 'members',
  dependsOn: [{ resource: 'member' }],
  fetchData: () => fetchAllItems((query) => listMembers({ query })),
  persistSchema: z.array(zMember),
};
