import supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestCompany } from '../factories/company.factory.ts';
import { createClient } from '../support/http-client.ts';
import { clock, server, startSecondInstance } from '../support/test-server.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

async function signInBrowser({ user }, baseUrl = server.url) {
  const cookieAgent = supertest.agent(baseUrl);
  const loginResponse = await cookieAgent.post('/auth/browser/login').send(user);
  const refreshSession = async () => (await cookieAgent.post('/auth/browser/refresh')).body.session;
  return { cookieAgent, loginResponse, accessToken: loginResponse.body.accessToken, refreshSession };
}

describe('browser sessions', () => {
  it('sets a restricted cookie', async () => {
    const instance = await startSecondInstance({ PUBLIC_URL: 'https://kontor.example' });

    const { loginResponse } = await signInBrowser(company.admin, instance.url);

    const attributes = loginResponse.headers['set-cookie'][0].split('; ');
    expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict', 'Path=/auth/browser']));
  });

  it('keeps the refresh token out of the response body', async () => {
    const { loginResponse } = await signInBrowser(company.admin);

    expect(Object.keys(loginResponse.body)).toEqual(['accessToken', 'email', 'memberId', 'companies']);
  });

  it('returns no session without a cookie', async () => {
    expect((await createClient().post('/auth/browser/refresh')).body).toEqual({ session: null });
  });

  it('keeps every tab signed in when they refresh concurrently', async () => {
    const { refreshSession } = await signInBrowser(company.admin);

    const sessions = [...(await Promise.all([refreshSession(), refreshSession()])), await refreshSession()];

    const responses = await Promise.all(sessions.map(({ accessToken }) => createClient(accessToken).get('/me')));
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  it('expires after 14 idle days', async () => {
    const { refreshSession } = await signInBrowser(company.admin);
    clock.advanceTime({ days: 14 });

    expect(await refreshSession()).toBeNull();
  });

  it('extends the session on each refresh', async () => {
    const { refreshSession } = await signInBrowser(company.admin);
    clock.advanceTime({ days: 13 });
    await refreshSession();
    clock.advanceTime({ days: 13 });

    expect(await refreshSession()).toMatchObject({ memberId: company.admin.id });
  });

  it('signs out a disabled member', async () => {
    const { refreshSession } = await signInBrowser(company.manager);

    await company.admin.client.patch(`/members/${company.manager.id}`, { status: 'disabled' });

    expect(await refreshSession()).toBeNull();
  });

  it('revokes the access token on sign-out', async () => {
    const { cookieAgent, accessToken } = await signInBrowser(company.admin);

    await cookieAgent.post('/auth/browser/logout');

    expect((await createClient(accessToken).get('/me')).body.code).toBe('session_revoked');
  });

  it('replaces the session when another company is selected', async () => {
    const { cookieAgent, accessToken, refreshSession } = await signInBrowser(company.admin);
    const { id: memberId, companyId } = await addTestMember(await createTestCompany(), { user: company.admin.user });

    await cookieAgent.post('/auth/browser/select-company').auth(accessToken, { type: 'bearer' }).send({ companyId });

    expect(await refreshSession()).toMatchObject({ memberId });
    expect((await createClient(accessToken).get('/me')).status).toBe(401);
  });
});
