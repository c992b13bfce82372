import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact } from '../factories/contact.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';

describe('GET /contact-duplicates', () => {
  let company;

  beforeEach(async () => {
    company = await createTestCompany();
  });

  async function getDuplicatePage(query = '') {
    return (await company.agent.client.get(`/contact-duplicates?${query}`)).body;
  }

  it('pairs a web chat visitor with the contact that has the typed email', async () => {
    const contact = await createTestContact(company, { name: 'Tom Becker', email: 'tom@example.com' });
    const { contactId } = await createTestConversation(company, { name: 'Tom Becker', email: 'Tom@example.com' });

    const { items } = await getDuplicatePage();

    expect(items).toMatchObject([
      {
        reason: 'unverified_email',
        unverifiedEmail: 'tom@example.com',
        target: { id: contact.id },
        source: { id: contactId },
      },
    ]);
  });

  it('pairs two visitors who typed the same email', async () => {
    await createTestConversation(company, { name: 'Tom', email: 'tom@example.com' });
    await createTestConversation(company, { name: 'Thomas', email: 'tom@example.com' });

    expect((await company.agent.client.get('/contact-duplicates/count')).body).toEqual({ count: 1 });
  });

  it.each([
    [{ name: 'Lucía Fernández' }, { name: 'lucia fernandez', org: 'Casa Verde' }, ['same_name']],
    [{ name: 'Eva', org: 'Studio Nord' }, { name: 'Eva', org: 'studio nord' }, ['same_name_and_org']],
    [{ name: 'Eva Walner', org: 'Studio Nord' }, { name: 'Eva Walner', org: 'Adler Books' }, []],
    [{ name: 'Tom' }, { name: 'Tom' }, []],
  ])('compares %o with %o as %o', async (firstValues, secondValues, expectedReasons) => {
    await createTestContact(company, firstValues);
    await createTestContact(company, secondValues);

    const { items } = await getDuplicatePage();

    expect(items.map(({ reason }) => reason)).toEqual(expectedReasons);
  });

  it('omits a pair that was dismissed', async () => {
    const pair = { targetId: (await createTestContact(company)).id, sourceId: (await createTestContact(company)).id };

    await company.agent.client.post('/contact-duplicates/dismissals', pair);

    expect((await getDuplicatePage()).items).toEqual([]);
  });

  it('continues on the next page', async () => {
    await Promise.all([1, 2, 3].map(() => createTestContact(company)));
    const { nextCursor } = await getDuplicatePage('limit=1');

    const { items } = await getDuplicatePage(`cursor=${nextCursor}`);

    expect(items).toEqual([(await getDuplicatePage()).items[1]]);
  });
});
