import { describe, expect, it } from 'vitest';
import { addTestMember, createTestCompany } from '../factories/company.factory.ts';
import { eraseTestMember } from '../factories/member-erasure.factory.ts';
import { listTablesContaining } from '../support/table-search.ts';

describe('member erasure', () => {
  it('leaves the name and email in no table', async () => {
    const company = await createTestCompany();
    const member = await addTestMember(company, { name: 'Ottilie Quarrington' });

    await eraseTestMember(company, member);

    expect(await listTablesContaining(['Quarrington', member.email])).toEqual([]);
  });

  it('keeps the account signed in to its other company', async () => {
    const company = await createTestCompany();
    const otherMembership = await addTestMember(await createTestCompany(), { user: company.agent.user });

    await eraseTestMember(company, company.agent);

    expect((await otherMembership.client.get('/me')).status).toBe(200);
  });
});
