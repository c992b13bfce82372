import { randomUUID } from 'node:crypto';
import { addSeconds } from 'date-fns';
import { sql } from 'kysely';
import { createTestVisitor } from '../../factories/conversation.factory.ts';
import { clock, server } from '../../support/test-server.ts';
import { SimulatedClient } from './simulated-client.ts';

export const MESSAGES_PER_CONVERSATION = 50;
const CONCURRENT_CONVERSATION_COUNT = 8;
const FOLLOW_UP_DELAY_SECONDS = 3;

function signCurrentToken(member) {
  clock.setTime(new Date());
  return member.getAccessToken();
}

async function getConversationId(messageId) {
  const query = sql`select conversation_id as id from customer_messages where id = ${messageId}`;
  return (await query.execute(server.runtime.database)).rows[0].id;
}

/** Web chat conversations in which a visitor and an agent write at once, and the agent then sets a follow-up. */
export class Workload {
  /** `{ id, assigneeId, visitorThread, agentThread }` */
  conversations = [];
  /** For each sender in each conversation, the server's acknowledgements in the order of sending. */
  acknowledgementLists = [];
  #company;
  #baseUrl;
  #agents;
  #clients = [];

  constructor(company, baseUrl) {
    this.#company = company;
    this.#baseUrl = baseUrl;
    this.#agents = [company.agent, company.manager, company.admin].map((member) => this.#connectAgent(member));
  }

  get acknowledgedCount() {
    return this.acknowledgementLists.reduce((count, { length }) => count + length, 0);
  }

  async runConversations(conversationCount) {
    const pendingIndexes = Array(conversationCount).keys();
    const runPendingConversations = async () => {
      for (const index of pendingIndexes) await this.#runConversation(this.#agents[index % this.#agents.length]);
    };
    await Promise.all(Array.from({ length: CONCURRENT_CONVERSATION_COUNT }, runPendingConversations));
  }

  closeClients() {
    for (const client of this.#clients) client.close();
  }

  #connectClient(namespace, getToken) {
    const client = new SimulatedClient(this.#baseUrl, namespace, getToken);
    this.#clients.push(client);
    return client;
  }

  #connectAgent(member) {
    const client = this.#connectClient('/', () => signCurrentToken(member));
    const threadsById = new Map();
    const applyMessage = (message) => threadsById.get(message.conversationId)?.applyMessage(message);
    client.socket.on('inbox:new', applyMessage).on('message:updated', applyMessage);
    return { id: member.id, client, threadsById };
  }

  async #openVisitorThread() {
    const { token } = await createTestVisitor(this.#company);
    const client = this.#connectClient('/webchat', () => token);
    const thread = client.openThread('/webchat/messages');
    const applyMessage = (message) => thread.applyMessage(message);
    client.socket.on('message:new', applyMessage).on('message:updated', applyMessage);
    return thread;
  }

  /** Like an outbox, it sends one message at a time. */
  async #sendMessagesUntil(totalCount, thread, acknowledgements) {
    while (acknowledgements.length < totalCount) {
      const id = randomUUID();
      acknowledgements.push(await thread.sendMessage({ id, body: `Message ${id}` }));
    }
  }

  async #runConversation(agent) {
    const customerMessages = [];
    const replies = [];
    this.acknowledgementLists.push(customerMessages, replies);

    const visitorThread = await this.#openVisitorThread();
    await this.#sendMessagesUntil(1, visitorThread, customerMessages);
    const id = await getConversationId(customerMessages[0].id);
    const agentThread = agent.client.openThread(`/conversations/${id}/messages`);
    agent.threadsById.set(id, agentThread);
    this.conversations.push({ id, assigneeId: agent.id, visitorThread, agentThread });

    await Promise.all([
      this.#sendMessagesUntil(MESSAGES_PER_CONVERSATION / 2, visitorThread, customerMessages),
      this.#sendMessagesUntil(MESSAGES_PER_CONVERSATION / 2, agentThread, replies),
    ]);
    const followUp = { dueAt: addSeconds(new Date(), FOLLOW_UP_DELAY_SECONDS), isConditional: false };
    await agent.client.sendRequest('PATCH', `/conversations/${id}`, { followUp });
  }
}
