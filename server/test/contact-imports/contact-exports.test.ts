import { beforeEach, describe, expect, it } from 'vitest';
import { updateContactTags } from '../../src/modules/contacts/contact-tags.service.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { importTestContact, previewTestImport } from '../factories/contact-import.factory.ts';
import { createTestContact, createTestContactField, resolveTestIdentity } from '../factories/contact.factory.ts';
import { countStoredObjects, downloadTestFile } from '../factories/file.factory.ts';
import { createTestTag } from '../factories/tag.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';

async function exportCsv({ manager }) {
  const { storageKey } = (await manager.client.post('/contact-exports')).body;
  return Buffer.from(await (await downloadTestFile(manager, storageKey)).arrayBuffer()).toString();
}

async function createDetailedContact(company) {
  const numberField = await createTestContactField(company, { name: 'Discount', type: 'number' });
  const textField = await createTestContactField(company, { name: 'Company', type: 'text' });
  const tag = await createTestTag(company, { name: 'Hotels, bars' });
  const { id } = await createTestContact(company, {
    name: '=SUM(1,"2")',
    org: "'+Plus; Café",
    phones: [{ value: '+34 612 345 678', label: 'work' }, { value: '+44 7700 900123' }],
    email: 'lucia@example.com',
    stage: 'customer',
    ownerId: company.manager.id,
    customFields: { [numberField.id]: -1.234, [textField.id]: '@first\nsecond' },
  });
  await runAsSystem(company, (context) => updateContactTags(context, id, { addTagIds: [tag.id] }));
}

describe('a contact export', () => {
  let company;

  beforeEach(async () => {
    company = await createTestCompany();
  });

  it('has the byte order mark and line endings that Excel expects', async () => {
    await createTestContact(company, { phone: '07700 900123' });

    expect(await exportCsv(company)).toBe(
      '\ufeff"Name","Company","Phone 1 - Label","Phone 1 - Value","Email 1 - Label","Email 1 - Value","Stage","Owner","Tags"\r\n' +
        `"Lucía Fernández","","","'+447700900123","","","lead","",""\r\n`,
    );
  });

  it('uses semicolons in a country with a decimal comma', async () => {
    expect(await exportCsv(await createTestCompany({ country: 'ES' }))).toContain('"Name";"Company"');
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(1)', '=1\n+1'])('stops %j from running as a formula', async (name) => {
    await createTestContact(company, { name });

    expect(await exportCsv(company)).toContain(`\r\n"'${name}"`);
  });

  it('leaves out deleted contacts', async () => {
    const { path } = await createTestContact(company);
    await company.manager.client.delete(path);

    expect(await exportCsv(company)).not.toContain('Lucía');
  });

  it.each(['GB', 'ES'])('imports back unchanged in %s', async (country) => {
    const exporter = await createTestCompany({ country });
    await createDetailedContact(exporter);
    await createTestContact(exporter, { name: 'Visitor' });
    await createTestContact(exporter, { name: 'Visitor', stage: 'customer' });
    await createTestContact(exporter, { name: 'Visitor', email: 'visitor@example.com' });
    await resolveTestIdentity(exporter, 'whatsapp', { phone: '+5215512345678' });

    const { outcomeCounts } = await previewTestImport(exporter.manager, await exportCsv(exporter));

    expect(outcomeCounts).toEqual({ created: 0, updated: 0, unchanged: 5, rejected: 0 });
  });

  it('imports back unchanged with a choice that was removed', async () => {
    const field = await createTestContactField(company, { type: 'choice', choices: ['14 days', '30 days'] });
    await createTestContact(company, { customFields: { [field.id]: '14 days' } });
    await company.manager.client.patch(`/contact-fields/${field.id}`, { choices: ['30 days'] });

    const { rows } = await previewTestImport(company.manager, await exportCsv(company));

    expect(rows).toMatchObject([{ outcome: 'unchanged' }]);
  });

  it('recreates a contact in another company', async () => {
    const values = {
      name: '=Lucía',
      org: "'+Plus",
      phones: [{ value: '+34612345678', label: 'work' }],
      stage: 'customer',
    };
    await createTestContact(company, values);
    const otherCompany = await createTestCompany({ country: 'US' });

    const contact = await importTestContact(otherCompany.agent, await exportCsv(company));

    expect(contact).toMatchObject(values);
  });

  it('cannot be downloaded by an agent', async () => {
    const { storageKey } = (await company.manager.client.post('/contact-exports')).body;

    const response = await company.agent.client.get(`/files/${storageKey}`);

    expect(response.status).toBe(404);
  });

  it('is deleted after an hour', async () => {
    await exportCsv(company);

    clock.advanceTime({ hours: 1 });
    await runDueJobs();

    expect(await countStoredObjects(company)).toBe(0);
  });

  it('is deleted when a contact is erased', async () => {
    const { path } = await createTestContact(company);
    await exportCsv(company);

    await company.manager.client.post(`${path}/erase`);
    await runDueJobs();

    expect(await countStoredObjects(company)).toBe(0);
  });
});
