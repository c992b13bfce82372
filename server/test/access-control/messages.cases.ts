import { randomUUID } from 'node:crypto';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createConversationCase } from './inbox.cases.ts';

export const accessCases = {
  listRatings: createConversationCase(),
  getRatingRequest: 'no_record_id',
  submitRating: 'no_record_id',
  deleteReply: async (owner) => {
    const conversationId = (await createTestConversation(owner)).id;
    const messageId = randomUUID();
    await owner.admin.client.post(`/conversations/${conversationId}/messages`, { id: messageId, body: 'Hello' });
    return { params: { conversationId, messageId } };
  },
};
