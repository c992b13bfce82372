import { applyThreadMessage, defineThreadQuery, type ThreadQuery } from '@/domains/messaging/thread-query';
import { type CustomerMessage, deleteReply, listMessages, retryDelivery } from '@/infrastructure/api/generated';
import { zCustomerMessage } from '@/infrastructure/api/generated/zod.gen';
import { handleRemoteChange, invalidateQueries } from '@/infrastructure/cache/query-registry';

export function createMessagesQuery(conversationId: string, anchorSequence?: number): ThreadQuery<CustomerMessage> {
  return defineThreadQuery({
    key: `messages:${conversationId}`,
    anchorSequence,
    // Messages arrive whole over the socket.
    dependsOn: [],
    fetchPage: (query) => listMessages({ path: { conversationId }, query }),
    persistItemSchema: zCustomerMessage,
  });
}

/** For a message from a socket event. */
export function receiveCustomerMessage(message: CustomerMessage): void {
  applyThreadMessage(createMessagesQuery(message.conversationId), message);
  handleRemoteChange({ resource: 'conversation', id: message.conversationId });
}

/** For the response to the member's own request. */
export function applyCustomerMessage(message: CustomerMessage): void {
  applyThreadMessage(createMessagesQuery(message.conversationId), message);
  invalidateQueries({ resource: 'conversation', id: message.conversationId });
}

export async function deleteCustomerMessage({ id: messageId, conversationId }: CustomerMessage): Promise<void> {
  const { data: deletedMessage } = await deleteReply({ path: { conversationId, messageId } });
  applyCustomerMessage(deletedMessage);
}

export async function retryCustomerMessage(messageId: string): Promise<void> {
  const { data: pendingMessage } = await retryDelivery({ path: { messageId } });
  applyCustomerMessage(pendingMessage);
}
