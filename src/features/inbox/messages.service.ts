import { applyThreadMessage, defineThreadQuery } from '@/domains/messaging/thread-query';
import { type CustomerMessage, listMessages } from '@/infrastructure/api/generated';
import { zCustomerMessage } from '@/infrastructure/api/generated/zod.gen';
import type { PaginatedQuery } from '@/infrastructure/cache/paginated-query';
import { invalidateQueries } from '@/infrastructure/cache/query-registry';

export function createMessagesQuery(conversationId: string): PaginatedQuery<CustomerMessage> {
  return defineThreadQuery({
    key: `messages:${conversationId}`,
    // Messages arrive whole over the socket.
    dependsOn: [],
    fetchPage: (query) => listMessages({ path: { conversationId }, query }),
    persistItemSchema: zCustomerMessage,
  });
}

export function applyCustomerMessage(message: CustomerMessage): void {
  applyThreadMessage(createMessagesQuery(message.conversationId), message);
  invalidateQueries({ resource: 'conversation', id: message.conversationId });
}
