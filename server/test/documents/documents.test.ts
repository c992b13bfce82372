import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import {
  createRestrictedDocument,
  createTestDirectory,
  createTestDocument,
  listNames,
  postTestDocument,
} from '../factories/document.factory.ts';
import { countStoredObjects, downloadTestFile, uploadTestFile } from '../factories/file.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { waitForEvent } from '../support/sockets.ts';
import { clock } from '../support/test-server.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

function patchDocument(document, changes) {
  return company.manager.client.patch(`/documents/${document.id}`, changes);
}

async function replaceFile(document) {
  const storageKey = await uploadTestFile(company.manager, { name: 'export.csv', mime: 'text/csv', content: 'a,b' });
  return (await patchDocument(document, { storageKey })).body;
}

describe('POST /documents', () => {
  it('describes the uploaded file', async () => {
    const document = await createTestDocument(company.manager);

    expect(document).toMatchObject({ name: 'Price list.pdf', folderPath: '/', format: 'pdf', sizeBytes: 50 });
  });

  it.each([
    ['Zones.XLSX', 'spreadsheet'],
    ['Launch.pptx', 'presentation'],
    ['Photos.zip', 'archive'],
    ['Not really.pdf', 'file'],
  ])('gives a text file named %s the format %s', async (fileName, expectedFormat) => {
    const document = await createTestDocument(company.manager, { fileName, content: 'text' });

    expect(document.format).toBe(expectedFormat);
  });

  it('returns the first result when the creator repeats the id', async () => {
    const document = await createTestDocument(company.manager);

    expect(await createTestDocument(company.manager, { id: document.id })).toEqual(document);
  });

  it('applies the teams that a retry adds', async () => {
    const { id } = await createTestDocument(company.admin);

    await createRestrictedDocument(company, { id });

    expect((await company.member.client.get(`/documents/${id}`)).status).toBe(404);
  });

  it('stays restricted after a retry without teams', async () => {
    const { id } = await createRestrictedDocument(company);

    await createTestDocument(company.admin, { id });

    expect((await company.member.client.get(`/documents/${id}`)).status).toBe(404);
  });

  it("refuses the id of a colleague's document", async () => {
    const { id } = await createTestDocument(company.manager);

    const response = await postTestDocument(company.admin, { id, name: 'Other' });

    expect(response.body.code).toBe('id_conflict');
  });

  it('identifies the document that already has the name', async () => {
    const document = await createTestDocument(company.manager);

    const response = await postTestDocument(company.manager, { fileName: 'PRICE LIST.pdf' });

    expect(response.body).toMatchObject({ code: 'document_name_conflict', details: { documentId: document.id } });
  });

  it('gives a name to only one of two concurrent uploads', async () => {
    const responses = await Promise.all([postTestDocument(company.manager), postTestDocument(company.admin)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('returns 404 for an unknown team', async () => {
    const response = await postTestDocument(company.manager, { visibleToTeamIds: [randomUUID()] });

    expect(response.status).toBe(404);
  });

  it("tells colleagues' sockets only the id", async () => {
    const change = waitForEvent(await company.member.connectSocket(), 'resource:changed');

    const { id } = await createTestDocument(company.manager);

    expect(await change).toEqual({ resource: 'document', id });
  });
});

describe('PATCH /documents/:documentId', () => {
  let document;

  beforeEach(async () => {
    document = await createTestDocument(company.manager);
  });

  it.each([
    ['Prices', 'Prices.pdf'],
    ['Prices.PDF', 'Prices.PDF'],
    ['Prices v1.2', 'Prices v1.2.pdf'],
  ])("keeps the file's extension for the name %s", async (name, expectedName) => {
    expect((await patchDocument(document, { name })).body.name).toBe(expectedName);
  });

  it.each([' ', 'Sales/Prices', 'x'.repeat(101)])('refuses the name "%s"', async (name) => {
    expect((await patchDocument(document, { name })).body.code).toBe('invalid_input');
  });

  it('downloads under the new name', async () => {
    await patchDocument(document, { name: 'Prices' });

    const response = await downloadTestFile(company.member, document.storageKey);

    expect(response.headers.get('content-disposition')).toContain('Prices.pdf');
  });

  it('moves the document to a directory', async () => {
    const directory = await createTestDirectory(company.manager, 'Sales');

    expect((await patchDocument(document, { directoryId: directory.id })).body.folderPath).toBe('/Sales');
  });

  it('refuses a move to a directory that has the name', async () => {
    const { id: directoryId } = await createTestDirectory(company.manager);
    await createTestDocument(company.manager, { directoryId });

    expect((await patchDocument(document, { directoryId })).body.code).toBe('document_name_conflict');
  });

  it('serves the replacement', async () => {
    const { storageKey } = await replaceFile(document);

    expect(await (await downloadTestFile(company.member, storageKey)).text()).toBe('a,b');
  });

  it("takes the replacement's extension", async () => {
    expect((await replaceFile(document)).name).toBe('Price list.csv');
  });

  it('dates the document by its replacement', async () => {
    clock.advanceTime({ days: 1 });

    expect((await replaceFile(document)).updatedAt).toBe(clock.now().toISOString());
  });

  it('deletes the replaced content', async () => {
    await replaceFile(document);
    await runDueJobs();

    expect(await countStoredObjects(company)).toBe(1);
  });

  it('keeps the link through every change', async () => {
    await patchDocument(document, { name: 'Prices', directoryId: (await createTestDirectory(company.manager)).id });

    expect((await replaceFile(document)).shareUrl).toBe(document.shareUrl);
  });
});

describe('DELETE /documents/:documentId', () => {
  it('deletes the content', async () => {
    const { id } = await createTestDocument(company.manager);

    await company.manager.client.delete(`/documents/${id}`);
    await runDueJobs();

    expect(await countStoredObjects(company)).toBe(0);
  });
});

describe('GET /documents', () => {
  beforeEach(async () => {
    const directory = await createTestDirectory(company.manager);
    await createTestDocument(company.manager, { name: 'Catálogo de sillas', directoryId: directory.id });
    clock.advanceTime({ minutes: 1 });
    await createTestDocument(company.manager, { name: '20% sale' });
  });

  it.each([
    ['CATALOGO', ['Catálogo de sillas.pdf']],
    ['sillas cat', ['Catálogo de sillas.pdf']],
    ['%', ['20% sale.pdf']],
    ['sillas sale', []],
  ])('searches every directory for "%s"', async (term, expectedNames) => {
    expect(await listNames(company.member, `/documents?term=${encodeURIComponent(term)}`)).toEqual(expectedNames);
  });

  it('continues from a cursor with older documents', async () => {
    const { nextCursor } = (await company.member.client.get('/documents?limit=1')).body;

    expect(await listNames(company.member, `/documents?cursor=${nextCursor}`)).toEqual(['Catálogo de sillas.pdf']);
  });
});

describe('GET /documents/recent', () => {
  beforeEach(async () => {
    const firstDocument = await createTestDocument(company.manager, { name: 'First' });
    const secondDocument = await createTestDocument(company.manager, { name: 'Second' });
    for (const { id } of [firstDocument, secondDocument, firstDocument]) {
      clock.advanceTime({ minutes: 1 });
      await company.member.client.put(`/documents/${id}/view`);
    }
  });

  it('orders documents by their latest view', async () => {
    expect(await listNames(company.member, '/documents/recent')).toEqual(['First.pdf', 'Second.pdf']);
  });

  it('continues from a cursor', async () => {
    const { nextCursor } = (await company.member.client.get('/documents/recent?limit=1')).body;

    expect(await listNames(company.member, `/documents/recent?cursor=${nextCursor}`)).toEqual(['Second.pdf']);
  });

  it("omits a colleague's views", async () => {
    expect(await listNames(company.agent, '/documents/recent')).toEqual([]);
  });
});
