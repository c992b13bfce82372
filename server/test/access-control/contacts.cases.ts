import { createTestContact, createTestContactField } from '../factories/contact.factory.ts';

export function createContactCase(body?) {
  return async (owner) => ({ params: { contactId: (await createTestContact(owner)).id }, body });
}

function createFieldCase(body?) {
  return async (owner) => ({ params: { fieldId: (await createTestContactField(owner)).id }, body });
}

export const accessCases = {
  listContacts: async (owner) => ({ privateText: (await createTestContact(owner)).id }),
  getContactCounts: async (owner) => {
    await createTestContact(owner, { stage: 'customer' });
    return { privateText: '"customer":1' };
  },
  createContact: (owner) => ({ body: { id: crypto.randomUUID(), name: 'Tom Becker', ownerId: owner.agent.id } }),
  getContact: createContactCase(),
  updateContact: createContactCase({ version: 1, stage: 'customer' }),
  listContactFields: async (owner) => ({ privateText: (await createTestContactField(owner)).id }),
  createContactField: 'no_record_id',
  updateContactField: createFieldCase({ name: 'Terms' }),
  deleteContactField: createFieldCase(),
};
