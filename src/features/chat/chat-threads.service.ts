import { createChatListQuery, createChatThreadQuery } from '@/domains/chat/chat-queries';
import {
  addChatGroupMembers,
  type ChatReadReceipt,
  type ChatThread,
  createChatGroup,
  markChatThreadRead,
  type NewChatGroup,
  removeChatGroupMember,
  renameChatGroup,
  setChatThreadMuted,
} from '@/infrastructure/api/generated';
import { runMutation, updateQuery } from '@/infrastructure/cache/optimistic-mutation';
import { findQueryController } from '@/infrastructure/cache/query-registry';

/** Shows `values` in the list and in the thread until `request` ends. */
async function mutateThread(
  threadId: string,
  request: Promise<{ data: unknown }>,
  values?: Partial<ChatThread>,
): Promise<void> {
  await runMutation({
    request,
    changes: { resource: 'chat_thread', id: threadId },
    optimisticUpdates: values && [
      updateQuery(createChatThreadQuery(threadId), (thread) => ({ ...thread, ...values })),
      updateQuery(createChatListQuery(), (page) => ({
        ...page,
        items: page.items.map((thread) => (thread.id === threadId ? { ...thread, ...values } : thread)),
      })),
    ],
  });
}

export function saveChatReadState(threadId: string, lastReadSequence: number): Promise<void> {
  const request = markChatThreadRead({ path: { threadId }, body: { lastReadSequence } });
  return mutateThread(threadId, request, { unreadCount: 0 });
}

export function saveMutedState(threadId: string, isMuted: boolean): Promise<void> {
  return mutateThread(threadId, setChatThreadMuted({ path: { threadId }, body: { isMuted } }), { isMuted });
}

export function saveNewGroup(group: NewChatGroup): Promise<ChatThread> {
  return runMutation({ request: createChatGroup({ body: group }), changes: { resource: 'chat_thread' } });
}

export function saveGroupName(threadId: string, name: string): Promise<void> {
  return mutateThread(threadId, renameChatGroup({ path: { threadId }, body: { name } }), { name });
}

export function addGroupMembers(threadId: string, memberIds: string[]): Promise<void> {
  return mutateThread(threadId, addChatGroupMembers({ path: { threadId }, body: { memberIds } }));
}

export function removeGroupMember(threadId: string, memberId: string): Promise<void> {
  return mutateThread(threadId, removeChatGroupMember({ path: { threadId, memberId } }));
}

export function applyReadReceipt({ threadId, memberId, lastReadSequence }: ChatReadReceipt): void {
  const controller = findQueryController(createChatThreadQuery(threadId));
  // Queued, because a response that is in flight may predate the receipt and would replace it.
  void controller?.enqueueRequest(() => {
    controller.updateData((thread) => ({
      ...thread,
      members: thread.members.map((member) =>
        member.id === memberId && member.lastReadSequence < lastReadSequence ? { ...member, lastReadSequence } : member,
      ),
    }));
    return Promise.resolve(null);
  });
}
