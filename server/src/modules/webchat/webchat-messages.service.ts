import type { Page, PageQuery } from '../../infrastructure/http/pagination.ts';
import { receiveCustomerMessage } from '../messages/inbound-messages.service.ts';
import { emitUpdatedMessage } from '../messages/messages.events.ts';
import { selectMessagePage, updateRepliesAsRead } from '../messages/messages.repository.ts';
import { findVisitorConversationId } from './webchat.repository.ts';
import { convertToVisitorMessage, type NewVisitorMessage, type VisitorMessage } from './webchat.schemas.ts';
import type { VisitorContext } from './webchat-sessions.service.ts';

export async function listVisitorMessages(context: VisitorContext, query: PageQuery): Promise<Page<VisitorMessage>> {
  const conversationId = await findVisitorConversationId(context, context.visitor.id);
  if (!conversationId) return { items: [], nextCursor: null };

  const { items, nextCursor } = await selectMessagePage(context, conversationId, query);
  return { items: items.map(convertToVisitorMessage), nextCursor };
}

export async function sendVisitorMessage(
  context: VisitorContext,
  { id, body, storageKeys }: NewVisitorMessage,
): Promise<VisitorMessage> {
  const { visitor } = context;
  const message = await receiveCustomerMessage(context, {
    id,
    externalId: id,
    channel: { id: visitor.channelId, type: 'webchat' },
    sender: { externalId: visitor.id, name: visitor.name, unverifiedEmail: visitor.email },
    body,
    storageKeys,
    uploaderId: visitor.id,
    sentAt: context.clock.now(),
  });
  return convertToVisitorMessage(message);
}

export async function markRepliesRead(context: VisitorContext, lastReadSequence: number): Promise<void> {
  const conversationId = await findVisitorConversationId(context, context.visitor.id);
  if (!conversationId) return;
  for (const reply of await updateRepliesAsRead(context, conversationId, lastReadSequence)) {
    emitUpdatedMessage(context, reply);
  }
}
