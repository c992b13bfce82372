import { randomUUID } from 'node:crypto';
import { createTestGroup, sendTestChatMessage } from '../factories/chat.factory.ts';

function createChatCase(getRequest = () => ({})) {
  return async (owner) => {
    const group = await createTestGroup(owner.admin, [owner.agent, owner.member], 'Payroll planning');
    const message = await sendTestChatMessage(owner.admin, group, { body: 'The bonus is approved.' });
    return { params: { threadId: group.id, messageId: message.id, memberId: owner.member.id }, ...getRequest(owner) };
  };
}

export const accessCases = {
  listChatThreads: createChatCase(() => ({ privateText: 'Payroll planning' })),
  searchChatMessages: createChatCase(() => ({ query: { term: 'bonus' }, privateText: 'is approved' })),
  getOnlineMembers: 'no_record_id',
  getChatCounts: 'no_record_id',
  openDirectThread: createChatCase(),
  createChatGroup: (owner) => ({
    body: { id: randomUUID(), name: 'Deliveries', memberIds: [owner.agent.id, owner.member.id] },
  }),
  getChatThread: createChatCase(),
  renameChatGroup: createChatCase(() => ({ body: { name: 'Payroll' } })),
  addChatGroupMembers: createChatCase((owner) => ({ body: { memberIds: [owner.manager.id] } })),
  removeChatGroupMember: createChatCase(),
  markChatThreadRead: createChatCase(() => ({ body: { lastReadSequence: 1 } })),
  setChatThreadMuted: createChatCase(() => ({ body: { isMuted: true } })),
  listChatMessages: createChatCase(),
  listChatFiles: createChatCase(),
  sendChatMessage: createChatCase(() => ({ body: { id: randomUUID(), body: 'Hello' } })),
  deleteChatMessage: createChatCase(),
  setChatReaction: createChatCase(() => ({ body: { emoji: '👍' } })),
};
