import { createTestConversation } from '../factories/conversation.factory.ts';

export const accessCases = {
  getWidgetConfig: 'public',
  createWebchatSession: 'public',
  sendVisitorMessage: 'no_record_id',
  markRepliesRead: 'no_record_id',
  listVisitorMessages: async (owner) => {
    const { visitor, firstMessage } = await createTestConversation(owner);
    return { ownerClient: visitor.client, privateText: firstMessage.id };
  },
};
