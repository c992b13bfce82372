import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { executeJob } from '../../src/infrastructure/jobs/job-execution.ts';
import { selectJobQueueStats } from '../../src/infrastructure/metrics/job-queue.repository.ts';
import { addTestMember, createTestCompany } from '../factories/company.factory.ts';
import {
  createTestImport,
  importTestContact,
  previewTestImport,
  runTestImport,
  startTestImport,
} from '../factories/contact-import.factory.ts';
import { createTestContact, getTestContact } from '../factories/contact.factory.ts';
import { countStoredObjects, uploadTestFile } from '../factories/file.factory.ts';
import { createTestTag } from '../factories/tag.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock, server, startSecondInstance } from '../support/test-server.ts';

const MIXED_CSV = `Name,Company,Email,Tags
Tom Becker,Linden,tom@example.com,VIP
Thomas Becker,Linden,tom@example.com,
Ana Ruiz,Olmo,,Trade
Eva Lind,,eva@,`;

let company;

function importNextBatch({ runtime, jobHandlers }, importId) {
  const handler = jobHandlers.find(({ name }) => name === 'contact_imports.import_batch');
  return executeJob(runtime, handler, { companyId: company.id, data: { importId } });
}

function buildLargeCsv(rowCount) {
  return ['Name,Email', ...Array.from({ length: rowCount }, (_value, index) => `Guest,guest${index}@example.com`)].join(
    '\n',
  );
}

async function countContacts() {
  return (await company.agent.client.get('/contacts/counts')).body.all;
}

async function listStoredRows({ id }) {
  return server.runtime.database
    .selectFrom('contactImportRows')
    .select(['rowNumber', 'cells'])
    .where('importId', '=', id)
    .orderBy('rowNumber')
    .execute();
}

beforeEach(async () => {
  company = await createTestCompany();
});

describe('a preview', () => {
  it('accounts for every row', async () => {
    await createTestContact(company, { name: 'Tom', email: 'tom@example.com' });

    const { outcomeCounts } = await previewTestImport(company.agent, MIXED_CSV);

    expect(outcomeCounts).toEqual({ created: 1, updated: 1, unchanged: 0, rejected: 2 });
  });

  it('writes no contact', async () => {
    await previewTestImport(company.agent, MIXED_CSV);

    expect(await countContacts()).toBe(0);
  });

  it.each([
    ['missing_name', 'Name,Stage\n,lead'],
    ['footer_row', 'Name,Orders\nTotal,12'],
    ['text_too_long', `Name\n${'a'.repeat(121)}`],
    ['invalid_characters', 'Name\nLuc\ufffda'],
    ['too_many_cells', 'Name,Company\nBecker, Tom,Linden'],
    ['invalid_phone', 'Name,Phone\nTom,12'],
    ['invalid_phone', 'Name,Phone\nTom,7.700900123E+09'],
    ['invalid_email', 'Name,Email\nTom,tom@'],
    ['invalid_stage', 'Name,Stage\nTom,Partner'],
    ['unknown_owner', 'Name,Owner\nTom,Jonas Meyer'],
  ])('rejects a row with %s', async (reason, content) => {
    const { rows } = await previewTestImport(company.agent, content);

    expect(rows).toMatchObject([{ rowNumber: 2, outcome: 'rejected', rejection: { reason } }]);
  });

  it.each([
    { distance: 'chunk', rowCount: 600, rowNumber: 602 },
    { distance: 'batch', rowCount: 2600, rowNumber: 2602 },
  ])('finds the earlier row of a duplicate in another $distance', async ({ rowCount, rowNumber }) => {
    const { path } = await previewTestImport(company.agent, `${buildLargeCsv(rowCount)}\nTom,guest0@example.com`);

    const response = await company.agent.client.get(`${path}/rows?outcome=rejected`);

    expect(response.body.items).toMatchObject([{ rowNumber, rejection: { reason: 'duplicate_row', value: '2' } }]);
  });

  it('rejects a row whose addresses belong to two contacts', async () => {
    await createTestContact(company, { email: 'tom@example.com' });
    await createTestContact(company, { phone: '07700 900123' });

    const { rows } = await previewTestImport(company.agent, 'Email,Phone\ntom@example.com,07700 900123');

    expect(rows[0].rejection.reason).toBe('multiple_matches');
  });

  it("rejects a colleague who shares a contact's phone", async () => {
    await createTestContact(company, { email: 'lucia@example.com', phone: '020 7946 0000' });

    const { rows } = await previewTestImport(company.agent, 'Name,Email,Phone\nTom,tom@example.com,020 7946 0000');

    expect(rows[0].rejection.reason).toBe('shared_phone');
  });

  it('rejects the row of a deleted contact', async () => {
    const contact = await createTestContact(company, { email: 'tom@example.com' });
    await company.manager.client.delete(contact.path);

    const { rows } = await previewTestImport(company.agent, 'Email\ntom@example.com');

    expect(rows[0].rejection.reason).toBe('contact_deleted');
  });

  it('rejects the rows past 100 new tags', async () => {
    const { outcomeCounts } = await previewTestImport(
      company.agent,
      buildLargeCsv(101).replace(/Guest,guest(\d+)/g, 'Tag $1,guest$1'),
      { targets: ['tags', 'email'] },
    );

    expect(outcomeCounts).toMatchObject({ created: 100, rejected: 1 });
  });
});

