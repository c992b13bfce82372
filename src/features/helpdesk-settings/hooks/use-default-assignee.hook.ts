import { membersQuery } from '@/domains/members/members.service';
import type { Member } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';

/** Undefined also for a disabled member, to whom the server assigns nothing. */
export function useDefaultAssignee(memberId: string | null): Member | undefined {
  return useQuery(membersQuery).data?.find(({ id, status }) => id === memberId && status === 'active');
}
