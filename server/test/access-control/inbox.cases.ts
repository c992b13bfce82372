import { randomUUID } from 'node:crypto';
import { createTestConversation } from '../factories/conversation.factory.ts';

export function createConversationCase(body?) {
  return async (owner) => ({ params: { conversationId: (await createTestConversation(owner)).id }, body });
}

export const accessCases = {
  listChannels: (owner) => ({ privateText: owner.webchatChannel.id }),
  listConversations: async (owner) => ({ privateText: (await createTestConversation(owner)).id }),
  getConversationCounts: async (owner) => {
    await createTestConversation(owner);
    return { privateText: '"all":1' };
  },
  getConversation: createConversationCase(),
  updateConversation: createConversationCase({ status: 'closed' }),
  markConversationRead: createConversationCase({ lastReadSequence: 1 }),
  listMessages: createConversationCase(),
  sendReply: createConversationCase({ id: randomUUID(), body: 'Hello' }),
};
