import { listCheckedInMembers } from '@/infrastructure/api/generated';
import type { Query } from '@/infrastructure/cache/query';

export const checkedInMembersQuery: Query<{ memberIds: string[] }> = {
  key: 'attendance:checked-in',
  dependsOn: [{ resource: 'team_attendance' }, { resource: 'member' }],
  fetchData: () => listCheckedInMembers(),
};
