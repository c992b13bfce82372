import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { requireRecord } from '../../infrastructure/http/api-error.ts';
import { emitResourceChanged } from '../../infrastructure/realtime/resource-changed.ts';
import { getMemberRoom } from '../../infrastructure/realtime/rooms.ts';
import type { IdentityRow } from '../contacts/identities.repository.ts';
import { markNotificationsRead } from '../notifications/notifications.service.ts';
import { advanceLastReadSequence, upsertUnreadMark } from './conversation-reads.repository.ts';
import { findConversationDetail } from './conversation-view.repository.ts';
import {
  type ConversationRow,
  findConversationForUpdate,
  findConversationRow,
  insertConversation,
} from './conversations.repository.ts';
import type { ConversationDetail } from './conversations.schemas.ts';

export async function getConversation(context: RequestContext, conversationId: string): Promise<ConversationDetail> {
  return requireRecord(await findConversationDetail(context, conversationId), 'Conversation');
}

export async function getConversationRow(context: Context, conversationId: string): Promise<ConversationRow> {
  return requireRecord(await findConversationRow(context, conversationId), 'Conversation');
}

/** Every write to a conversation or its messages takes this row lock first. */
export async function getConversationForUpdate(context: Context, conversationId: string): Promise<ConversationRow> {
  return requireRecord(await findConversationForUpdate(context, conversationId), 'Conversation');
}

/** The caller appends the first message in the same transaction: a conversation is never empty. */
export async function createConversation(
  context: Context,
  channelId: string,
  identity: IdentityRow,
): Promise<ConversationRow> {
  const { id: identityId, contactId, channel } = identity;
  const conversation = await insertConversation(context, { identityId, contactId, channel, channelId });
  recordDomainEvent(context, { type: 'conversation.created', entityId: conversation.id, data: { channel } });
  return conversation;
}

function emitReadStateChanged(context: RequestContext, conversationId: string): void {
  emitResourceChanged(context, getMemberRoom(context.actor.id), { resource: 'conversation', id: conversationId });
}

export async function markConversationRead(
  context: RequestContext,
  conversationId: string,
  lastReadSequence: number,
): Promise<void> {
  const { lastSequence } = await getConversationRow(context, conversationId);
  const hasAdvanced = await advanceLastReadSequence(context, conversationId, Math.min(lastReadSequence, lastSequence));
  if (!hasAdvanced) return;
  emitReadStateChanged(context, conversationId);
  await markNotificationsRead(context, { entityId: conversationId, type: 'customer_message' });
}

/** The mark is the actor's own, and lasts until they next read the conversation. */
export async function markConversationUnread(context: RequestContext, conversationId: string): Promise<void> {
  const { id } = await getConversationRow(context, conversationId);
  await upsertUnreadMark(context, id);
  emitReadStateChanged(context, id);
}
