import { sql } from 'kysely';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { defineJob, enqueueJob } from '../../src/infrastructure/jobs/job.ts';
import { deleteExpiredRows } from '../../src/modules/retention/retention.service.ts';
import { createTestAutomation } from '../factories/automation.factory.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { createTestConversation, createTestVisitor } from '../factories/conversation.factory.ts';
import { acceptTestInvitation, createTestInvitation } from '../factories/invitation.factory.ts';
import { createTestNotification, registerTestDevice } from '../factories/notification.factory.ts';
import { createClient } from '../support/http-client.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock, server, startSecondInstance } from '../support/test-server.ts';

let company;

function executeSql(statement) {
  return statement.execute(server.runtime.database);
}

async function hasRows(tableName) {
  return (await executeSql(sql`select 1 from ${sql.table(tableName)} limit 1`)).rows.length > 0;
}

async function applyRetentionAfter(duration) {
  clock.advanceTime(duration);
  await deleteExpiredRows(server.runtime);
}

async function createNotification() {
  await createTestNotification(company, await createTestConversation(company));
}

async function createAutomationRun() {
  await createTestAutomation(company);
  await createTestConversation(company);
  await runDueJobs();
}

async function createResetToken() {
  await createClient().post('/auth/password-reset', { email: company.agent.user.email, language: 'en' });
  await runDueJobs();
}

async function createPendingJob() {
  await runDueJobs();
  await runAsSystem(company, (context) => enqueueJob(context, defineJob('test.sample'), {}));
}

async function createFailedJob() {
  await createPendingJob();
  await executeSql(sql`select from graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))`);
}

function createRateLimitCounters(rowCount = 1) {
  return executeSql(sql`
    insert into rate_limits (key, expire)
    select gen_random_uuid(), ${clock.now().getTime()}::bigint from generate_series(1, ${rowCount}::int)`);
}

function createOnlineMembersRow() {
  return executeSql(sql`
    insert into online_members (company_id, instance_id, member_ids, expires_at)
    values (${company.id}, gen_random_uuid(), '{}', ${clock.now()})`);
}

function createAssistantUsage() {
  const usage = {
    companyId: company.id,
    memberId: company.agent.id,
    date: '2027-01-12',
    kind: 'request',
    usedCount: 1,
  };
  return server.runtime.database.insertInto('assistantUsage').values(usage).execute();
}

beforeEach(async () => {
  // Earlier tests leave rows in these tables that the fake clock does not expire.
  await executeSql(sql`delete from invitations`);
  await executeSql(sql`delete from rate_limits`);
  company = await createTestCompany();
});

describe('retention', () => {
  it.each([
    ['auth_sessions', { days: 60 }, () => registerTestDevice(company.agent)],
    ['email_tokens', { hours: 1 }, createResetToken],
    ['rate_limits', {}, createRateLimitCounters],
    ['online_members', {}, createOnlineMembersRow],
    ['assistant_usage', { days: 6 }, createAssistantUsage],
    ['invitations', { days: 97 }, () => createTestInvitation(company)],
    ['notifications', { days: 90 }, createNotification],
    ['notification_keys', { days: 90 }, createNotification],
    ['automation_runs', { days: 90 }, createAutomationRun],
    ['graphile_worker.jobs', { days: 90 }, createFailedJob],
  ])('keeps a row of %s for %j only', async (tableName, lifetime, createRow) => {
    await createRow();

    await applyRetentionAfter(lifetime);
    const isKeptWithinLifetime = await hasRows(tableName);
    await applyRetentionAfter({ days: 2 });

    expect([isKeptWithinLifetime, await hasRows(tableName)]).toEqual([true, false]);
  });

  it.each([
    { days: 30, expectedStatus: 200 },
    { days: 31, expectedStatus: 401 },
  ])('answers $expectedStatus to a visitor who first writes after $days days', async ({ days, expectedStatus }) => {
    const visitor = await createTestVisitor(company);

    await applyRetentionAfter({ days });

    expect((await visitor.sendMessage('Hello')).status).toBe(expectedStatus);
  });

  it('keeps the session of a visitor who has written', async () => {
    const { visitor } = await createTestConversation(company);

    await applyRetentionAfter({ days: 365 });

    expect((await visitor.client.get('/webchat/messages')).status).toBe(200);
  });

  it('keeps an accepted invitation', async () => {
    const invitation = await createTestInvitation(company);
    await acceptTestInvitation(invitation);

    await applyRetentionAfter({ days: 365 });

    expect((await acceptTestInvitation(invitation)).body.code).toBe('invitation_used');
  });

  it('deletes a backlog of several batches', async () => {
    await createRateLimitCounters(2500);

    await applyRetentionAfter({ days: 1 });

    expect(await hasRows('rate_limits')).toBe(false);
  });

  it('continues after a rule that fails', async () => {
    await createNotification();
    await executeSql(sql`alter table email_tokens rename to renamed_tokens`);
    onTestFinished(async () => void (await executeSql(sql`alter table renamed_tokens rename to email_tokens`)));

    await applyRetentionAfter({ days: 91 });

    expect(await hasRows('notifications')).toBe(false);
  });

  it('runs when an instance starts its jobs', async () => {
    await createOnlineMembersRow();
    clock.advanceTime({ minutes: 1 });

    (await startSecondInstance()).startJobs();

    await expect.poll(() => hasRows('online_members'), { timeout: 10_000 }).toBe(false);
  });
});
