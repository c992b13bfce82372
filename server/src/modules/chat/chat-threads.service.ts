import { randomUUID } from 'node:crypto';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { emitSocketEvent } from '../../infrastructure/realtime/socket-event.ts';
import { markNotificationsRead } from '../notifications/notifications.service.ts';
import { advanceChatReadSequence, insertMemberships, updateMutedState } from './chat-memberships.repository.ts';
import { findChatThreadDetail } from './chat-thread-view.repository.ts';
import {
  type ChatThreadRow,
  findChatThreadForUpdate,
  findChatThreadRow,
  insertChatThread,
  selectDirectThread,
} from './chat-threads.repository.ts';
import type { ChatThreadDetail } from './chat-threads.schemas.ts';
import { emitChatThreadChanged, listChatRooms, messageReadEvent } from './chat.events.ts';
import { requireThreadAccess } from './chat.policy.ts';

export async function getChatThread(context: RequestContext, threadId: string): Promise<ChatThreadDetail> {
  return requireRecord(await findChatThreadDetail(context, threadId), 'Chat thread');
}

export async function getChatThreadRow(context: Context, threadId: string): Promise<ChatThreadRow> {
  return requireThreadAccess(context, await findChatThreadRow(context, threadId));
}

/** Every write to a thread or its messages takes this row lock first. */
export async function getChatThreadForUpdate(context: Context, threadId: string): Promise<ChatThreadRow> {
  return requireThreadAccess(context, await findChatThreadForUpdate(context, threadId));
}

/** `memberIds` are distinct and not yet in the thread. */
export async function addThreadMembers(
  context: Context,
  thread: ChatThreadRow,
  memberIds: string[],
): Promise<ChatThreadRow> {
  const addedCount = await insertMemberships(context, thread, memberIds);
  if (addedCount < memberIds.length) throw new ApiError('not_found', 'Active member not found.');
  return { ...thread, memberIds: [...thread.memberIds, ...memberIds] };
}

/** Returns the one direct thread of the actor and `memberId`, and creates it when they have none. */
export async function openDirectThread(context: RequestContext, memberId: string): Promise<ChatThreadRow> {
  if (memberId === context.actor.id) throw new ApiError('invalid_input', 'memberId: expected another member.');
  const directMemberIds = [context.actor.id, memberId].sort();
  const newThread = await insertChatThread(context, { id: randomUUID(), kind: 'direct', directMemberIds });
  if (!newThread) return selectDirectThread(context, directMemberIds);
  return addThreadMembers(context, newThread, directMemberIds);
}

export async function markChatThreadRead(context: RequestContext, threadId: string, sequence: number): Promise<void> {
  const thread = await getChatThreadRow(context, threadId);
  const lastReadSequence = Math.min(sequence, thread.lastSequence);
  if (!(await advanceChatReadSequence(context, thread.id, lastReadSequence))) return;

  const receipt = { threadId: thread.id, memberId: context.actor.id, lastReadSequence };
  emitSocketEvent(context, messageReadEvent, listChatRooms(thread), receipt);
  await markNotificationsRead(context, { entityId: thread.id });
}

export async function setChatThreadMuted(context: RequestContext, threadId: string, isMuted: boolean): Promise<void> {
  const { id } = await getChatThreadRow(context, threadId);
  await updateMutedState(context, id, isMuted);
  emitChatThreadChanged(context, { id, memberIds: [context.actor.id] });
}
