import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import {
  createRestrictedDocument,
  createTestDirectory,
  createTestDocument,
  listNames,
} from '../factories/document.factory.ts';
import { server } from '../support/test-server.ts';

let company;
let directory;
let document;

beforeEach(async () => {
  company = await createTestCompany();
  directory = await createTestDirectory(company.admin, 'Payroll');
  document = await createRestrictedDocument(company, { directoryId: directory.id });
});

describe('a document that is restricted to a team', () => {
  it.each([
    ['a member of the team', 'agent', 200],
    ['a manager outside the team', 'manager', 200],
    ['a member outside the team', 'member', 404],
  ])('answers %s', async (_description, role, expectedStatus) => {
    expect((await company[role].client.get(`/documents/${document.id}`)).status).toBe(expectedStatus);
  });

  it('leaves the recent documents of a member who leaves the team', async () => {
    await company.agent.client.put(`/documents/${document.id}/view`);

    await company.admin.client.patch(`/members/${company.agent.id}`, { teamIds: [] });

    expect(await listNames(company.agent, '/documents/recent')).toEqual([]);
  });

  it('stays hidden when its only team is deleted', async () => {
    await server.runtime.database.deleteFrom('teams').where('companyId', '=', company.id).execute();

    expect((await company.member.client.get(`/documents/${document.id}`)).status).toBe(404);
  });

  it('becomes visible to everyone without teams', async () => {
    await company.manager.client.patch(`/documents/${document.id}`, { visibleToTeamIds: [] });

    expect((await company.member.client.get(`/documents/${document.id}`)).status).toBe(200);
  });
});

describe('a member outside the team', () => {
  it('cannot download the file', async () => {
    expect((await company.member.client.get(`/files/${document.storageKey}`)).status).toBe(404);
  });

  it('does not find it by search', async () => {
    expect(await listNames(company.member, '/documents?term=Salaries')).toEqual([]);
  });

  it('does not find it by id', async () => {
    const response = await company.member.client.post('/documents/lookup', { documentIds: [document.id] });

    expect(response.body).toEqual([]);
  });

  it('does not see a directory that has only hidden documents', async () => {
    expect(await listNames(company.member, '/document-directories/entries')).toEqual([]);
  });

  it('gets 404 for the entries of such a directory', async () => {
    const response = await company.member.client.get(`/document-directories/entries?directoryId=${directory.id}`);

    expect(response.status).toBe(404);
  });

  it("sees only the directory's other documents", async () => {
    await createTestDocument(company.admin, { name: 'Pay dates', directoryId: directory.id });

    const names = await listNames(company.member, `/document-directories/entries?directoryId=${directory.id}`);

    expect(names).toEqual(['Pay dates.pdf']);
  });

  it("does not have it in the directory's count", async () => {
    await createTestDocument(company.admin, { directoryId: directory.id });

    const response = await company.member.client.get(`/document-directories/${directory.id}`);

    expect(response.body.documentCount).toBe(1);
  });
});
