import { createTestConversation } from '../factories/conversation.factory.ts';

export const accessCases = {
  getHome: async (owner) => ({ privateText: (await createTestConversation(owner)).id }),
};
