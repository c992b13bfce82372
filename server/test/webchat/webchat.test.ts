import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ERASED_MEMBER_NAME } from '../../src/modules/member-erasure/member-data-source.ts';
import { updateMemberRow } from '../../src/modules/members/members.repository.ts';
import { authenticateVisitor } from '../../src/modules/webchat/webchat-sessions.service.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import {
  createTestConversation,
  createTestVisitor,
  listConversationIds,
  sendTestReply,
} from '../factories/conversation.factory.ts';
import { createClient } from '../support/http-client.ts';
import { waitForEvent } from '../support/sockets.ts';
import { server, startSecondInstance } from '../support/test-server.ts';

async function countRows(table, company) {
  const query = server.runtime.database.selectFrom(table).select('id').where('companyId', '=', company.id);
  return (await query.execute()).length;
}

describe('GET /webchat/widgets/:widgetKey', () => {
  it("returns the company's name", async () => {
    const company = await createTestCompany({ name: 'Harbour Ceramics' });

    const response = await createClient().get(`/webchat/widgets/${company.webchatChannel.widgetKey}`);

    expect(response.body).toEqual({ companyName: 'Harbour Ceramics', replyTargetMinutes: 60 });
  });

  it('returns 404 for an unknown widget key', async () => {
    const response = await createClient().get('/webchat/widgets/unknown');

    expect(response.status).toBe(404);
  });
});

describe('POST /webchat/sessions', () => {
  it('returns 404 for an unknown widget key', async () => {
    const response = await createClient().post('/webchat/sessions', { widgetKey: 'unknown', name: 'Tom' });

    expect(response.status).toBe(404);
  });

  it('creates no contact before the first message', async () => {
    const company = await createTestCompany();

    await createTestVisitor(company);

    expect(await countRows('contacts', company)).toBe(0);
  });
});

describe('POST /webchat/messages', () => {
  it('lists the first message under Unassigned', async () => {
    const company = await createTestCompany();

    const conversation = await createTestConversation(company);

    expect(await listConversationIds(company.agent, 'filter=unassigned')).toEqual([conversation.id]);
  });

  it('stores ten parallel first messages, each delivered twice, once in one conversation', async () => {
    const company = await createTestCompany();
    const visitor = await createTestVisitor(company);
    const messageIds = Array.from({ length: 10 }, () => randomUUID());

    const responses = await Promise.all([...messageIds, ...messageIds].map((id) => visitor.sendMessage('Hello', id)));

    expect(responses.map(({ status }) => status)).toEqual(Array(20).fill(200));
    expect(await countRows('contacts', company)).toBe(1);
    expect(await countRows('conversations', company)).toBe(1);
    expect(await countRows('customerMessages', company)).toBe(10);
  });

  it('reopens a closed conversation', async () => {
    const company = await createTestCompany();
    const conversation = await createTestConversation(company);
    await company.agent.client.patch(conversation.path, { status: 'closed' });

    await conversation.visitor.sendMessage('One more question');

    expect((await company.agent.client.get(conversation.path)).body.status).toBe('open');
  });

  it("returns 409 for the id of another visitor's message", async () => {
    const company = await createTestCompany();
    const { firstMessage } = await createTestConversation(company);
    const secondVisitor = await createTestVisitor(company);

    const response = await secondVisitor.sendMessage('Hello', firstMessage.id);

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('resolves each token of one batched lookup to its own visitor', async () => {
    const tom = await createTestVisitor(await createTestCompany());
    const hiro = await createTestVisitor(await createTestCompany(), { name: 'Hiro Sato' });
    const tokens = [hiro.token, 'unknown', tom.token];

    const results = await Promise.allSettled(tokens.map((token) => authenticateVisitor(server.runtime, token)));

    expect(results.map(({ value }) => value?.visitor.name)).toEqual(['Hiro Sato', undefined, 'Tom Becker']);
  });

  it('creates a separate contact for a visitor who types a known email', async () => {
    const company = await createTestCompany();
    const firstConversation = await createTestConversation(company, { email: 'tom@example.com' });

    const secondConversation = await createTestConversation(company, { email: 'tom@example.com' });

    expect(secondConversation.contactId).not.toBe(firstConversation.contactId);
  });

  it("returns 429 past the visitor's rate limit", async () => {
    const { visitor } = await createTestConversation(await createTestCompany());
    const instance = await startSecondInstance({ WEBCHAT_MESSAGES_PER_VISITOR: '1' });
    const client = createClient(visitor.token, instance.url);

    const response = await client.post('/webchat/messages', { id: randomUUID(), body: 'Hello' });

    expect(response.status).toBe(429);
  });
});

describe('GET /webchat/messages', () => {
  it("returns only the visitor's conversation when its contact has two", async () => {
    const company = await createTestCompany();
    const ownConversation = await createTestConversation(company, { body: 'Own message' });
    await createTestConversation(company, { body: 'Other message' });
    for (const table of ['contactIdentities', 'conversations']) {
      const update = server.runtime.database.updateTable(table).set({ contactId: ownConversation.contactId });
      await update.where('companyId', '=', company.id).execute();
    }

    const response = await ownConversation.visitor.client.get('/webchat/messages');

    expect(response.body.items).toMatchObject([{ body: 'Own message' }]);
  });

  it('identifies an agent by first name only', async () => {
    const company = await createTestCompany();
    const conversation = await createTestConversation(company);
    await sendTestReply(company.agent, conversation);

    const response = await conversation.visitor.client.get('/webchat/messages');

    expect(response.body.items[0].authorName).toBe('Priya');
    expect(response.text).not.toContain(company.agent.id);
  });

  it('shows no name for an erased agent', async () => {
    const company = await createTestCompany();
    const conversation = await createTestConversation(company);
    await sendTestReply(company.agent, conversation);
    await runAsSystem(company, (context) => updateMemberRow(context, company.agent.id, { name: ERASED_MEMBER_NAME }));

    const response = await conversation.visitor.client.get('/webchat/messages');

    expect(response.body.items[0].authorName).toBeNull();
  });
});

describe('POST /webchat/read', () => {
  it('tells agents that the reply was read', async () => {
    const company = await createTestCompany();
    const conversation = await createTestConversation(company);
    await sendTestReply(company.agent, conversation);
    const update = waitForEvent(await company.agent.connectSocket(), 'message:updated');

    await conversation.visitor.client.post('/webchat/read', { lastReadSequence: 2 });

    expect(await update).toMatchObject({ sequence: 2, version: 2, readAt: '2027-01-12T09:00:00.000Z' });
  });
});
