import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import {
  createTestContact,
  createTestContactField,
  editTestContact,
  getTestContact,
  postContact,
} from '../factories/contact.factory.ts';

let company, client;

beforeEach(async () => {
  company = await createTestCompany();
  client = company.manager.client;
});

describe('custom fields', () => {
  it.each([
    ['text', 'Rear door', 200],
    ['text', 12, 400],
    ['number', 12.5, 200],
    ['number', '12', 400],
    ['date', '2027-02-28', 200],
    ['date', '2027-02-30', 400],
    ['choice', '30 days', 200],
    ['choice', '90 days', 400],
  ])('of the type %s answer the value %o with %i', async (type, value, expectedStatus) => {
    const field = await createTestContactField(company, { type, choices: ['30 days'] });

    const response = await postContact(company.agent, { customFields: { [field.id]: value } });

    expect(response.status).toBe(expectedStatus);
  });

  it('are cleared one at a time with null', async () => {
    const terms = await createTestContactField(company);
    const access = await createTestContactField(company, { name: 'Access' });
    const { id } = await createTestContact(company, { customFields: { [terms.id]: '30 days', [access.id]: 'Lift' } });

    const contact = await editTestContact(company, id, { customFields: { [terms.id]: null } });

    expect(contact.customFields).toEqual({ [access.id]: 'Lift' });
  });

  it('cannot share a name', async () => {
    await createTestContactField(company, { name: 'Access' });

    const response = await client.post('/contact-fields', { id: randomUUID(), name: 'access', type: 'date' });

    expect(response.body.code).toBe('contact_field_name_conflict');
  });

  it('are limited to 30', async () => {
    for (let index = 0; index < 31; index += 1) await createTestContactField(company, { name: `Field ${index}` });

    expect((await client.get('/contact-fields')).body.items).toHaveLength(30);
  });

  it('lose their values when deleted', async () => {
    const field = await createTestContactField(company);
    const contact = await createTestContact(company, { customFields: { [field.id]: '30 days' } });

    await client.delete(`/contact-fields/${field.id}`);

    expect((await getTestContact(company, contact.id)).customFields).toEqual({});
  });
});