describe('an import', () => {
  it('changes nothing the second time', async () => {
    await runTestImport(company.agent, MIXED_CSV);

    const { outcomeCounts } = await runTestImport(company.agent, MIXED_CSV);

    expect(outcomeCounts).toEqual({ created: 0, updated: 0, unchanged: 2, rejected: 2 });
  });

  it('keeps a stored value when the cell is empty', async () => {
    await createTestContact(company, { org: 'Linden', email: 'tom@example.com' });

    const contact = await importTestContact(company.agent, 'Name,Company,Email\nTom Becker,,tom@example.com');

    expect(contact).toMatchObject({ name: 'Tom Becker', org: 'Linden', version: 2 });
  });

  it('adds a phone after the primary one', async () => {
    await createTestContact(company, { email: 'tom@example.com', phone: '07700 900123' });

    const { phones } = await importTestContact(company.agent, 'Email,Work phone\ntom@example.com,020 7946 0000');

    expect(phones).toEqual([
      { value: '+447700900123', label: null },
      { value: '+442079460000', label: 'work' },
    ]);
  });

  it('matches a row without an address on its name and company', async () => {
    const { id } = await createTestContact(company, { name: 'Lucía Fernández', org: 'Casa Verde' });
    await createTestContact(company, { name: 'Lucía Fernández', org: 'Olmo' });

    const contact = await importTestContact(company.agent, 'Name,Company,Stage\nLUCIA FERNANDEZ,casa verde,Cliente');

    expect(contact).toMatchObject({ id, name: 'Lucía Fernández', stage: 'customer' });
  });

  it('reuses a tag whatever its case', async () => {
    const tag = await createTestTag(company, { name: 'VIP' });

    const { tagIds } = await importTestContact(company.agent, 'Name,Tags\nTom,vip');

    expect(tagIds).toEqual([tag.id]);
  });

  it('finds the owner by name', async () => {
    const { ownerId } = await importTestContact(company.agent, 'Name,Owner\nTom,maya ortiz');

    expect(ownerId).toBe(company.manager.id);
  });

  it("names the member in the contact's timeline", async () => {
    const { id } = await importTestContact(company.agent, 'Name\nTom');

    const response = await company.agent.client.get(`/contacts/${id}/timeline`);

    expect(response.body.items).toMatchObject([{ action: 'created', actorName: 'Priya Nair' }]);
  });

  it('updates a contact that was created after the preview', async () => {
    const preview = await previewTestImport(company.agent, 'Name,Email\nTom Becker,tom@example.com');
    const { id } = await createTestContact(company, { name: 'Tom', email: 'tom@example.com' });

    await startTestImport(company.agent, preview);

    expect((await getTestContact(company, id)).name).toBe('Tom Becker');
  });

  it('resumes after the batch that another instance committed', async () => {
    const { id, path } = await previewTestImport(company.agent, buildLargeCsv(2600));
    await company.agent.client.post(`${path}/start`);
    await importNextBatch(await startSecondInstance(), id);

    await runDueJobs();

    expect((await company.agent.client.get(path)).body).toMatchObject({
      status: 'completed',
      processedRowCount: 2600,
      outcomeCounts: { created: 2600 },
    });
  });

  it('leaves no failed job when its worker is killed', async () => {
    const { id, path } = await previewTestImport(company.agent);
    await company.agent.client.post(`${path}/start`);
    await importNextBatch(server, id);

    // The state of the jobs that a killed worker had fetched, after their release.
    await sql`update graphile_worker._private_jobs set attempts = 1`.execute(server.runtime.database);

    expect((await selectJobQueueStats(server.runtime)).failedCount).toBe(0);
  });

  it('stops when it is deleted', async () => {
    const { path } = await previewTestImport(company.agent);
    await company.agent.client.post(`${path}/start`);

    await company.agent.client.delete(path);
    await runDueJobs();

    expect(await countContacts()).toBe(0);
  });

  it('cannot start before its preview', async () => {
    const { path } = await createTestImport(company.agent);

    const response = await company.agent.client.post(`${path}/start`);

    expect(response.body.code).toBe('import_status_conflict');
  });

  it('returns the first result when its creation is repeated', async () => {
    const body = { id: randomUUID(), storageKey: await uploadTestFile(company.agent, { content: MIXED_CSV }) };
    await company.agent.client.post('/contact-imports', body);

    const response = await company.agent.client.post('/contact-imports', body);

    expect(response.body).toMatchObject({ id: body.id, rowCount: 4 });
  });

  it('returns the result of a concurrent attempt that consumed its upload', async () => {
    const body = { id: randomUUID(), storageKey: await uploadTestFile(company.agent, { content: MIXED_CSV }) };
    const { fileStorage } = server.runtime;
    vi.spyOn(fileStorage, 'readObject').mockImplementationOnce(async (objectKey) => {
      await company.agent.client.post('/contact-imports', body);
      await runDueJobs();
      return fileStorage.readObject(objectKey);
    });

    const response = await company.agent.client.post('/contact-imports', body);

    expect(response.body).toMatchObject({ id: body.id, rowCount: 4 });
  });

  it('is hidden from other agents', async () => {
    const { path } = await createTestImport(company.agent);
    const otherAgent = await addTestMember(company);

    const response = await otherAgent.client.get(path);

    expect(response.status).toBe(404);
  });
});

