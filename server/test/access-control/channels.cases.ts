import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';

function createChannelCase(body?) {
  return (owner) => ({ params: { channelId: owner.webchatChannel.id }, body });
}

export const accessCases = {
  listChannelSummaries: (owner) => ({ privateText: owner.webchatChannel.id }),
  createChannel: 'no_record_id',
  getChannel: createChannelCase(),
  updateChannel: createChannelCase({ type: 'webchat', name: 'Shop', settings: {} }),
  testChannel: createChannelCase(),
  disconnectChannel: createChannelCase(),
  retryDelivery: async (owner) => {
    const reply = await sendTestReply(owner.agent, await createTestConversation(owner));
    return { params: { messageId: reply.body.id } };
  },
};
