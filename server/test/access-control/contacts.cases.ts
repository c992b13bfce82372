import {
  buildMergeInput,
  createTestContact,
  createTestContactField,
  mergeTestContacts,
} from '../factories/contact.factory.ts';
import { createTestTag } from '../factories/tag.factory.ts';

function createContactCase(body?) {
  return async (owner) => ({ params: { contactId: (await createTestContact(owner)).id }, body });
}

function createFieldCase(body?) {
  return async (owner) => ({ params: { fieldId: (await createTestContactField(owner)).id }, body });
}

function createTagCase(body?) {
  return async (owner) => ({ params: { tagId: (await createTestTag(owner)).id }, body });
}

function createDuplicates(owner) {
  return Promise.all([createTestContact(owner), createTestContact(owner)]);
}

async function createPairCase(owner) {
  return { body: buildMergeInput(...(await createDuplicates(owner))) };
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
  updateContactTags: createContactCase({ addTagIds: [] }),
  getContactOverview: createContactCase(),
  listContactTimeline: createContactCase(),
  listContactConversations: createContactCase(),
  setContactBlocked: createContactCase({ isBlocked: true }),
  deleteContact: createContactCase(),
  restoreContact: createContactCase(),
  exportContactData: createContactCase(),
  eraseContact: createContactCase(),
  listContactDuplicates: async (owner) => ({ privateText: (await createDuplicates(owner))[0].id }),
  countContactDuplicates: async (owner) => {
    await createDuplicates(owner);
    return { privateText: '"count":1' };
  },
  dismissContactDuplicate: createPairCase,
  mergeContacts: createPairCase,
  undoContactMerge: async (owner) => ({
    params: { mergeId: (await mergeTestContacts(owner, ...(await createDuplicates(owner)))).id },
  }),
  updateTag: createTagCase({ name: 'Trade', tone: 'teal' }),
  deleteTag: createTagCase(),
  listContactFields: async (owner) => ({ privateText: (await createTestContactField(owner)).id }),
  createContactField: 'no_record_id',
  updateContactField: createFieldCase({ name: 'Terms' }),
  deleteContactField: createFieldCase(),
};
