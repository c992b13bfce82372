import { beforeEach, describe, expect, it } from 'vitest';
import { updateMember } from '../../src/modules/members/members.service.ts';
import { updatePasswordHash } from '../../src/modules/passwords/passwords.repository.ts';
import { addTestMember, createTestCompany } from '../factories/company.factory.ts';
import { sendRequestDuringTransaction } from '../support/concurrency.ts';
import { createClient } from '../support/http-client.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

describe('a request that overlaps a password reset', () => {
  function resetPassword(context) {
    return updatePasswordHash(context, company.agent.user.id, 'new hash', null);
  }

  it('cannot sign in with the previous password', async () => {
    const response = await sendRequestDuringTransaction(company, resetPassword, () =>
      createClient().post('/auth/login', company.agent.user),
    );

    expect(response.body.code).toBe('invalid_credentials');
  });

  it('cannot start a session from a revoked one', async () => {
    const response = await sendRequestDuringTransaction(company, resetPassword, () =>
      company.agent.client.post('/auth/select-company', { companyId: company.id }),
    );

    expect(response.body.code).toBe('session_revoked');
  });
});

describe("a request that overlaps an admin's removal", () => {
  it.each([
    { changes: { role: 'agent' }, expectedCode: 'forbidden' },
    { changes: { status: 'disabled' }, expectedCode: 'member_disabled' },
  ] as const)('cannot revert $changes', async ({ changes, expectedCode }) => {
    const admin = await addTestMember(company, { role: 'admin' });

    const response = await sendRequestDuringTransaction(
      company,
      (context) => updateMember(context, admin.id, changes),
      () => admin.client.patch(`/members/${admin.id}`, { role: 'admin', status: 'active' }),
    );

    expect(response.body.code).toBe(expectedCode);
  });
});

describe('enabling a member', () => {
  function setAgentStatus(status) {
    return company.admin.client.patch(`/members/${company.agent.id}`, { status });
  }

  it('does not restore the sessions from before they were disabled', async () => {
    await setAgentStatus('disabled');

    await setAgentStatus('active');

    expect((await company.agent.client.get('/me')).body.code).toBe('session_revoked');
  });

  it('keeps the sessions of one who is already active', async () => {
    await setAgentStatus('active');

    expect((await company.agent.client.get('/me')).status).toBe(200);
  });
});
