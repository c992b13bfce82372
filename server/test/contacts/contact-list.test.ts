import { beforeAll, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact } from '../factories/contact.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';

describe('GET /contacts', () => {
  let company;

  beforeAll(async () => {
    company = await createTestCompany();
    await createTestContact(company, { name: 'zofia Kowalska', stage: 'customer', org: 'Café Olmo' });
    await createTestContact(company, { name: 'Álvaro Ruiz', ownerId: company.agent.id });
    await createTestContact(company, {
      name: 'Ben Carter',
      phones: [{ value: '+34612555014' }, { value: '+441174960216' }],
      emails: [{ value: 'ben@example.com' }, { value: 'orders@carter.example' }],
    });
  });

  async function listNames(query) {
    const response = await company.agent.client.get(`/contacts?${new URLSearchParams(query)}`);
    return response.body.items.map(({ name }) => name);
  }

  it('sorts by name, ignoring case and accents', async () => {
    expect(await listNames({})).toEqual(['Álvaro Ruiz', 'Ben Carter', 'zofia Kowalska']);
  });

  it.each(['name', 'activity'])('continues the order by %s on the next page', async (sort) => {
    const { nextCursor } = (await company.agent.client.get(`/contacts?sort=${sort}&limit=2`)).body;

    expect(await listNames({ sort, cursor: nextCursor })).toEqual((await listNames({ sort })).slice(2));
  });

  it.each([
    ['ruiz ALVARO', ['Álvaro Ruiz']],
    ['cafe', ['zofia Kowalska']],
    ['orders@carter', ['Ben Carter']],
    ['0117 496', ['Ben Carter']],
    ['+44 (0)117 496-0216', ['Ben Carter']],
    ['0034 612', ['Ben Carter']],
    ['555.014', ['Ben Carter']],
    ['%', []],
    ['(0)', []],
  ])('searches for "%s"', async (search, expectedNames) => {
    expect(await listNames({ search })).toEqual(expectedNames);
  });

  it('finds a web chat visitor by the email that they typed', async () => {
    const otherCompany = await createTestCompany();
    await createTestConversation(otherCompany, { name: 'Tom Becker', email: 'tom@example.com' });

    const response = await otherCompany.agent.client.get('/contacts?search=Tom@exam');

    expect(response.body.items).toMatchObject([{ name: 'Tom Becker' }]);
  });

  it('filters by stage', async () => {
    expect(await listNames({ stage: 'customer' })).toEqual(['zofia Kowalska']);
  });

  it('filters by owner', async () => {
    expect(await listNames({ ownerId: company.agent.id })).toEqual(['Álvaro Ruiz']);
  });

  it('filters by company, ignoring case and accents', async () => {
    expect(await listNames({ org: 'cafe olmo' })).toEqual(['zofia Kowalska']);
  });

  it('counts the contacts of each filter', async () => {
    const response = await company.agent.client.get('/contacts/counts');

    expect(response.body).toEqual({ all: 3, lead: 2, customer: 1, mine: 1 });
  });
});
