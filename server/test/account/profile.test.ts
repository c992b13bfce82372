import { describe, expect, it } from 'vitest';
import { setTestAvatar } from '../factories/account.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { countStoredObjects, createTestImage, fetchSignedUrl, uploadTestFile } from '../factories/file.factory.ts';
import { createClient } from '../support/http-client.ts';
import { runDueJobs } from '../support/jobs.ts';

describe('PATCH /me', () => {
  it('changes the name', async () => {
    const { member } = await createTestCompany();

    await member.client.patch('/me', { name: ' Jonas M. ' });

    expect((await member.client.get('/me')).body.member.name).toBe('Jonas M.');
  });

  it('ignores a role', async () => {
    const { member } = await createTestCompany();

    const response = await member.client.patch('/me', { role: 'admin' });

    expect(response.body.role).toBe('member');
  });

  it('shows the photo to colleagues', async () => {
    const { member, agent } = await createTestCompany();
    await setTestAvatar(member);

    const { items } = (await agent.client.get('/members')).body;
    const response = await fetchSignedUrl(items.find(({ id }) => id === member.id).avatarUrl);

    expect(response.headers.get('content-type')).toBe('image/webp');
  });

  it('accepts the same photo again', async () => {
    const { member } = await createTestCompany();
    const { avatarKey, avatarUrl } = await setTestAvatar(member);

    const response = await member.client.patch('/me', { avatarKey });

    expect(response.body.avatarUrl).toBe(avatarUrl);
  });

  it('stops serving a replaced photo', async () => {
    const { member } = await createTestCompany();
    const { avatarUrl } = await setTestAvatar(member);

    await setTestAvatar(member);

    expect((await fetchSignedUrl(avatarUrl)).status).toBe(404);
  });

  it('deletes the bytes of a removed photo', async () => {
    const company = await createTestCompany();
    await setTestAvatar(company.member);

    await company.member.client.patch('/me', { avatarKey: null });
    await runDueJobs();

    expect(await countStoredObjects(company)).toBe(0);
  });

  it('refuses a file that is not an image', async () => {
    const { member } = await createTestCompany();

    const response = await member.client.patch('/me', { avatarKey: await uploadTestFile(member) });

    expect(response.body.code).toBe('invalid_input');
  });

  it("refuses a colleague's upload", async () => {
    const { member, agent } = await createTestCompany();

    const response = await member.client.patch('/me', { avatarKey: await uploadTestFile(agent) });

    expect(response.body.code).toBe('upload_not_found');
  });
});

describe('GET /avatars/:key', () => {
  it('returns 404 for an image that is not a profile photo', async () => {
    const { member } = await createTestCompany();
    const storageKey = await uploadTestFile(member, { content: await createTestImage(20, 20).toBuffer() });

    expect((await createClient().get(`/avatars/${storageKey}`)).status).toBe(404);
  });
});
