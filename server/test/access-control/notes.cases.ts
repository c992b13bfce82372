import { randomUUID } from 'node:crypto';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestNote } from '../factories/note.factory.ts';

function createNoteCase(body?) {
  return async (owner) => {
    const note = await createTestNote(owner.admin, { conversationId: (await createTestConversation(owner)).id });
    return { params: { noteId: note.id }, body };
  };
}

export const accessCases = {
  listNotes: async (owner) => ({ query: { contactId: (await createTestConversation(owner)).contactId } }),
  getNoteSummary: async (owner) => ({ query: { conversationId: (await createTestConversation(owner)).id } }),
  createNote: async (owner) => ({
    body: { id: randomUUID(), conversationId: (await createTestConversation(owner)).id, body: 'Call first.' },
  }),
  updateNote: createNoteCase({ isPinned: true }),
  deleteNote: createNoteCase(),
};
