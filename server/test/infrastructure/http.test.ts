import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import { createClient } from '../support/http-client.ts';
import { logLines, server } from '../support/test-server.ts';

describe('HTTP layer', () => {
  it('reports its health', async () => {
    expect((await createClient().get('/health')).body).toEqual({ status: 'ok' });
  });

  it('returns a JSON 404 for an unknown route', async () => {
    expect(await createClient().get('/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it('returns 400 for malformed JSON', async () => {
    const response = await supertest(server.url).post('/auth/login').type('json').send('{"email":');

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
  });

  it('returns 400 for a malformed cursor', async () => {
    const { agent } = await createTestCompany();

    const response = await agent.client.get('/conversations?cursor=malformed');

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
  });
});

describe('request log', () => {
  it('holds the route pattern without the token, the query or the body', async () => {
    const company = await createTestCompany();
    const conversation = await createTestConversation(company);

    await sendTestReply(company.agent, conversation, { body: 'confidential' });
    await company.agent.client.get('/conversations/counts?search=confidential');

    await vi.waitFor(() => expect(logLines.join()).toContain('"route":"/conversations/counts","status":200'));
    expect(logLines.join()).not.toMatch(/confidential|Bearer|eyJ/);
  });
});
