import type { CallTarget } from '@/domains/calls/current-call.store';
import { getThreadTitle } from '@/domains/chat/chat-format';
import type { ChatThreadIdentity } from '@/infrastructure/api/generated';

export function getCallTarget(thread: ChatThreadIdentity): CallTarget {
  return { threadId: thread.id, title: getThreadTitle(thread), memberId: thread.peer?.id ?? null };
}
