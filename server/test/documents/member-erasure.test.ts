import { beforeEach, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestDocument, listNames } from '../factories/document.factory.ts';
import { eraseTestMember } from '../factories/member-erasure.factory.ts';
import { listTablesContaining } from '../support/table-search.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
  const { id } = await createTestDocument(company.manager);
  await company.manager.client.put(`/documents/${id}/view`);
});

it('erases which documents a member opened', async () => {
  expect(await listTablesContaining([company.manager.id])).toContain('document_views');

  await eraseTestMember(company, company.manager);

  expect(await listTablesContaining([company.manager.id])).not.toContain('document_views');
});

it("keeps the company's documents that an erased member uploaded", async () => {
  await eraseTestMember(company, company.manager);

  expect(await listNames(company.member, '/documents')).toEqual(['Price list.pdf']);
});
