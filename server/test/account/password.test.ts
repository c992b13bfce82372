import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestDevice, postLogin } from '../factories/account.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { receiveLinkToken } from '../factories/invitation.factory.ts';
import { receiveMails } from '../support/mail.ts';

const newPassword = randomUUID();

function postPasswordChange(member, overrides = {}) {
  return member.client.post('/me/password', { currentPassword: member.user.password, newPassword, ...overrides });
}

function postPasswordCheck(member, password = member.user.password) {
  return member.client.post('/me/password-check', { password });
}

describe('POST /me/password', () => {
  it('makes the new password sign in', async () => {
    const { member } = await createTestCompany();

    await postPasswordChange(member);

    expect((await postLogin(member, newPassword)).status).toBe(200);
  });

  it("leaves only the caller's device signed in", async () => {
    const { member } = await createTestCompany();
    await createTestDevice(member);

    await postPasswordChange(member);

    expect((await member.client.get('/me/sessions')).body.items).toMatchObject([{ isCurrent: true }]);
  });

  it('tells the account by mail', async () => {
    const { member } = await createTestCompany();

    await postPasswordChange(member);

    expect(await receiveMails(member.email)).toMatchObject([{ subject: 'Your Kontor password was changed' }]);
  });

  it('invalidates a reset link that was sent earlier', async () => {
    const { member } = await createTestCompany();
    await member.client.post('/auth/password-reset', { email: member.email });
    const token = await receiveLinkToken(member.email);

    await postPasswordChange(member);

    expect((await member.client.post('/auth/password-reset/preview', { token })).body.code).toBe('link_expired');
  });

  it.each([
    { overrides: { currentPassword: 'incorrect' }, expectedCode: 'invalid_credentials' },
    { overrides: { newPassword: 'x'.repeat(9) }, expectedCode: 'invalid_input' },
  ])('returns $expectedCode for $overrides', async ({ overrides, expectedCode }) => {
    const { member } = await createTestCompany();

    expect((await postPasswordChange(member, overrides)).body.code).toBe(expectedCode);
  });
});

describe('POST /me/password-check', () => {
  it('accepts the current password', async () => {
    const { member } = await createTestCompany();

    expect((await postPasswordCheck(member)).status).toBe(204);
  });

  it('refuses even the correct password after ten wrong ones', async () => {
    const { member } = await createTestCompany();
    await Promise.all(Array.from({ length: 10 }, () => postPasswordCheck(member, 'incorrect')));

    expect((await postPasswordCheck(member)).body.code).toBe('rate_limited');
  });
});
