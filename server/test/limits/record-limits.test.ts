import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { routes } from '../access-control/access-cases.ts';
import { buildStep, createTestAutomation, postAutomation } from '../factories/automation.factory.ts';
import { openTestDirectThread, postTestChatMessage } from '../factories/chat.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, createTestVisitor, sendTestReply } from '../factories/conversation.factory.ts';
import { postTestNote } from '../factories/note.factory.ts';
import { createTestTicket, postTestComment, postTestTicket } from '../factories/ticket.factory.ts';
import { server } from '../support/test-server.ts';

let company;
let agent;

beforeEach(async () => {
  company = await createTestCompany();
  agent = company.agent;
});

const TEXT_SENDERS = {
  reply: async (body) => sendTestReply(agent, await createTestConversation(company), { body }),
  'web chat message': async (body) => (await createTestVisitor(company)).sendMessage(body),
  note: async (body) => postTestNote(agent, { conversationId: (await createTestConversation(company)).id, body }),
  'chat message': async (body) =>
    postTestChatMessage(agent, await openTestDirectThread(agent, company.member), { body }),
  'ticket description': (description) => postTestTicket(agent, { description }),
  'ticket comment': async (body) => postTestComment(agent, await createTestTicket(agent), { body }),
};

const INPUT_LIMITS = [
  ...Object.entries(TEXT_SENDERS).map(([name, sendText]) => ({
    description: `characters in a ${name}`,
    maxCount: 10_000,
    sendRequest: (count) => sendText('a'.repeat(count)),
  })),
  {
    description: 'records in a page',
    maxCount: 100,
    sendRequest: (count) => agent.client.get(`/conversations?limit=${count}`),
  },
  {
    description: 'conversations in a bulk update',
    maxCount: 100,
    sendRequest: async (count) => {
      const update = { id: (await createTestConversation(company)).id, changes: { status: 'closed' } };
      return agent.client.patch('/conversations', { updates: Array(count).fill(update) });
    },
  },
  {
    description: 'tickets in a bulk update',
    maxCount: 100,
    sendRequest: async (count) => {
      const ticketIds = Array(count).fill((await createTestTicket(agent)).id);
      return company.manager.client.patch('/tickets', { ticketIds, changes: { status: 'resolved' } });
    },
  },
  {
    description: 'invitees in a request',
    maxCount: 100,
    sendRequest: (count) => {
      const invitees = Array(count).fill({ email: 'ana@olmo.example' });
      return company.admin.client.post('/invitations', { invitees, role: 'agent' });
    },
  },
  {
    description: 'conditions in an automation',
    maxCount: 20,
    sendRequest: (count) =>
      postAutomation(company, { conditions: Array(count).fill({ type: 'contact.owner', operator: 'is_set' }) }),
  },
  {
    description: 'actions in an automation',
    maxCount: 10,
    sendRequest: (count) => postAutomation(company, { actions: Array(count).fill(buildStep('conversation.unassign')) }),
  },
];

describe.each(INPUT_LIMITS)('the limit of $maxCount $description', ({ maxCount, sendRequest }) => {
  it('admits a request at the limit', async () => {
    expect((await sendRequest(maxCount)).status).toBe(200);
  });

  it('is named in the refusal of a request past it', async () => {
    const response = await sendRequest(maxCount + 1);

    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining(`<=${maxCount}`) } });
  });
});

it('limits the page of every list to 100 records', () => {
  const listRoutes = routes.filter(({ query }) => query?.shape?.cursor);

  const maxPageSizes = listRoutes.map(({ query }) => query.shape.limit.unwrap().maxValue);

  expect(new Set(maxPageSizes)).toEqual(new Set([100]));
});

describe('the limit of 200 automations in a company', () => {
  async function createAutomations(count) {
    const { id } = await createTestAutomation(company);
    await sql`
      insert into automations
      select gen_random_uuid(), company_id, name, index, template_key, trigger, match_mode, conditions, actions, event_types
      from automations, generate_series(2, ${count}) index where id = ${id}
    `.execute(server.runtime.database);
  }

  it('admits the 200th', async () => {
    await createAutomations(199);

    expect((await postAutomation(company)).status).toBe(200);
  });

  it('is named in the refusal of the 201st', async () => {
    await createAutomations(200);

    expect((await postAutomation(company)).body).toEqual({
      code: 'automation_limit_reached',
      message: 'A company can have at most 200 automations.',
    });
  });
});
