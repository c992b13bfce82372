import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestCompany, createTestUser } from '../factories/company.factory.ts';
import { createUniqueEmail, receiveLinkToken } from '../factories/invitation.factory.ts';
import { createClient } from '../support/http-client.ts';
import { receiveMails } from '../support/mail.ts';
import { clock } from '../support/test-server.ts';

const newPassword = randomUUID();

function requestReset(email) {
  return createClient().post('/auth/password-reset', { email });
}

async function requestResetToken({ email }) {
  await requestReset(email);
  return receiveLinkToken(email);
}

function resetPassword(token, password = newPassword) {
  return createClient().post('/auth/password-reset/complete', { token, password });
}

function logIn(email, password) {
  return createClient().post('/auth/login', { email, password });
}

describe('requesting a password reset', () => {
  it('gives the same answer for an unknown email', async () => {
    const responses = [await requestReset((await createTestUser()).email), await requestReset(createUniqueEmail())];

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  });

  it('sends no mail to an unknown email', async () => {
    const email = createUniqueEmail();

    await requestReset(email);

    expect(await receiveMails(email)).toEqual([]);
  });

  it('returns 429 for the sixth request, even for an unknown email', async () => {
    const email = createUniqueEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestReset(email)));

    expect((await requestReset(email)).status).toBe(429);
  });
});

describe('resetting a password', () => {
  it('makes the new password sign in', async () => {
    const user = await createTestUser();

    await resetPassword(await requestResetToken(user));

    expect((await logIn(user.email, newPassword)).status).toBe(200);
  });

  it('makes the previous password fail', async () => {
    const user = await createTestUser();

    await resetPassword(await requestResetToken(user));

    expect((await logIn(user.email, user.password)).status).toBe(401);
  });

  it("ends only that account's sessions", async () => {
    const { agent, manager } = await createTestCompany();

    await resetPassword(await requestResetToken(agent));

    expect((await agent.client.get('/me')).body.code).toBe('session_revoked');
    expect((await manager.client.get('/me')).status).toBe(200);
  });

  it('clears the limit on sign-in attempts', async () => {
    const user = await createTestUser();
    await Promise.all(Array.from({ length: 10 }, () => logIn(user.email, randomUUID())));

    await resetPassword(await requestResetToken(user));

    expect((await logIn(user.email, newPassword)).status).toBe(200);
  });

  it('accepts one of two concurrent uses of a link', async () => {
    const token = await requestResetToken(await createTestUser());

    const responses = await Promise.all([resetPassword(token), resetPassword(token)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 410]);
  });

  it("invalidates the account's other links", async () => {
    const user = await createTestUser();
    const firstToken = await requestResetToken(user);

    await resetPassword(await requestResetToken(user));

    expect((await resetPassword(firstToken)).body.code).toBe('link_expired');
  });

  it('refuses a link after 60 minutes', async () => {
    const token = await requestResetToken(await createTestUser());
    clock.advanceTime({ minutes: 60 });

    expect((await resetPassword(token)).body.code).toBe('link_expired');
  });

  it('refuses a sign-up token', async () => {
    const email = createUniqueEmail();
    await createClient().post('/auth/sign-up', { email });

    expect((await resetPassword(await receiveLinkToken(email))).body.code).toBe('link_expired');
  });

  it('returns 400 for a password under 10 characters', async () => {
    const token = await requestResetToken(await createTestUser());

    expect((await resetPassword(token, 'x'.repeat(9))).status).toBe(400);
  });
});
