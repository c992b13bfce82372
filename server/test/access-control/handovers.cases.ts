import { checkIn } from '../factories/attendance.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';

async function createAdminConversation(owner) {
  const conversation = await createTestConversation(owner);
  await owner.admin.client.patch(conversation.path, { assigneeId: owner.admin.id });
  return conversation;
}

export const accessCases = {
  getHandoverOffer: async (owner) => ({ privateText: (await createAdminConversation(owner)).id }),
  reassignConversations: async (owner) => {
    const conversation = await createAdminConversation(owner);
    await checkIn(owner.agent);
    return { body: { conversationIds: [conversation.id], assigneeId: owner.agent.id, note: '' } };
  },
};
