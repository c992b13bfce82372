import { sql } from 'kysely';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { executeJob } from '../../src/infrastructure/jobs/job-execution.ts';
import { moveOutboxJobs } from '../../src/infrastructure/jobs/jobs.repository.ts';
import {
  buildRule,
  buildStep,
  createTestAutomation,
  listRunsAfter,
  listTestAutomations,
} from '../factories/automation.factory.ts';
import { addTestMember, createTestCompany } from '../factories/company.factory.ts';
import { runTestImport } from '../factories/contact-import.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { createTestTicket } from '../factories/ticket.factory.ts';
import { listDomainEvents } from '../support/domain-events.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock, server, startSecondInstance } from '../support/test-server.ts';

const IS_UNASSIGNED = { type: 'conversation.assignee', operator: 'is_not_set' };

let company, client;

beforeEach(async () => {
  company = await createTestCompany();
  client = company.manager.client;
});

function buildAssignment(member) {
  return buildStep('conversation.assign', { memberId: member.id });
}

async function getAssigneeId({ path }) {
  await runDueJobs();
  return (await client.get(path)).body.assigneeId;
}

async function listDispatchPayloads() {
  await moveOutboxJobs(server.runtime, server.jobHandlers);
  const { rows } = await sql`
    select payload from graphile_worker._private_jobs
    where id in (select id from graphile_worker.jobs where task_identifier = 'automations.dispatch')
  `.execute(server.runtime.database);
  return rows.map(({ payload }) => payload);
}

describe('dispatching', () => {
  it('enqueues no job for an event that no enabled automation subscribes to', async () => {
    await createTestAutomation(company, { trigger: buildStep('conversation.closed') });
    await client.patch((await createTestAutomation(company)).path, { enabled: false });

    await createTestConversation(company);

    expect(await listDispatchPayloads()).toEqual([]);
  });

  it('does not run for an imported contact', async () => {
    const actions = [buildStep('contact.notify', { recipients: ['managers'] })];
    await createTestAutomation(company, { trigger: buildStep('contact.created'), actions });

    const { rows } = await runTestImport(company.admin, 'Name\nTom Becker');

    expect(rows).toMatchObject([{ outcome: 'created' }]);
    expect(await listRunsAfter(company)).toEqual([]);
  });

  it('runs once when two instances execute the same job', async () => {
    await createTestAutomation(company);
    const { id } = await createTestConversation(company);
    const [payload] = await listDispatchPayloads();
    const handler = server.jobHandlers.find(({ name }) => name === 'automations.dispatch');

    await Promise.all(
      [server, await startSecondInstance()].map(({ runtime }) => executeJob(runtime, handler, payload)),
    );

    expect((await client.get(`/notes?conversationId=${id}`)).body.items).toHaveLength(1);
  });

  it('ignores an event from before the automation was turned on', async () => {
    const earlierAutomation = await createTestAutomation(company);
    await createTestConversation(company);
    clock.advanceTime({ seconds: 1 });

    await createTestAutomation(company);

    expect(await listRunsAfter(company)).toMatchObject([{ automationId: earlierAutomation.id }]);
  });

  it("follows the list's order across triggers", async () => {
    const conditions = [IS_UNASSIGNED];
    const trigger = buildStep('conversation.created');
    await createTestAutomation(company, { trigger, conditions, actions: [buildAssignment(company.admin)] });
    const { path } = await createTestAutomation(company, { conditions, actions: [buildAssignment(company.agent)] });

    await client.patch(path, { sortIndex: 0 });

    expect(await getAssigneeId(await createTestConversation(company))).toBe(company.agent.id);
  });

  it('checks conditions against what a person did after the event', async () => {
    await createTestAutomation(company, { conditions: [IS_UNASSIGNED], actions: [buildAssignment(company.agent)] });
    const conversation = await createTestConversation(company);

    await client.patch(conversation.path, { assigneeId: company.manager.id });

    expect(await getAssigneeId(conversation)).toBe(company.manager.id);
  });
});

describe('a causal chain', () => {
  it('lets one automation trigger another', async () => {
    await createTestAutomation(company, { name: 'Second', trigger: buildStep('conversation.assigned') });
    await createTestAutomation(company, { name: 'First', actions: [buildAssignment(company.agent)] });

    await createTestConversation(company);

    expect(await listRunsAfter(company)).toMatchObject([{ automationName: 'Second' }, { automationName: 'First' }]);
  });

  it('runs automations that trigger each other once each', async () => {
    const trigger = buildStep('conversation.assigned');
    for (const member of [company.admin, company.manager, company.agent]) {
      await createTestAutomation(company, { trigger, actions: [buildAssignment(member)] });
    }

    await client.patch((await createTestConversation(company)).path, { assigneeId: company.agent.id });

    expect(await listRunsAfter(company)).toHaveLength(3);
  });

  it('continues through a timer that an action started', async () => {
    const actions = [buildStep('conversation.snooze', { minutes: 60 })];
    await createTestAutomation(company, { trigger: buildStep('conversation.reopened'), actions });
    const { path } = await createTestConversation(company);

    for (const status of ['closed', 'open']) await client.patch(path, { status });

    expect(await listRunsAfter(company, { hours: 1 })).toHaveLength(1);
  });

  it('starts anew at each deadline of a ticket', async () => {
    const raisePriority = buildStep('ticket.set_priority', { priority: 'urgent' });
    await createTestAutomation(company, { trigger: buildStep('ticket.created'), actions: [raisePriority] });
    const notifyManagers = buildStep('ticket.notify', { recipients: ['managers'] });
    await createTestAutomation(company, { trigger: buildStep('ticket.deadline_missed'), actions: [notifyManagers] });
    await createTestTicket(company.member);

    for (const minutes of [15, 240]) await listRunsAfter(company, { minutes });

    expect(await listNotifications(company.manager, 'automation_ticket')).toHaveLength(2);
  });
});

