import { applyThreadMessage, defineThreadQuery, type ThreadQuery } from '@/domains/messaging/thread-query';
import {
  type ChatMessage,
  type ChatMessageMatch,
  deleteChatMessage,
  listChatFiles,
  listChatMessages,
  type ReactionEmoji,
  searchChatMessages,
  setChatReaction,
} from '@/infrastructure/api/generated';
import { zChatMessage } from '@/infrastructure/api/generated/zod.gen';
import { runMutation, updateQueries } from '@/infrastructure/cache/optimistic-mutation';
import { definePaginatedQuery, type Page, type PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import { findQueryController, invalidateQueries } from '@/infrastructure/cache/query-registry';
import { createChatThreadQuery } from './chat-queries';

export function getChatDraftKey(threadId: string): string {
  return `chat:${threadId}`;
}

export function createChatMessagesQuery(threadId: string, anchorSequence?: number): ThreadQuery<ChatMessage> {
  return defineThreadQuery({
    key: `chat-messages:${threadId}`,
    anchorSequence,
    // Messages arrive whole over the socket, except those that a member's erasure changes.
    dependsOn: [{ resource: 'member' }],
    fetchPage: (query) => listChatMessages({ path: { threadId }, query }),
    persistItemSchema: zChatMessage,
  });
}

export function createChatFilesQuery(threadId: string): PaginatedQuery<ChatMessage> {
  return definePaginatedQuery({
    key: `chat-files:${threadId}`,
    dependsOn: [{ resource: 'chat_thread', id: threadId }],
    fetchPage: (query) => listChatFiles({ path: { threadId }, query }),
  });
}

export function createChatSearchQuery(term: string): PaginatedQuery<ChatMessageMatch> {
  return definePaginatedQuery({
    key: `chat-search:${term}`,
    dependsOn: [{ resource: 'chat_thread' }],
    fetchPage: (pageQuery) => searchChatMessages({ query: { ...pageQuery, term } }),
  });
}

export function applyChatMessage(message: ChatMessage): void {
  const { threadId, sequence } = message;
  applyThreadMessage(createChatMessagesQuery(threadId), message);
  // A thread that is off screen does not refetch, and needs this for its "New messages" line when it next opens.
  findQueryController(createChatThreadQuery(threadId))?.updateData((thread) => ({
    ...thread,
    lastSequence: Math.max(thread.lastSequence, sequence),
  }));
  invalidateQueries({ resource: 'chat_thread', id: threadId });
}

export async function deleteOwnMessage({ id: messageId, threadId }: ChatMessage): Promise<void> {
  applyChatMessage((await deleteChatMessage({ path: { threadId, messageId } })).data);
}

/** Replaces the member's reaction with `selectedEmoji`, or removes it when it is already that one. */
export async function toggleReaction(
  message: ChatMessage,
  memberId: string,
  selectedEmoji: ReactionEmoji,
): Promise<void> {
  const { id: messageId, threadId } = message;
  const ownReaction = message.reactions.find((reaction) => reaction.memberId === memberId);
  const emoji = ownReaction?.emoji === selectedEmoji ? null : selectedEmoji;
  const otherReactions = message.reactions.filter((reaction) => reaction !== ownReaction);
  const reactions = emoji ? [...otherReactions, { memberId, emoji }] : otherReactions;

  const updatedMessage = await runMutation({
    request: setChatReaction({ path: { threadId, messageId }, body: { emoji } }),
    changes: { resource: 'chat_thread', id: threadId },
    optimisticUpdates: updateQueries<Page<ChatMessage>>(createChatMessagesQuery(threadId).key, (page) => ({
      ...page,
      items: page.items.map((item) => (item.id === messageId ? { ...item, reactions } : item)),
    })),
  });
  applyChatMessage(updatedMessage);
}
