import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact, postContact } from '../factories/contact.factory.ts';
import { listDomainEvents } from '../support/domain-events.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

describe('POST /contacts', () => {
  it.each([
    ['0117 496 0216', '+441174960216'],
    ['+44 (0)117 496-0216', '+441174960216'],
    ['0034 612 555 014', '+34612555014'],
  ])('stores the phone %s as %s', async (phone, expectedPhone) => {
    const response = await postContact(company.agent, { phone });

    expect(response.body.phone).toBe(expectedPhone);
  });

  it('returns the contact as a later read does', async () => {
    const { body } = await postContact(company.agent, { phone: '0117 496 0216', ownerId: company.agent.id });

    expect(body).toEqual((await company.agent.client.get(`/contacts/${body.id}`)).body);
  });

  it('names the index of an invalid phone', async () => {
    const response = await postContact(company.agent, { phones: [{ value: '0117 496 0216' }, { value: '12' }] });

    expect(response.body).toMatchObject({ code: 'invalid_phone', details: { index: 1 } });
  });

  it('stores two forms of one phone once', async () => {
    const phones = [{ value: '0117 496 0216', label: 'work' }, { value: '+441174960216' }];

    const response = await postContact(company.agent, { phones });

    expect(response.body.phones).toEqual([{ value: '+441174960216', label: 'work' }]);
  });

  it('names the contact that already has the email', async () => {
    const owner = await createTestContact(company, { email: 'lucia@example.com' });

    const response = await postContact(company.agent, { name: 'Lucy', email: 'LUCIA@example.com' });

    expect(response.body).toMatchObject({
      code: 'contact_address_conflict',
      details: { value: 'lucia@example.com', contactId: owner.id, contactName: 'Lucía Fernández', isDeleted: false },
    });
  });

  it('returns the first result for a repeated id', async () => {
    const values = { id: randomUUID(), email: 'lucia@example.com' };
    const firstResponse = await postContact(company.agent, values);

    const secondResponse = await postContact(company.agent, values);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it("returns 409 for the id of another member's contact", async () => {
    const { id } = await createTestContact(company);

    const response = await postContact(company.manager, { id });

    expect(response.body.code).toBe('id_conflict');
  });

  it('refuses an owner without inbox access', async () => {
    const response = await postContact(company.agent, { ownerId: company.member.id });

    expect(response.body.code).toBe('assignee_unavailable');
  });
});

describe('PATCH /contacts/:contactId', () => {
  it('makes the first email the primary one', async () => {
    const contact = await createTestContact(company, { email: 'home@example.com' });
    const emails = [{ value: 'work@example.com' }, { value: 'home@example.com' }];

    const response = await company.agent.client.patch(contact.path, { version: 1, emails });

    expect(response.body.email).toBe('work@example.com');
  });

  it('accepts only one of two concurrent edits', async () => {
    const contact = await createTestContact(company);

    const responses = await Promise.all([
      company.agent.client.patch(contact.path, { version: 1, org: 'Casa Verde' }),
      company.manager.client.patch(contact.path, { version: 1, org: 'Casa Azul' }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('accepts the retry of a saved edit', async () => {
    const contact = await createTestContact(company);
    await company.agent.client.patch(contact.path, { version: 1, org: 'Casa Verde' });

    const response = await company.agent.client.patch(contact.path, { version: 1, org: 'Casa Verde' });

    expect(response.body).toMatchObject({ org: 'Casa Verde', version: 2 });
  });

  it('records the changed fields without their values', async () => {
    const contact = await createTestContact(company);

    await company.agent.client.patch(contact.path, { version: 1, org: 'Casa Verde', stage: 'customer' });

    expect((await listDomainEvents(contact.id)).map(({ type, data }) => [type, data])).toEqual([
      ['contact.created', { channel: null }],
      ['contact.updated', { changedFields: ['org'] }],
      ['contact.stage_changed', { stage: 'customer', previousStage: 'lead' }],
    ]);
  });
});
