import { randomUUID } from 'node:crypto';
import { createTestConversation } from '../factories/conversation.factory.ts';

export const accessCases = {
  deleteReply: async (owner) => {
    const conversationId = (await createTestConversation(owner)).id;
    const messageId = randomUUID();
    await owner.admin.client.post(`/conversations/${conversationId}/messages`, { id: messageId, body: 'Hello' });
    return { params: { conversationId, messageId } };
  },
};
