import { describe, expect, it } from 'vitest';
import {
  createTestDeletionRequest,
  createTestDevice,
  postDeletionRequest,
  postLogin,
} from '../factories/account.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { receiveMails } from '../support/mail.ts';
import { clock, START_TIME } from '../support/test-server.ts';

async function createCompletedRequest() {
  const company = await createTestCompany();
  const request = await createTestDeletionRequest(company, company.agent);
  const response = await company.admin.client.post(request.completionPath);
  return { ...company, request, response };
}

describe('POST /me/deletion-request', () => {
  it('lists the request as pending for the admin', async () => {
    const { admin, agent } = await createTestCompany();

    await postDeletionRequest(agent);

    expect((await admin.client.get('/deletion-requests?status=pending')).body.items).toMatchObject([
      { memberId: agent.id, memberName: 'Priya Nair', requestedAt: START_TIME },
    ]);
  });

  it('refuses a wrong password', async () => {
    const { agent } = await createTestCompany();

    expect((await postDeletionRequest(agent, 'incorrect')).body.code).toBe('invalid_credentials');
  });

  it("signs out the member's other devices", async () => {
    const { agent } = await createTestCompany();
    const device = await createTestDevice(agent);

    await postDeletionRequest(agent);

    expect((await device.client.get('/me')).body.code).toBe('session_revoked');
  });

  it('mails the admin', async () => {
    const { admin, agent } = await createTestCompany();

    await postDeletionRequest(agent);

    expect(await receiveMails(admin.email)).toMatchObject([
      { subject: 'Priya Nair asked for their data to be deleted' },
    ]);
  });

  it('keeps the time of the first request when repeated', async () => {
    const { agent } = await createTestCompany();
    await postDeletionRequest(agent);
    clock.advanceTime({ days: 1 });

    await postDeletionRequest({ ...agent, client: (await createTestDevice(agent)).client });

    const { client } = await createTestDevice(agent);
    expect((await client.get('/me/deletion-request')).body).toEqual({ requestedAt: START_TIME });
  });
});

describe('POST /deletion-requests', () => {
  it("lists a disabled member's request as pending", async () => {
    const { admin, agent } = await createTestCompany();
    await admin.client.patch(`/members/${agent.id}`, { status: 'disabled' });

    await admin.client.post('/deletion-requests', { memberId: agent.id });

    const { items } = (await admin.client.get('/deletion-requests')).body;
    expect(items).toMatchObject([{ memberId: agent.id, status: 'pending' }]);
  });

  it('returns 403 for an active member', async () => {
    const { admin, agent } = await createTestCompany();

    expect((await admin.client.post('/deletion-requests', { memberId: agent.id })).status).toBe(403);
  });
});

describe('POST /deletion-requests/:requestId/complete', () => {
  it('returns the request as done, without the name', async () => {
    const { response } = await createCompletedRequest();

    expect(response.body).toMatchObject({ status: 'done', memberName: 'Deleted member', memberEmail: '' });
  });

  it('deletes the account with its last membership', async () => {
    const { agent } = await createCompletedRequest();

    expect((await postLogin(agent)).body.code).toBe('invalid_credentials');
  });

  it('confirms by mail once, even when repeated', async () => {
    const { admin, agent, request } = await createCompletedRequest();

    await admin.client.post(request.completionPath);

    expect(await receiveMails(agent.email)).toMatchObject([{ subject: 'Your data at Alder & Oak has been deleted' }]);
  });

  it('removes the member from the member list', async () => {
    const { admin, agent } = await createCompletedRequest();

    expect((await admin.client.get('/members')).text).not.toContain(agent.id);
  });

  it('leaves a member who cannot be enabled again', async () => {
    const { admin, agent } = await createCompletedRequest();

    expect((await admin.client.patch(`/members/${agent.id}`, { status: 'active' })).status).toBe(404);
  });

  it('refuses to erase the last admin', async () => {
    const { admin } = await createTestCompany();
    await postDeletionRequest(admin);
    const { client } = await createTestDevice(admin);
    const [request] = (await client.get('/deletion-requests')).body.items;

    const response = await client.post(`/deletion-requests/${request.id}/complete`);

    expect(response.body.code).toBe('last_admin');
  });
});
