import { createTestContact } from '../factories/contact.factory.ts';

export const accessCases = {
  getContactErasureCount: async (owner) => {
    await owner.manager.client.post(`${(await createTestContact(owner)).path}/erase`);
    return { privateText: '"count":1' };
  },
  findExistingRecords: async (owner) => {
    const { id } = await createTestContact(owner);
    return { body: { ids: [id] }, privateText: id };
  },
};
