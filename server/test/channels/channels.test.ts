import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { FAKE_CREDENTIALS } from '../../dev/whatsapp/fake-webhook.ts';
import { PrivateAddressError, resolveAllowedAddress } from '../../src/infrastructure/address-guard.ts';
import { findChannelRow } from '../../src/modules/channels/channels.repository.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { createTestConversation, createTestVisitor, sendTestReply } from '../factories/conversation.factory.ts';
import { buildWhatsappChannelInput, createWhatsappScenario } from '../factories/whatsapp.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { server } from '../support/test-server.ts';

function readStoredChannel({ company, channel }) {
  return runAsSystem(company, (context) => findChannelRow(context, channel.id));
}

describe('creating and editing a channel', () => {
  it('never returns credentials', async () => {
    const { company } = await createWhatsappScenario();

    const response = await company.admin.client.get('/channels');

    expect(response.body.items).toHaveLength(2);
    expect(response.text).not.toMatch(/fake-|credentials/i);
  });

  it('stores credentials encrypted', async () => {
    const row = await readStoredChannel(await createWhatsappScenario());

    expect(row.encryptedCredentials).toEqual(expect.any(String));
    expect(JSON.stringify(row)).not.toContain(FAKE_CREDENTIALS.accessToken);
  });

  it('requires credentials for a new WhatsApp channel', async () => {
    const { admin } = await createTestCompany();
    const input = buildWhatsappChannelInput({ id: randomUUID(), credentials: undefined });

    expect((await admin.client.post('/channels', input)).status).toBe(400);
  });

  it('returns the first channel for a repeated id', async () => {
    const { admin } = await createTestCompany();
    const input = { id: randomUUID(), type: 'webchat', name: 'Blog', settings: {} };
    const firstResponse = await admin.client.post('/channels', input);

    const secondResponse = await admin.client.post('/channels', input);

    expect(secondResponse.status).toBe(200);
    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('keeps the credentials when an edit omits them', async () => {
    const { company, channel } = await createWhatsappScenario();

    await company.admin.client.put(channel.path, { type: 'whatsapp', name: 'Support', settings: channel.settings });

    const response = await company.admin.client.post(`${channel.path}/test`);
    expect(response.body).toMatchObject({ name: 'Support', status: 'connected' });
  });

  it('refuses a change of type', async () => {
    const { admin, webchatChannel } = await createTestCompany();

    const response = await admin.client.put(`/channels/${webchatChannel.id}`, buildWhatsappChannelInput());

    expect(response.status).toBe(400);
  });
});

describe('testing a channel', () => {
  it.each([
    [190, 'credentials_rejected'],
    [100, 'invalid_settings'],
    [2, 'host_unreachable'],
  ])('reports error %i as %s', async (code, fault) => {
    const { company, channel, cloudApi } = await createWhatsappScenario();
    cloudApi.failNextRequest(code);

    const response = await company.admin.client.post(`${channel.path}/test`);

    expect(response.body).toMatchObject({ status: 'broken', fault });
  });

  it('leaves a fault that the next accepted reply clears', async () => {
    const { company, channel, cloudApi, sendReply } = await createWhatsappScenario();
    cloudApi.failNextRequest(2);
    await company.admin.client.post(`${channel.path}/test`);

    await sendReply();
    await runDueJobs();

    expect((await company.admin.client.get(channel.path)).body.status).toBe('connected');
  });

  it('clears the fault on success', async () => {
    const { company, channel, cloudApi } = await createWhatsappScenario();
    cloudApi.failNextRequest(190);
    await company.admin.client.post(`${channel.path}/test`);

    const response = await company.admin.client.post(`${channel.path}/test`);

    expect(response.body).toMatchObject({ status: 'connected', fault: null });
  });
});

describe('a disconnected channel', () => {
  async function createDisconnectedScenario() {
    const scenario = await createWhatsappScenario();
    await scenario.company.admin.client.post(`${scenario.channel.path}/disconnect`);
    return scenario;
  }

  it('has no stored credentials', async () => {
    const row = await readStoredChannel(await createDisconnectedScenario());

    expect(row.encryptedCredentials).toBeNull();
  });

  it('refuses replies', async () => {
    const { sendReply } = await createDisconnectedScenario();

    expect((await sendReply()).body.code).toBe('channel_disconnected');
  });

  it('refuses webhooks', async () => {
    const { channel } = await createDisconnectedScenario();

    expect((await channel.postChanges({})).status).toBe(404);
  });

  it('connects again when it is saved with credentials', async () => {
    const { company, channel } = await createDisconnectedScenario();

    const response = await company.admin.client.put(channel.path, buildWhatsappChannelInput());

    expect(response.body.status).toBe('connected');
  });

  it('refuses web chat replies', async () => {
    const company = await createTestCompany();
    const conversation = await createTestConversation(company);

    await company.admin.client.post(`/channels/${company.webchatChannel.id}/disconnect`);

    expect((await sendTestReply(company.agent, conversation)).body.code).toBe('channel_disconnected');
  });

  it('ends its web chat sessions', async () => {
    const company = await createTestCompany();
    const visitor = await createTestVisitor(company);

    await company.admin.client.post(`/channels/${company.webchatChannel.id}/disconnect`);

    expect((await visitor.sendMessage('Hello?')).status).toBe(401);
  });
});

describe('web chat settings', () => {
  async function createRestrictedWidget() {
    const company = await createTestCompany();
    const { id, widgetKey } = company.webchatChannel;
    const settings = { greeting: 'Welcome!', color: '#7a3b00', allowedOrigins: ['https://Shop.example/contact'] };
    await company.admin.client.put(`/channels/${id}`, { type: 'webchat', name: 'Website', settings });
    return { widgetKey, token: (await createTestVisitor(company)).token };
  }

  it('gives an allowed site the greeting and colour', async () => {
    const { widgetKey } = await createRestrictedWidget();

    const response = await supertest(server.url)
      .get(`/webchat/widgets/${widgetKey}`)
      .set('Origin', 'https://shop.example');

    expect(response.body).toMatchObject({ greeting: 'Welcome!', color: '#7a3b00' });
  });

  it.each([
    ['get', '/webchat/widgets/:widgetKey'],
    ['post', '/webchat/sessions'],
    ['get', '/webchat/messages'],
  ])('refuses %s %s from another site', async (method, path) => {
    const { widgetKey, token } = await createRestrictedWidget();
    const request = supertest(server.url)[method](path.replace(':widgetKey', widgetKey));

    const response = await request
      .auth(token, { type: 'bearer' })
      .set('Origin', 'https://other.example')
      .send({ widgetKey, name: 'Tom' });

    expect(response.status).toBe(403);
  });
});

describe('resolveAllowedAddress', () => {
  const getTestServerHost = () => new URL(server.url).hostname;

  it("refuses the test server's loopback address", async () => {
    const config = { ...server.runtime.config, ALLOW_PRIVATE_ADDRESSES: false };

    await expect(resolveAllowedAddress(config, getTestServerHost())).rejects.toThrow(PrivateAddressError);
  });

  it('returns it when the operator allows private addresses', async () => {
    const config = { ...server.runtime.config, ALLOW_PRIVATE_ADDRESSES: true };

    expect(await resolveAllowedAddress(config, getTestServerHost())).toBe('127.0.0.1');
  });
});
