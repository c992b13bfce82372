import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { createRandomSource } from '../../dev/seed/history/random-source.ts';
import { buildStep, createTestAutomation } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { server } from '../support/test-server.ts';
import { planFaults } from './support/fault-plan.ts';
import { startFaultyProxy } from './support/faulty-proxy.ts';
import { ServerProcess } from './support/server-process.ts';
import { MESSAGES_PER_CONVERSATION, Workload } from './support/workload.ts';

const { FAULT_SEED: SEED, FAULT_MESSAGE_COUNT: MESSAGE_COUNT } = z
  .object({
    FAULT_SEED: z.string().default(String(randomInt(1e9))),
    FAULT_MESSAGE_COUNT: z.coerce.number().positive().max(10_000).multipleOf(MESSAGES_PER_CONVERSATION).default(10_000),
  })
  .parse(process.env);

const CONVERSATION_COUNT = MESSAGE_COUNT / MESSAGES_PER_CONVERSATION;
const RUN_TIMEOUT_MS = 40 * 60_000;
// Every visitor has the proxy's address, and each retry counts as a message.
const RAISED_RATE_LIMITS = { WEBCHAT_MESSAGES_PER_VISITOR: '1000000', WEBCHAT_MESSAGES_PER_ADDRESS: '1000000' };

let instances = [];
let proxy;
let workload;

async function selectRows(query) {
  return (await query.execute(server.runtime.database)).rows;
}

async function createCompanyWithAutomations() {
  const company = await createTestCompany();
  await createTestAutomation(company, {
    trigger: buildStep('conversation.message_received'),
    actions: [buildStep('conversation.add_note', { body: 'A message arrived.' })],
  });
  await createTestAutomation(company, {
    trigger: buildStep('conversation.created'),
    actions: [buildStep('conversation.send_reply', { body: 'Thanks for writing.' })],
  });
  return company;
}

/** Spreads the faults over the workload's progress instead of over time, so that a slow machine gets the same test. */
async function injectFaults() {
  const faults = planFaults(instances, proxy, createRandomSource(`${SEED}:faults`));
  for (const [index, injectFault] of faults.entries()) {
    const messageCount = (MESSAGE_COUNT * (index + 1)) / faults.length;
    await vi.waitUntil(() => workload.acknowledgedCount >= messageCount, { timeout: RUN_TIMEOUT_MS });
    await injectFault();
  }
}

/** False while a killed process still holds a job, which may yet run a second time. */
async function isJobQueueIdle() {
  // A slow run enqueues digest mail, which keeps failing without SMTP_URL.
  const query = sql`
    select id from job_outbox
    union all select id from graphile_worker.jobs
    where run_at < now() + interval '1 minute' and attempts < max_attempts and task_identifier <> 'mail.send'`;
  return (await selectRows(query)).length === 0;
}

async function runWorkloadUnderFaults() {
  await Promise.all([workload.runConversations(CONVERSATION_COUNT), injectFaults()]);
  await vi.waitUntil(isJobQueueIdle, { timeout: RUN_TIMEOUT_MS, interval: 500 });
}

beforeAll(async () => {
  console.log(`FAULT_SEED=${SEED} FAULT_MESSAGE_COUNT=${MESSAGE_COUNT}`);
  const company = await createCompanyWithAutomations();
  instances = [new ServerProcess(RAISED_RATE_LIMITS), new ServerProcess(RAISED_RATE_LIMITS)];
  await Promise.all(instances.map((instance) => instance.start()));
  proxy = await startFaultyProxy(instances, createRandomSource(`${SEED}:proxy`));
  workload = new Workload(company, proxy.url);

  await Promise.race([runWorkloadUnderFaults(), ...instances.map(({ crash }) => crash)]);
}, RUN_TIMEOUT_MS);

afterAll(async () => {
  workload?.closeClients();
  proxy?.closeProxy();
  await Promise.all(instances.map((instance) => instance.dispose()));
});

