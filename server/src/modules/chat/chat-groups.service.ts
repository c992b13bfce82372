import { randomUUID } from 'node:crypto';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { deleteNotifications } from '../notifications/notifications.service.ts';
import { deleteMembership } from './chat-memberships.repository.ts';
import type { ChatActivity } from './chat-message-details.schemas.ts';
import { postChatMessage } from './chat-messages.service.ts';
import {
  type ChatThreadRow,
  deleteChatThreadRow,
  findChatThreadRow,
  insertChatThread,
  updateChatThreadRow,
} from './chat-threads.repository.ts';
import { type ChatThreadDetail, MAX_GROUP_MEMBER_COUNT, type NewChatGroup } from './chat-threads.schemas.ts';
import { addThreadMembers, getChatThread, getChatThreadForUpdate } from './chat-threads.service.ts';
import { emitChatThreadChanged } from './chat.events.ts';
import { assertCanRemoveMember } from './chat.policy.ts';

async function getGroupForUpdate(context: Context, threadId: string): Promise<ChatThreadRow> {
  const thread = await getChatThreadForUpdate(context, threadId);
  if (thread.kind !== 'group')
    throw new ApiError('invalid_input', 'threadId: expected a group, received a direct thread.');
  return thread;
}

async function postActivity(context: Context, group: ChatThreadRow, activity: ChatActivity): Promise<void> {
  await postChatMessage(context, group.id, { id: randomUUID(), type: 'activity', body: '', details: { activity } });
  emitChatThreadChanged(context, group);
}

function assertWithinMemberLimit(memberCount: number): void {
  if (memberCount <= MAX_GROUP_MEMBER_COUNT) return;
  throw new ApiError('chat_group_full', `A group has at most ${MAX_GROUP_MEMBER_COUNT} members.`);
}

export async function createChatGroup(context: RequestContext, values: NewChatGroup): Promise<ChatThreadDetail> {
  const { id, name } = values;
  const emptyGroup = await insertChatThread(context, { id, kind: 'group', name });
  if (!emptyGroup) {
    const existingThread = await findChatThreadRow(context, id);
    const isRetry = existingThread?.kind === 'group' && existingThread.createdBy === context.actor.id;
    if (!isRetry) throw new ApiError('id_conflict', 'The id belongs to another chat thread.');
    return getChatThread(context, id);
  }

  const memberIds = [...new Set([context.actor.id, ...values.memberIds])];
  if (memberIds.length < 3) throw new ApiError('invalid_input', 'memberIds: expected two or more other members.');
  assertWithinMemberLimit(memberIds.length);
  await postActivity(context, await addThreadMembers(context, emptyGroup, memberIds), { type: 'created' });
  return getChatThread(context, id);
}

export async function renameChatGroup(
  context: RequestContext,
  threadId: string,
  name: string,
): Promise<ChatThreadDetail> {
  const group = await getGroupForUpdate(context, threadId);
  if (name !== group.name) {
    updateChatThreadRow(context, group.id, { name });
    await postActivity(context, group, { type: 'renamed', name });
  }
  return getChatThread(context, group.id);
}

/** New members can read the group's history, which does not count as unread. */
export async function addChatGroupMembers(
  context: RequestContext,
  threadId: string,
  requestedIds: string[],
): Promise<ChatThreadDetail> {
  const group = await getGroupForUpdate(context, threadId);
  const memberIds = [...new Set(requestedIds)].filter((memberId) => !group.memberIds.includes(memberId));
  if (memberIds.length > 0) {
    assertWithinMemberLimit(group.memberIds.length + memberIds.length);
    await postActivity(context, await addThreadMembers(context, group, memberIds), { type: 'added', memberIds });
  }
  return getChatThread(context, group.id);
}

/** Removing oneself is leaving. The last member to leave deletes the group with its messages and files. */
export async function removeChatGroupMember(
  context: RequestContext,
  threadId: string,
  memberId: string,
): Promise<void> {
  const group = await getGroupForUpdate(context, threadId);
  assertCanRemoveMember(context, group, memberId);
  if (!group.memberIds.includes(memberId)) return;

  const isLeaving = memberId === context.actor.id;
  await postActivity(context, group, isLeaving ? { type: 'left' } : { type: 'removed', memberIds: [memberId] });
  await deleteMembership(context, group.id, memberId);
  await deleteNotifications(context, { entityId: group.id, memberId });
  if (group.memberIds.length === 1) await deleteChatThreadRow(context, group.id);
}