describe('personal data in imports', () => {
  it('deletes the uploaded file once its rows are stored', async () => {
    await createTestImport(company.agent, MIXED_CSV);

    await runDueJobs();

    expect(await countStoredObjects(company)).toBe(0);
  });

  it('deletes the stored rows after 7 days', async () => {
    const contactImport = await runTestImport(company.agent, MIXED_CSV);

    clock.advanceTime({ days: 7 });
    await runDueJobs();

    expect(await listStoredRows(contactImport)).toEqual([]);
  });

  it.each([
    ['an unmapped import', createTestImport],
    ['a preview', previewTestImport],
    ['a completed import', runTestImport],
  ])("erases only the contact's rows from %s", async (_description, prepareImport) => {
    const contact = await createTestContact(company, {
      name: 'Ana Muñoz',
      email: 'ana@example.com',
      phone: '+447700900123',
    });
    const lines = [
      'Name,Email,Phone',
      'Ana Muñoz,ANA@example.com,',
      'A. M.,,(07700) 900-123',
      'ANA MUNOZ,,',
      'Diana Ruiz,diana@example.com,',
    ];
    const contactImport = await prepareImport(company.agent, lines.join('\n'));

    await company.manager.client.post(`${contact.path}/erase`);

    expect(await listStoredRows(contactImport)).toMatchObject([{ rowNumber: 5 }]);
  });

  it("erases a rejected row that has the contact's name", async () => {
    const contact = await createTestContact(company, { name: 'Ana Muñoz' });
    const contactImport = await runTestImport(company.agent, 'First name,Last name,Email\nAna,Muñoz,ana@');

    await company.manager.client.post(`${contact.path}/erase`);

    expect(await listStoredRows(contactImport)).toEqual([]);
  });
});
