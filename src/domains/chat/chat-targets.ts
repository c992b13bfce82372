import { membersQuery } from '@/domains/members/members.service';
import { useProfile } from '@/domains/session/session.store';
import { type ChatThreadIdentity, type Member, openDirectThread } from '@/infrastructure/api/generated';
import { runMutation } from '@/infrastructure/cache/optimistic-mutation';
import { type QueryResult, useQuery } from '@/infrastructure/cache/use-query.hook';
import { matchesSearchText } from '@/infrastructure/i18n/search-text';
import { getThreadTitle } from './chat-format';
import { createChatListQuery, listCachedThreads } from './chat-queries';

/** A thread, or a colleague with whom there may be none yet. The latter has the colleague's id. */
export type ChatTarget = ChatThreadIdentity & { isColleague?: true };

/** A thread that is in the cached list opens without a request, and so also offline. */
export async function getDirectThread(memberId: string): Promise<ChatThreadIdentity> {
  const cachedThread = listCachedThreads().find(({ peer }) => peer?.id === memberId);
  if (cachedThread) return cachedThread;
  return runMutation({ request: openDirectThread({ path: { memberId } }), changes: { resource: 'chat_thread' } });
}

export function getTargetThread(target: ChatTarget): Promise<ChatThreadIdentity> {
  return target.isColleague ? getDirectThread(target.id) : Promise.resolve(target);
}

/** The active members besides the current one. */
export function useColleagues(): QueryResult<Member[]> {
  const currentMemberId = useProfile().member.id;
  const query = useQuery(membersQuery);
  return { ...query, data: query.data?.filter(({ id, status }) => status === 'active' && id !== currentMemberId) };
}

function searchCachedThreads(term: string): ChatThreadIdentity[] | undefined {
  const threads = listCachedThreads();
  return threads.length > 0 ? threads.filter((thread) => matchesSearchText(getThreadTitle(thread), term)) : undefined;
}

/**
 * The recent threads whose name contains `term`, then the other colleagues whose name does.
 * When the request fails, the threads come from the cached list.
 */
export function useChatTargets(term: string): QueryResult<ChatTarget[]> {
  const threadsQuery = useQuery(createChatListQuery(term));
  const { data: colleagues = [] } = useColleagues();
  const threads = threadsQuery.data?.items ?? (threadsQuery.error && searchCachedThreads(term));
  const colleagueTargets = colleagues
    .filter(({ id, name }) => matchesSearchText(name, term) && !threads?.some(({ peer }) => peer?.id === id))
    .map(({ id, name }): ChatTarget => ({
      id,
      kind: 'direct',
      name: null,
      peer: { id, name, isActive: true },
      isColleague: true,
    }));
  return { ...threadsQuery, data: threads && [...threads, ...colleagueTargets] };
}
