import { createTestEmailChannel, createTestEmailConversation } from '../factories/email.factory.ts';

export const accessCases = {
  getEmailReplyDefaults: async (owner) => {
    const conversation = await createTestEmailConversation(owner, await createTestEmailChannel(owner));
    return { params: { conversationId: conversation.id } };
  },
};
