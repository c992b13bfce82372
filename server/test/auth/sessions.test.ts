import { describe, expect, it } from 'vitest';
import { createTestCompany, createTestUser } from '../factories/company.factory.ts';
import { createClient } from '../support/http-client.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { clock } from '../support/test-server.ts';

function refreshSession(refreshToken) {
  return createClient().post('/auth/refresh', { refreshToken });
}

describe('access token', () => {
  it('expires after 15 minutes', async () => {
    const { agent } = await createTestCompany();
    const client = createClient(await agent.getAccessToken());
    clock.advanceTime({ minutes: 15 });

    const response = await client.get('/me');

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  });

  it('is required for a socket handshake', async () => {
    await expect(connectSocket('invalid')).rejects.toThrow('unauthenticated');
  });
});

describe('POST /auth/refresh', () => {
  it('returns a usable access token', async () => {
    const { agent } = await createTestCompany();

    const { accessToken } = (await refreshSession(agent.refreshToken)).body;

    expect((await createClient(accessToken).get('/me')).status).toBe(200);
  });

  it('accepts the previous token while its successor is unused', async () => {
    const { agent } = await createTestCompany();
    await refreshSession(agent.refreshToken);

    const response = await refreshSession(agent.refreshToken);

    expect(response.status).toBe(200);
  });

  it('refuses the previous token once its successor was used', async () => {
    const { agent } = await createTestCompany();
    await refreshSession((await refreshSession(agent.refreshToken)).body.refreshToken);

    const response = await refreshSession(agent.refreshToken);

    expect(response).toMatchObject({ status: 401, body: { code: 'session_revoked' } });
  });

  it('refuses a session that was idle for 60 days', async () => {
    const { agent } = await createTestCompany();
    clock.advanceTime({ days: 61 });

    const response = await refreshSession(agent.refreshToken);

    expect(response.body.code).toBe('session_revoked');
  });

  it('refuses a session without a company after an idle hour', async () => {
    const { refreshToken } = (await createClient().post('/auth/login', await createTestUser())).body;
    clock.advanceTime({ hours: 1 });

    const response = await refreshSession(refreshToken);

    expect(response.body.code).toBe('session_revoked');
  });
});

describe('POST /auth/logout', () => {
  it('revokes the access token', async () => {
    const { agent } = await createTestCompany();

    await createClient().post('/auth/logout', { refreshToken: agent.refreshToken });

    expect((await agent.client.get('/me')).body.code).toBe('session_revoked');
  });

  it("disconnects the session's sockets", async () => {
    const { agent } = await createTestCompany();
    const disconnection = waitForEvent(await agent.connectSocket(), 'disconnect');

    await createClient().post('/auth/logout', { refreshToken: agent.refreshToken });

    expect(await disconnection).toBe('io server disconnect');
  });
});