function summarizeMessage({ id, sequence, version, body }) {
  return `${sequence} ${id} ${version} ${body}`;
}

describe('messages', () => {
  it('are stored exactly once, as they were acknowledged', async () => {
    const storedMessages = await selectRows(sql`
      select id, sequence, version, body from customer_messages where direction = 'in' or author_id is not null`);

    const acknowledgements = workload.acknowledgementLists.flat();
    expect(storedMessages).toHaveLength(MESSAGE_COUNT);
    expect(storedMessages.map(summarizeMessage).sort()).toEqual(acknowledgements.map(summarizeMessage).sort());
  });

  it("keep each sender's order", () => {
    const sequenceLists = workload.acknowledgementLists.map((messages) => messages.map(({ sequence }) => sequence));

    expect(sequenceLists).toEqual(sequenceLists.map((list) => list.toSorted((first, second) => first - second)));
  });

  it('have gapless sequences', async () => {
    const conversationsWithGap = await selectRows(sql`
      select conversation_id from customer_messages group by conversation_id having max(sequence) <> count(*)`);

    expect(conversationsWithGap).toEqual([]);
  });

  it('start one conversation per visitor', async () => {
    expect(await selectRows(sql`select id from conversations`)).toHaveLength(CONVERSATION_COUNT);
  });
});

describe('follow-ups', () => {
  async function selectSortedValues(query) {
    return (await selectRows(query)).map(({ value }) => value).sort();
  }

  it('fire once each', async () => {
    const query = sql`select entity_id as value from domain_events where type = 'conversation.follow_up_due'`;

    await expect.poll(() => selectSortedValues(query)).toEqual(workload.conversations.map(({ id }) => id).sort());
  });

  it('notify their assignee once each', async () => {
    const query = sql`
      select concat_ws(' ', entity_id, member_id, event_count) as value from notifications where type = 'follow_up_due'`;

    const expectedValues = workload.conversations.map(({ id, assigneeId }) => `${id} ${assigneeId} 1`).sort();
    await expect.poll(() => selectSortedValues(query)).toEqual(expectedValues);
  });
});

describe('automations', () => {
  it.each([
    ['conversation.message_received', MESSAGE_COUNT / 2],
    ['conversation.created', CONVERSATION_COUNT],
  ])('run once for each %s event', async (eventType, expectedCount) => {
    const query = sql`
      select status, count(*)::int as runs, count(distinct event_id)::int as events
      from automation_runs join domain_events on domain_events.id = event_id
      where type = ${eventType} group by status`;

    await expect.poll(() => selectRows(query)).toEqual([{ status: 'ok', runs: expectedCount, events: expectedCount }]);
  });

  it('add one note per customer message', async () => {
    await expect.poll(() => selectRows(sql`select id from notes`)).toHaveLength(MESSAGE_COUNT / 2);
  });

  it('send one greeting per conversation', async () => {
    const query = sql`select id from customer_messages where body = 'Thanks for writing.'`;

    await expect.poll(() => selectRows(query)).toHaveLength(CONVERSATION_COUNT);
  });
});

describe('clients', () => {
  async function listDivergentConversationIds(threadName) {
    const divergentIds = [];
    for (const { id, [threadName]: thread } of workload.conversations) {
      const storedMessages = await selectRows(sql`
        select id, sequence, version, body from customer_messages where conversation_id = ${id} order by sequence`);
      const isEqual = isDeepStrictEqual(thread.messages.map(summarizeMessage), storedMessages.map(summarizeMessage));
      if (!isEqual) divergentIds.push(id);
    }
    return divergentIds;
  }

  it.each(['visitorThread', 'agentThread'])("have the server's messages in every %s", async (threadName) => {
    await expect.poll(() => listDivergentConversationIds(threadName), { interval: 1000 }).toEqual([]);
  });
});
