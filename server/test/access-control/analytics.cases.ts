import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';

const params = { metricKey: 'first_reply_time' };

async function createReply(owner) {
  const conversation = await createTestConversation(owner);
  await sendTestReply(owner.agent, conversation);
  return conversation;
}

export const accessCases = {
  getAnalytics: async (owner) => {
    await createReply(owner);
    return { query: { range: '7d' }, privateText: '"key":"first_reply_time","value":0' };
  },
  listMetricGroups: async (owner) => {
    await createReply(owner);
    return { params, query: { range: '7d', dimension: 'member' }, privateText: owner.agent.id };
  },
  listMetricRecords: async (owner) => ({ params, query: { range: '7d' }, privateText: (await createReply(owner)).id }),
};
