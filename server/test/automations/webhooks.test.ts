import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildStep, createTestAutomation, listDryRunResults, listRunsAfter } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { server } from '../support/test-server.ts';

/** Starts a loopback receiver that answers with `statuses` in turn, and then with 200. */
async function startReceiver(statuses) {
  const requests = [];
  const receiver = createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await readText(request) });
    response.writeHead(statuses[requests.length - 1] ?? 200, { location: '/redirected' }).end();
  });
  await once(receiver.listen(0, 'localhost'), 'listening');
  onTestFinished(() => receiver.close().closeAllConnections());
  return { url: `http://localhost:${receiver.address().port}/events`, requests };
}

async function createWebhookScenario(statuses = []) {
  const company = await createTestCompany();
  const { url, requests } = await startReceiver(statuses);
  const actions = [buildStep('conversation.add_note', { body: 'Sent on.' }), buildStep('webhook.call', { url })];
  const automation = await createTestAutomation(company, { actions });
  return { company, requests, automation, conversation: await createTestConversation(company) };
}

describe('a webhook', () => {
  it('describes the record', async () => {
    const { company, requests, conversation } = await createWebhookScenario();

    await listRunsAfter(company);

    expect(JSON.parse(requests[0].body)).toMatchObject({
      type: 'conversation.message_received',
      subject: { type: 'conversation', id: conversation.id },
      data: { 'contact.name': 'Tom Becker', 'conversation.message_text': 'Is the order ready?' },
    });
  });

  it("is signed with the automation's secret", async () => {
    const { company, requests, automation } = await createWebhookScenario();
    const { secret } = (await company.manager.client.get(`${automation.path}/webhook-secret`)).body;

    await listRunsAfter(company);

    const [{ headers, body }] = requests;
    const hmac = createHmac('sha256', Buffer.from(secret.replace('whsec_', ''), 'base64'));
    const signature = hmac.update(`${headers['webhook-id']}.${headers['webhook-timestamp']}.${body}`).digest('base64');
    expect(headers['webhook-signature']).toBe(`v1,${signature}`);
  });

  it('is refused for a private address unless the operator allows it', async () => {
    const { company, requests } = await createWebhookScenario();
    server.runtime.config.ALLOW_PRIVATE_ADDRESSES = false;
    onTestFinished(() => void (server.runtime.config.ALLOW_PRIVATE_ADDRESSES = true));

    expect(await listRunsAfter(company)).toMatchObject([{ status: 'error' }]);
    expect(requests).toEqual([]);
  });

  it('does not follow a redirect', async () => {
    const { company, requests } = await createWebhookScenario([307]);

    expect(await listRunsAfter(company)).toMatchObject([{ status: 'error' }]);
    expect(requests).toHaveLength(1);
  });

  it('is attempted again with the same id after a server error', async () => {
    const { company, requests } = await createWebhookScenario([503]);

    expect(await listRunsAfter(company, { minutes: 1 })).toMatchObject([{ status: 'ok' }]);
    expect(requests[1].headers['webhook-id']).toBe(requests[0].headers['webhook-id']);
  });

  it('fails after four attempts', async () => {
    const { company } = await createWebhookScenario([500, 500, 500, 500]);

    for (const minutes of [1, 5]) await listRunsAfter(company, { minutes });

    expect(await listRunsAfter(company, { minutes: 30 })).toMatchObject([{ status: 'error' }]);
  });

  it('is cancelled by turning the automation off', async () => {
    const { company, requests, automation } = await createWebhookScenario([503]);
    await listRunsAfter(company);

    await company.manager.client.patch(automation.path, { enabled: false });
    await listRunsAfter(company, { minutes: 1 });

    expect(requests).toHaveLength(1);
  });

  it("is retried without the run's committed actions", async () => {
    const { company, conversation } = await createWebhookScenario([404]);
    const [run] = await listRunsAfter(company);

    await company.manager.client.post(`/automation-runs/${run.id}/retry`);

    expect(await listRunsAfter(company)).toMatchObject([{ status: 'ok' }]);
    expect((await company.agent.client.get(`/notes?conversationId=${conversation.id}`)).body.items).toHaveLength(1);
  });

  it('is not called by a dry run', async () => {
    const company = await createTestCompany();
    const { url, requests } = await startReceiver([]);
    await createTestConversation(company);

    await listDryRunResults(company, { actions: [buildStep('webhook.call', { url })] });
    await listRunsAfter(company);

    expect(requests).toEqual([]);
  });
});
