import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestTag } from '../factories/tag.factory.ts';
import { createConversationCase } from './inbox.cases.ts';

export const accessCases = {
  listTags: async (owner) => ({ privateText: (await createTestTag(owner)).id }),
  createTag: 'no_record_id',
  markConversationUnread: createConversationCase(),
  listConversationActivity: createConversationCase(),
  updateConversations: async (owner) => ({
    body: { updates: [{ id: (await createTestConversation(owner)).id, changes: { status: 'closed' } }] },
  }),
};
