import { randomUUID } from 'node:crypto';
import { openTestDirectThread } from '../factories/chat.factory.ts';
import { createTestDirectory, createTestDocument } from '../factories/document.factory.ts';
import { uploadTestFile } from '../factories/file.factory.ts';

function createDocumentCase(body?) {
  return async (owner) => ({ params: { documentId: (await createTestDocument(owner.admin)).id }, body });
}

function createDirectoryCase(body?) {
  return async (owner) => ({ params: { directoryId: (await createTestDirectory(owner.admin)).id }, body });
}

async function createListCase(owner) {
  const { id } = await createTestDocument(owner.admin);
  await owner.admin.client.put(`/documents/${id}/view`);
  return { privateText: id };
}

export const accessCases = {
  searchDocuments: createListCase,
  listRecentDocuments: createListCase,
  listDirectoryEntries: createListCase,
  lookUpDocuments: async (owner) => {
    const { id } = await createTestDocument(owner.admin);
    return { body: { documentIds: [id] }, privateText: id };
  },
  getDocument: createDocumentCase(),
  recordDocumentView: createDocumentCase(),
  shareDocument: async (owner) => ({
    params: { documentId: (await createTestDocument(owner.admin)).id },
    body: { id: randomUUID(), threadId: (await openTestDirectThread(owner.admin, owner.member)).id },
  }),
  createDocument: async (owner) => ({
    body: {
      id: randomUUID(),
      directoryId: (await createTestDirectory(owner.admin)).id,
      storageKey: await uploadTestFile(owner.admin),
      visibleToTeamIds: [],
    },
  }),
  updateDocument: createDocumentCase({ name: 'Prices' }),
  deleteDocument: createDocumentCase(),
  getDocumentDirectory: createDirectoryCase(),
  createDocumentDirectory: async (owner) => ({
    body: { id: randomUUID(), name: 'Contracts', parentId: (await createTestDirectory(owner.admin)).id },
  }),
  updateDocumentDirectory: createDirectoryCase({ name: 'Trade' }),
  deleteDocumentDirectory: createDirectoryCase(),
};
