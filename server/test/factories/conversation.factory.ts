import { randomUUID } from 'node:crypto';
import { createClient } from '../support/http-client.ts';
import { connectSocket } from '../support/sockets.ts';
import { server } from '../support/test-server.ts';

export async function createTestVisitor(company, overrides = {}) {
  const session = { widgetKey: company.webchatChannel.widgetKey, name: 'Tom Becker', ...overrides };
  const { token } = (await createClient().post('/webchat/sessions', session)).body;
  const client = createClient(token);
  return {
    token,
    client,
    sendMessage: (body, id = randomUUID()) => client.post('/webchat/messages', { id, body }),
    connectSocket: () => connectSocket(token, `${server.url}/webchat`),
  };
}

/** Creates an open, unassigned web chat conversation with one customer message. */
export async function createTestConversation(company, { body = 'Is the order ready?', ...visitorValues } = {}) {
  const visitor = await createTestVisitor(company, visitorValues);
  const firstMessage = (await visitor.sendMessage(body)).body;
  const { id, contactId } = await server.runtime.database
    .selectFrom('customerMessages')
    .innerJoin('conversations', 'conversations.id', 'customerMessages.conversationId')
    .select(['conversations.id', 'conversations.contactId'])
    .where('customerMessages.id', '=', firstMessage.id)
    .executeTakeFirstOrThrow();
  return { id, contactId, path: `/conversations/${id}`, visitor, firstMessage };
}

export function sendTestReply(member, conversation, overrides = {}) {
  return member.client.post(`${conversation.path}/messages`, {
    id: randomUUID(),
    body: 'It ships today.',
    ...overrides,
  });
}

export async function listConversationIds(member, query = '') {
  const response = await member.client.get(`/conversations?${query}`);
  return response.body.items.map(({ id }) => id);
}
