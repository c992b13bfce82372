import { describe, expect, it } from 'vitest';
import { createTestDevice } from '../factories/account.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { clock } from '../support/test-server.ts';

describe('GET /me/sessions', () => {
  it("lists the caller's device before the others", async () => {
    const { member } = await createTestCompany();
    clock.advanceTime({ hours: 1 });
    await createTestDevice(member);

    const response = await member.client.get('/me/sessions');

    expect(response.body.items).toMatchObject([
      { isCurrent: true },
      { isCurrent: false, name: 'Pixel 9', platform: 'android', companyName: 'Alder & Oak' },
    ]);
  });

  it('omits an expired session', async () => {
    const { member } = await createTestCompany();
    clock.advanceTime({ days: 61 });
    const device = await createTestDevice(member);

    expect((await device.client.get('/me/sessions')).body.items).toHaveLength(1);
  });
});

describe('DELETE /me/sessions/:sessionId', () => {
  it("refuses the device's next request", async () => {
    const { member } = await createTestCompany();
    const device = await createTestDevice(member);

    await member.client.delete(`/me/sessions/${device.id}`);

    expect((await device.client.get('/me')).body.code).toBe('session_revoked');
  });

  it("closes the device's socket", async () => {
    const { member } = await createTestCompany();
    const device = await createTestDevice(member);
    const disconnection = waitForEvent(await connectSocket(device.accessToken), 'disconnect');

    await member.client.delete(`/me/sessions/${device.id}`);

    expect(await disconnection).toBe('io server disconnect');
  });

  it("returns 404 for a colleague's session", async () => {
    const { admin, member } = await createTestCompany();
    const device = await createTestDevice(member);

    expect((await admin.client.delete(`/me/sessions/${device.id}`)).status).toBe(404);
  });
});
