import { getOnlineMembers, type OnlineMembers } from '@/infrastructure/api/generated';
import type { Query } from '@/infrastructure/cache/query';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useIsOnline } from '@/infrastructure/network/network.store';

const onlineMembersQuery: Query<OnlineMembers> = {
  key: 'online-members',
  dependsOn: [{ resource: 'online_members' }],
  fetchData: () => getOnlineMembers(),
};

/** Who has the app open. The list is empty while this phone is offline, since it cannot know. */
export function useOnlineMemberIds(): string[] {
  const { data } = useQuery(onlineMembersQuery);
  return useIsOnline() && data ? data.memberIds : [];
}
