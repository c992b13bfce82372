import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestCompany, createTestUser } from '../factories/company.factory.ts';
import {
  acceptTestInvitation,
  createTestInvitation,
  createUniqueEmail,
  receiveLinkToken,
} from '../factories/invitation.factory.ts';
import { createClient } from '../support/http-client.ts';
import { receiveMails } from '../support/mail.ts';
import { clock, startSecondInstance } from '../support/test-server.ts';

function buildNewCompany(settings = {}) {
  return {
    id: randomUUID(),
    adminName: 'Nora Ellis',
    settings: { name: 'Ellis Cycles', country: 'IE', timeZone: 'Europe/Dublin', ...settings },
  };
}

async function requestSignUp(email = createUniqueEmail()) {
  await createClient().post('/auth/sign-up', { email });
  return { email, token: await receiveLinkToken(email), password: randomUUID() };
}

function completeSignUp({ token, password }, { company = buildNewCompany(), baseUrl = undefined } = {}) {
  return createClient(undefined, baseUrl).post('/auth/sign-up/complete', { token, password, company });
}

async function listCompanyNames(member) {
  return (await member.client.get('/me')).body.companies.map(({ name }) => name);
}

describe('signing up', () => {
  it('makes the new account the admin of its company', async () => {
    const signUp = await requestSignUp();

    await completeSignUp(signUp);

    const login = await createClient().post('/auth/login', signUp);
    const profile = await createClient(login.body.accessToken).get('/me');
    expect(profile.body).toMatchObject({
      member: { name: 'Nora Ellis', role: 'admin' },
      company: { name: 'Ellis Cycles', country: 'IE', timeZone: 'Europe/Dublin' },
    });
  });

  it('answers 204 for an email that has an account', async () => {
    const { email } = await createTestUser();

    expect((await createClient().post('/auth/sign-up', { email })).status).toBe(204);
  });

  it('tells an existing account to sign in', async () => {
    const { email } = await createTestUser();

    await createClient().post('/auth/sign-up', { email });

    expect(await receiveMails(email)).toMatchObject([{ subject: 'You already have a Kontor account' }]);
  });

  it('refuses a used link', async () => {
    const signUp = await requestSignUp();
    await completeSignUp(signUp);

    expect((await completeSignUp(signUp)).body.code).toBe('link_expired');
  });

  it('refuses a link after 24 hours', async () => {
    const signUp = await requestSignUp();
    clock.advanceTime({ hours: 24 });

    expect((await completeSignUp(signUp)).body.code).toBe('link_expired');
  });

  it('refuses a link whose email has since accepted an invitation', async () => {
    const signUp = await requestSignUp();
    await acceptTestInvitation(await createTestInvitation(await createTestCompany(), { email: signUp.email }));

    expect((await completeSignUp(signUp)).body.code).toBe('account_exists');
  });

  it('keeps the link usable after a refused time zone', async () => {
    const signUp = await requestSignUp();
    await completeSignUp(signUp, { company: buildNewCompany({ timeZone: 'Mars/Olympus' }) });

    expect((await completeSignUp(signUp)).status).toBe(204);
  });

  it('limits the links that one client address requests', async () => {
    const client = createClient(undefined, (await startSecondInstance({ EMAIL_LINKS_PER_ADDRESS: '1' })).url);
    await client.post('/auth/sign-up', { email: createUniqueEmail() });

    expect((await client.post('/auth/sign-up', { email: createUniqueEmail() })).status).toBe(429);
  });
});

describe('creating another company', () => {
  it('adds it to the account once when the request is repeated', async () => {
    const { agent } = await createTestCompany();
    const newCompany = buildNewCompany();

    await agent.client.post('/companies', newCompany);
    const repeatResponse = await agent.client.post('/companies', newCompany);

    expect(repeatResponse.status).toBe(204);
    expect(await listCompanyNames(agent)).toEqual(['Alder & Oak', 'Ellis Cycles']);
  });

  it("returns id_conflict for another company's id", async () => {
    const [{ admin }, otherCompany] = [await createTestCompany(), await createTestCompany()];

    const response = await admin.client.post('/companies', { ...buildNewCompany(), id: otherCompany.id });

    expect(response.body.code).toBe('id_conflict');
  });
});

describe('with ALLOW_SIGN_UP=false', () => {
  const startClosedInstance = () => startSecondInstance({ ALLOW_SIGN_UP: 'false' });

  it('refuses to send a link', async () => {
    const { url } = await startClosedInstance();

    const response = await createClient(undefined, url).post('/auth/sign-up', { email: createUniqueEmail() });

    expect(response.body.code).toBe('sign_up_closed');
  });

  it('refuses a link that was sent earlier', async () => {
    const signUp = await requestSignUp();

    const response = await completeSignUp(signUp, { baseUrl: (await startClosedInstance()).url });

    expect(response.body.code).toBe('sign_up_closed');
  });

  it('refuses another company', async () => {
    const { admin } = await createTestCompany();
    const client = createClient(admin.getAccessToken, (await startClosedInstance()).url);

    expect((await client.post('/companies', buildNewCompany())).body.code).toBe('sign_up_closed');
  });
});