describe('a failing automation', () => {
  const sendReply = buildStep('conversation.send_reply', { body: 'Sam will help you.' });
  let automation, disabledMember;

  function setMemberStatus(status) {
    return company.admin.client.patch(`/members/${disabledMember.id}`, { status });
  }

  async function causeRuns(runCount) {
    const conversation = await createTestConversation(company);
    for (let index = 1; index < runCount; index += 1) await conversation.visitor.sendMessage('Hello?');
    const [run] = await listRunsAfter(company);
    return { conversation, run, retryRun: () => client.post(`/automation-runs/${run.id}/retry`) };
  }

  beforeEach(async () => {
    disabledMember = await addTestMember(company);
    const actions = [sendReply, buildAssignment(disabledMember), buildStep('conversation.snooze', { minutes: 5 })];
    automation = await createTestAutomation(company, { conditions: [IS_UNASSIGNED], actions });
    await setMemberStatus('disabled');
  });

  it("records each action's result with the reason", async () => {
    const { run } = await causeRuns(1);

    expect(run.report.actions).toMatchObject([
      { status: 'rolled_back' },
      { status: 'failed', explanation: { memberId: disabledMember.id } },
      { status: 'skipped' },
    ]);
  });

  it('shows the failure in the list', async () => {
    await causeRuns(1);

    expect(await listTestAutomations(company)).toMatchObject([
      { lastResult: 'error', weeklyRunCount: 1, lastFailure: { memberId: disabledMember.id } },
    ]);
  });

  it('keeps none of its changes', async () => {
    const { conversation } = await causeRuns(1);

    expect((await client.get(`${conversation.path}/messages`)).body.items).toHaveLength(1);
    expect(await listDomainEvents(conversation.id)).toHaveLength(2);
  });

  it('stops no other automation', async () => {
    await createTestAutomation(company, { actions: [buildAssignment(company.agent)] });

    expect(await getAssigneeId(await createTestConversation(company))).toBe(company.agent.id);
  });

  it.each([
    [4, true],
    [5, false],
  ])('after %i failures in a row has enabled %s', async (failureCount, enabled) => {
    await causeRuns(failureCount);

    expect(await listTestAutomations(company)).toMatchObject([{ enabled }]);
  });

  it('notifies managers when it is turned off', async () => {
    await causeRuns(5);

    expect(await listNotifications(company.manager, 'automation_disabled')).toMatchObject([
      { entityId: automation.id },
    ]);
  });

  it('starts counting again after a success', async () => {
    await causeRuns(4);
    await setMemberStatus('active');
    await causeRuns(1);
    await setMemberStatus('disabled');

    await causeRuns(1);

    expect(await listTestAutomations(company)).toMatchObject([{ enabled: true }]);
  });

  it('is retried with the corrected rule', async () => {
    const { conversation, retryRun } = await causeRuns(1);
    await client.put(automation.path, buildRule({ actions: [buildAssignment(company.agent)] }));

    await retryRun();

    expect(await getAssigneeId(conversation)).toBe(company.agent.id);
  });

  it('is retried once by two requests', async () => {
    const { conversation, retryRun } = await causeRuns(1);
    await client.put(automation.path, buildRule());

    await Promise.all([retryRun(), retryRun()]);

    expect((await client.get(`/notes?conversationId=${conversation.id}`)).body.items).toHaveLength(1);
  });

  it('is skipped by a retry when the record no longer matches', async () => {
    const { conversation, retryRun } = await causeRuns(1);

    await client.patch(conversation.path, { assigneeId: company.agent.id });

    expect((await retryRun()).body).toMatchObject({ status: 'skipped', report: { conditions: [{ isMatch: false }] } });
  });

  it('cannot be retried after its trigger changed', async () => {
    const { retryRun } = await causeRuns(1);

    await client.put(automation.path, buildRule({ trigger: buildStep('conversation.closed') }));

    expect((await retryRun()).body.code).toBe('automation_run_outdated');
  });
});

it('records a failed run when PostgreSQL refuses the deferred write of its last action', async () => {
  const { database } = server.runtime;
  const constraint = sql`check (assignee_id <> ${sql.lit(company.agent.id)})`;
  await sql`alter table conversations add constraint refused_assignee ${constraint}`.execute(database);
  onTestFinished(async () => {
    await sql`alter table conversations drop constraint refused_assignee`.execute(database);
  });
  await createTestAutomation(company, { actions: [buildAssignment(company.agent)] });

  await createTestConversation(company);

  expect(await listRunsAfter(company)).toMatchObject([{ status: 'error' }]);
});
