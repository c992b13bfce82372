import { randomUUID } from 'node:crypto';
import { createTestImport, previewTestImport } from '../factories/contact-import.factory.ts';
import { uploadTestFile } from '../factories/file.factory.ts';

async function buildImportRequest(owner) {
  return { params: { importId: (await createTestImport(owner.admin)).id } };
}

export const accessCases = {
  exportContacts: 'no_record_id',
  listContactImports: async (owner) => ({ privateText: (await createTestImport(owner.admin)).id }),
  createContactImport: async (owner) => ({
    body: { id: randomUUID(), storageKey: await uploadTestFile(owner.admin, { content: 'Name\nTom Becker' }) },
  }),
  getContactImport: buildImportRequest,
  listContactImportRows: buildImportRequest,
  deleteContactImport: buildImportRequest,
  previewContactImport: async (owner) => {
    const { id, mapping } = await createTestImport(owner.admin);
    return { params: { importId: id }, body: mapping };
  },
  startContactImport: async (owner) => ({ params: { importId: (await previewTestImport(owner.admin)).id } }),
};
