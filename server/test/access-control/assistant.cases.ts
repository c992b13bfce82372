import { createTestProposal, getTestAnswer, uploadTestClip } from '../factories/assistant.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';

async function createProposalCase(owner) {
  return { params: { proposalId: (await createTestProposal(owner.admin)).id } };
}

export const accessCases = {
  getAssistantStatus: 'no_record_id',
  sendAssistantMessage: 'no_record_id',
  clearAssistantHistory: 'no_record_id',
  listAssistantMessages: async (owner) => ({ privateText: (await getTestAnswer(owner.admin, 'Plan my day')).id }),
  confirmProposal: createProposalCase,
  dismissProposal: createProposalCase,
  transcribeClip: async (owner) => ({ body: { storageKey: await uploadTestClip(owner.admin) } }),
  runWritingTask: async (owner) => ({
    params: { conversationId: (await createTestConversation(owner)).id },
    body: { task: { type: 'draft' } },
  }),
};
