import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { resolveMailEndpoint } from '../../src/modules/email/mail-endpoint.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestEmailChannel } from '../factories/email.factory.ts';
import { createClient } from '../support/http-client.ts';
import { server, startSecondInstance } from '../support/test-server.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

async function getTestFault(channel, client = company.admin.client) {
  return (await client.post(`${channel.path}/test`)).body.fault;
}

describe('testing an email channel', () => {
  it.each([
    ['correct settings', {}, null],
    ['a wrong password', { credentials: { smtpPassword: randomUUID() } }, 'credentials_rejected'],
    ['an untrusted certificate', { smtpOptions: { security: 'starttls' } }, 'insecure_connection'],
    ['no STARTTLS', { smtpOptions: { security: 'starttls', disabledCommands: ['STARTTLS'] } }, 'insecure_connection'],
  ])('reports the fault for %s', async (_name, options, expectedFault) => {
    const channel = await createTestEmailChannel(company, options);

    expect(await getTestFault(channel)).toBe(expectedFault);
  });

  it('refuses a private address unless the operator allows it', async () => {
    const channel = await createTestEmailChannel(company);
    const { url } = await startSecondInstance({ ALLOW_PRIVATE_ADDRESSES: 'false' });

    expect(await getTestFault(channel, createClient(company.admin.getAccessToken, url))).toBe('private_address');
  });

  it.each(['smtp', 'imap'] as const)('refuses %s without TLS on a host other than loopback', async (protocol) => {
    const { input } = await createTestEmailChannel(company);
    const settings = { ...input.settings, [protocol]: { ...input.settings.smtp, host: '203.0.113.1' } };

    const endpoint = resolveMailEndpoint(server.runtime.config, { settings }, protocol);

    await expect(endpoint).rejects.toMatchObject({ fault: 'insecure_connection' });
  });
});

describe('the credentials of an email channel', () => {
  it('are never returned', async () => {
    const channel = await createTestEmailChannel(company);

    const { text } = await company.admin.client.get(channel.path);

    expect(Object.values(channel.input.credentials).filter((secret) => text.includes(secret))).toEqual([]);
  });

  it('are kept when the signature changes', async () => {
    const channel = await createTestEmailChannel(company);
    const settings = { ...channel.input.settings, signature: 'Bristol' };

    const response = await company.admin.client.put(channel.path, { type: 'email', name: 'Support', settings });

    expect([response.status, await getTestFault(channel)]).toEqual([200, null]);
  });

  it('must be typed again when a server changes', async () => {
    const channel = await createTestEmailChannel(company);
    const { settings } = (await createTestEmailChannel(company)).input;

    const response = await company.admin.client.put(channel.path, { type: 'email', name: 'Support', settings });

    expect(response.status).toBe(400);
  });
});
