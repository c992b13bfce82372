import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import {
  createTestDirectory,
  createTestDocument,
  listNames,
  postTestDirectory,
} from '../factories/document.factory.ts';
import { countStoredObjects } from '../factories/file.factory.ts';
import { runDueJobs } from '../support/jobs.ts';

const ENTRIES_PATH = '/document-directories/entries';

let company;
let sales;
let contracts;

beforeEach(async () => {
  company = await createTestCompany();
  sales = await createTestDirectory(company.manager, 'Sales');
  contracts = await createTestDirectory(company.manager, 'Contracts', sales);
});

function patchDirectory(directory, changes) {
  return company.manager.client.patch(`/document-directories/${directory.id}`, changes);
}

async function getFolderPath(document) {
  return (await company.member.client.get(`/documents/${document.id}`)).body.folderPath;
}

async function createDirectoryAtDepth(depth) {
  let directory;
  for (let level = 1; level <= depth; level += 1) {
    directory = await createTestDirectory(company.manager, `Level ${level}`, directory);
  }
  return directory;
}

describe('GET /document-directories/entries', () => {
  it('pages through directories before documents, each by name', async () => {
    await createTestDirectory(company.manager, 'archive');
    for (const name of ['Zones', 'about']) await createTestDocument(company.manager, { name });

    const names = [];
    let cursor = '';
    do {
      const { body } = await company.manager.client.get(`${ENTRIES_PATH}?limit=1&cursor=${cursor}`);
      names.push(body.items[0].name);
      cursor = body.nextCursor;
    } while (cursor);

    expect(names).toEqual(['archive', 'Sales', 'about.pdf', 'Zones.pdf']);
  });

  it('lists only direct children', async () => {
    await createTestDocument(company.manager, { directoryId: contracts.id });

    expect(await listNames(company.member, `${ENTRIES_PATH}?directoryId=${sales.id}`)).toEqual(['Contracts']);
  });

  it("counts the documents of a directory's whole subtree", async () => {
    for (const { id } of [sales, contracts]) await createTestDocument(company.manager, { directoryId: id });

    const { items } = (await company.member.client.get(ENTRIES_PATH)).body;

    expect(items).toMatchObject([{ name: 'Sales', documentCount: 2 }]);
  });
});

describe('POST /document-directories', () => {
  it('returns the ancestors, topmost first', async () => {
    const { ancestors } = await createTestDirectory(company.manager, 'Hotels', contracts);

    expect(ancestors).toEqual([
      { id: sales.id, name: 'Sales' },
      { id: contracts.id, name: 'Contracts' },
    ]);
  });

  it('returns the first result when the creator repeats the id', async () => {
    const body = { id: sales.id, name: 'Sales', parentId: null };

    expect((await company.manager.client.post('/document-directories', body)).body).toEqual(sales);
  });

  it("refuses a sibling's name", async () => {
    expect((await postTestDirectory(company.manager, 'SALES')).body.code).toBe('directory_name_conflict');
  });

  it('refuses an eleventh level', async () => {
    const response = await postTestDirectory(company.manager, 'Level 11', await createDirectoryAtDepth(10));

    expect(response.body.code).toBe('directory_depth_exceeded');
  });
});

describe('PATCH /document-directories/:directoryId', () => {
  it("renames a segment of its documents' paths", async () => {
    const document = await createTestDocument(company.manager, { directoryId: contracts.id });

    await patchDirectory(sales, { name: 'Trade' });

    expect(await getFolderPath(document)).toBe('/Trade/Contracts');
  });

  it('moves a directory to the root', async () => {
    const document = await createTestDocument(company.manager, { directoryId: contracts.id });

    await patchDirectory(contracts, { parentId: null });

    expect(await getFolderPath(document)).toBe('/Contracts');
  });

  it('refuses a move into the directory itself', async () => {
    expect((await patchDirectory(sales, { parentId: sales.id })).body.code).toBe('directory_cycle');
  });

  it('refuses a move into a descendant', async () => {
    expect((await patchDirectory(sales, { parentId: contracts.id })).body.code).toBe('directory_cycle');
  });

  it('refuses one of two concurrent moves that would form a cycle', async () => {
    const archive = await createTestDirectory(company.manager, 'Archive');

    const responses = await Promise.all([
      patchDirectory(sales, { parentId: archive.id }),
      patchDirectory(archive, { parentId: sales.id }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('refuses a move that puts a descendant on the eleventh level', async () => {
    const response = await patchDirectory(sales, { parentId: (await createDirectoryAtDepth(9)).id });

    expect(response.body.code).toBe('directory_depth_exceeded');
  });
});

describe('DELETE /document-directories/:directoryId', () => {
  it("deletes the content of the subtree's documents", async () => {
    await createTestDocument(company.manager, { directoryId: contracts.id });

    await company.manager.client.delete(`/document-directories/${sales.id}`);
    await runDueJobs();

    expect(await countStoredObjects(company)).toBe(0);
  });
});
