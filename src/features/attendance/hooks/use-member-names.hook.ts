import { membersQuery } from '@/domains/members/members.service';
import { useQuery } from '@/infrastructure/cache/use-query.hook';

/** Returns a function from a member's id to the name, which is empty while the members load. */
export function useMemberNames(): (memberId: string | null) => string {
  const members = useQuery(membersQuery).data;
  return (memberId) => members?.find(({ id }) => id === memberId)?.name ?? '';
}
