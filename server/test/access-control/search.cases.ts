import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestNote } from '../factories/note.factory.ts';

export const accessCases = {
  searchMessages: async (owner) => ({
    query: { term: 'order' },
    privateText: (await createTestConversation(owner)).id,
  }),
  searchNotes: async (owner) => {
    const note = await createTestNote(owner.admin, { conversationId: (await createTestConversation(owner)).id });
    return { query: { term: 'morning' }, privateText: note.id };
  },
};
