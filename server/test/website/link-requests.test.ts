import { describe, expect, it } from 'vitest';
import { createTestUser } from '../factories/company.factory.ts';
import { createUniqueEmail, receiveLinkToken } from '../factories/invitation.factory.ts';
import { createClient } from '../support/http-client.ts';
import { listTablesContaining } from '../support/table-search.ts';

describe('requesting an emailed link', () => {
  it('responds to a reset request before it issues a token', async () => {
    const { email } = await createTestUser();

    await createClient().post('/auth/password-reset', { email });

    expect(await listTablesContaining([email])).toEqual(['users']);
  });

  it('responds to a sign-up request before it issues a token', async () => {
    const email = createUniqueEmail();

    await createClient().post('/auth/sign-up', { email });

    expect(await listTablesContaining([email])).toEqual([]);
  });

  it('stores the token only as a hash', async () => {
    const { email } = await createTestUser();

    await createClient().post('/auth/password-reset', { email });

    expect(await listTablesContaining([await receiveLinkToken(email)])).toEqual([]);
  });
});
