import { checkedInMembersQuery } from '@/domains/attendance/attendance.service';
import { membersQuery } from '@/domains/members/members.service';
import { useProfile } from '@/domains/session/session.store';
import type { Member } from '@/infrastructure/api/generated';
import { type QueryResult, useQuery } from '@/infrastructure/cache/use-query.hook';

export function useCheckedInColleagues(): QueryResult<Member[]> {
  const currentMemberId = useProfile().member.id;
  const members = useQuery(membersQuery);
  const checkedIn = useQuery(checkedInMembersQuery);
  const checkedInIds = checkedIn.data && new Set(checkedIn.data.memberIds);

  return {
    data: checkedInIds && members.data?.filter(({ id }) => id !== currentMemberId && checkedInIds.has(id)),
    error: checkedIn.error ?? members.error,
    refetch: async () => {
      await Promise.all([members.refetch(), checkedIn.refetch()]);
    },
  };
}
