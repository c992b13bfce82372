import { describe, expect, it } from 'vitest';
import { addTestMember, createTestCompany, createTestUser } from '../factories/company.factory.ts';
import { createClient } from '../support/http-client.ts';

function logIn({ email, password }) {
  return createClient().post('/auth/login', { email, password });
}

async function createUserInTwoCompanies() {
  const { agent } = await createTestCompany();
  const secondCompany = await createTestCompany({ name: 'Brook Bakery' });
  await addTestMember(secondCompany, { role: 'member', user: agent.user });
  return { user: agent.user, secondCompany };
}

describe('POST /auth/login', () => {
  it('scopes the session when the account has one company', async () => {
    const { agent } = await createTestCompany();

    const { accessToken } = (await logIn(agent.user)).body;

    const profile = await createClient(accessToken).get('/me');
    expect(profile.body).toMatchObject({ member: { name: 'Priya Nair' }, company: { name: 'Alder & Oak' } });
  });

  it('ignores the case and surrounding spaces of the email', async () => {
    const user = await createTestUser();

    const response = await logIn({ ...user, email: `  ${user.email.toUpperCase()} ` });

    expect(response.status).toBe(200);
  });

  it.each([{ password: 'incorrect' }, { email: 'unknown@example.com' }])('returns 401 for %o', async (overrides) => {
    const user = await createTestUser();

    const response = await logIn({ ...user, ...overrides });

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
  });

  it('returns no companies for an account without one', async () => {
    const response = await logIn(await createTestUser());

    expect(response.body.companies).toEqual([]);
  });

  it('returns 403 for a disabled member', async () => {
    const { admin, agent } = await createTestCompany();
    await admin.client.patch(`/members/${agent.id}`, { status: 'disabled' });

    const response = await logIn(agent.user);

    expect(response).toMatchObject({ status: 403, body: { code: 'member_disabled' } });
  });

  it('leaves the session unscoped when the account has two companies', async () => {
    const { user } = await createUserInTwoCompanies();
    const { accessToken } = (await logIn(user)).body;

    const response = await createClient(accessToken).get('/me');

    expect(response).toMatchObject({ status: 403, body: { code: 'company_not_selected' } });
  });

  it('returns 429 after ten failed attempts on an account', async () => {
    const user = await createTestUser();
    await Promise.all(Array.from({ length: 10 }, () => logIn({ ...user, password: 'incorrect' })));

    const response = await logIn(user);

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  it('resets the attempt count after a successful sign-in', async () => {
    const user = await createTestUser();
    await Promise.all(Array.from({ length: 9 }, () => logIn({ ...user, password: 'incorrect' })));
    await logIn(user);

    const response = await logIn(user);

    expect(response.status).toBe(200);
  });
});

describe('POST /auth/select-company', () => {
  it('returns tokens scoped to the selected company', async () => {
    const { user, secondCompany } = await createUserInTwoCompanies();
    const unscopedClient = createClient((await logIn(user)).body.accessToken);

    const response = await unscopedClient.post('/auth/select-company', { companyId: secondCompany.id });

    const profile = await createClient(response.body.accessToken).get('/me');
    expect(profile.body).toMatchObject({ member: { role: 'member' }, company: { name: 'Brook Bakery' } });
  });
});
