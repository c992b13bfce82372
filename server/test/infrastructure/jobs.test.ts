import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { recordDomainEvent } from '../../src/infrastructure/events/domain-event.ts';
import { defineJob, enqueueJob, handleJob } from '../../src/infrastructure/jobs/job.ts';
import { startJobWorker } from '../../src/infrastructure/jobs/job-worker.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { sendRequestDuringTransaction } from '../support/concurrency.ts';
import { listDomainEvents } from '../support/domain-events.ts';
import { logLines, server } from '../support/test-server.ts';

const sampleJob = defineJob('test.sample');
const PAST_TIME = new Date('2020-01-01T00:00:00Z');

async function countSampleJobs() {
  const query = sql`select id from graphile_worker.jobs where task_identifier = ${sampleJob.name}`;
  return (await query.execute(server.runtime.database)).rows.length;
}

function startSampleWorker(otherHandlers = []) {
  const receivedData = [];
  const handler = handleJob(sampleJob, async (_context, data) => void receivedData.push(data));
  onTestFinished(startJobWorker(server.runtime, [handler, ...otherHandlers]));
  return receivedData;
}

async function rollBackAfter(company, operation) {
  const transaction = runAsSystem(company, (context) => {
    operation(context);
    throw new Error('rollback');
  });
  await expect(transaction).rejects.toThrow('rollback');
}

describe('a transaction that rolls back', () => {
  it('enqueues no job', async () => {
    await rollBackAfter(await createTestCompany(), (context) => enqueueJob(context, sampleJob, {}));

    expect(await countSampleJobs()).toBe(0);
  });

  it('records no domain event', async () => {
    const company = await createTestCompany();
    const event = { type: 'company.created', entityId: company.webchatChannel.id, data: {} };

    await rollBackAfter(company, (context) => recordDomainEvent(context, event));

    expect(await listDomainEvents(event.entityId)).not.toContainEqual(expect.objectContaining({ type: event.type }));
  });
});

describe('job queue', () => {
  it('replaces a job that has the same key', async () => {
    const company = await createTestCompany();
    const enqueueKeyedJob = (context) => enqueueJob(context, sampleJob, {}, { jobKey: company.id });
    await runAsSystem(company, enqueueKeyedJob);

    await runAsSystem(company, enqueueKeyedJob);

    expect(await countSampleJobs()).toBe(1);
  });

  it('adds a job while a worker is fetching the one with the same key', async () => {
    const company = await createTestCompany();
    const enqueueKeyedJob = (context) => enqueueJob(context, sampleJob, {}, { jobKey: company.id });
    await runAsSystem(company, enqueueKeyedJob);

    await sendRequestDuringTransaction(
      company,
      ({ database }) =>
        sql`update graphile_worker._private_jobs set locked_by = 'live', locked_at = now()`.execute(database),
      () => runAsSystem(company, enqueueKeyedJob),
    );

    expect(await countSampleJobs()).toBe(2);
  });

  it('runs a timer while 60 jobs wait on another system', async () => {
    const company = await createTestCompany();
    const stalledJob = defineJob('test.stalled');
    let endStall;
    const stall = new Promise((resolve) => (endStall = resolve));
    await runAsSystem(company, (context) => {
      for (let index = 0; index < 60; index += 1) enqueueJob(context, stalledJob, {}, { runAt: new Date(0) });
      enqueueJob(context, sampleJob, { count: 5 }, { runAt: PAST_TIME });
    });

    const receivedData = startSampleWorker([handleJob(stalledJob, () => stall, { isTransactional: false })]);
    onTestFinished(endStall);

    await vi.waitFor(() => expect(receivedData).toEqual([{ count: 5 }]), { timeout: 15_000 });
  });

  it('runs a job that is locked by a worker that never sent a heartbeat', async () => {
    const company = await createTestCompany();
    await runAsSystem(company, (context) => enqueueJob(context, sampleJob, { count: 6 }, { runAt: PAST_TIME }));
    await sql`
      update graphile_worker._private_jobs set locked_by = 'unknown', locked_at = now() - interval '31 seconds'
    `.execute(server.runtime.database);

    const receivedData = startSampleWorker();

    await vi.waitFor(() => expect(receivedData).toEqual([{ count: 6 }]), { timeout: 15_000 });
  });

  it('runs a job that became due before the worker started', async () => {
    const company = await createTestCompany();
    await runAsSystem(company, (context) => enqueueJob(context, sampleJob, { count: 1 }, { runAt: PAST_TIME }));

    const receivedData = startSampleWorker();

    await vi.waitFor(() => expect(receivedData).toEqual([{ count: 1 }]), { timeout: 15_000 });
  });

  it('keeps running jobs after it fails to complete one', async () => {
    const company = await createTestCompany();
    await sql`
      create function refuse_deletion() returns trigger language plpgsql as 'begin raise data_exception; end';
      create trigger refuse_deletion before delete on graphile_worker._private_jobs execute function refuse_deletion()
    `.execute(server.runtime.database);
    const cleanup = sql`drop function refuse_deletion cascade; delete from graphile_worker._private_jobs`;
    onTestFinished(() => cleanup.execute(server.runtime.database));
    const receivedData = startSampleWorker();
    await runAsSystem(company, (context) => enqueueJob(context, sampleJob, { count: 3 }, { runAt: PAST_TIME }));
    await vi.waitFor(() => expect(logLines.join()).toContain('Failed to complete jobs'), { timeout: 15_000 });

    await runAsSystem(company, (context) => enqueueJob(context, sampleJob, { count: 4 }, { runAt: PAST_TIME }));

    await vi.waitFor(() => expect(receivedData).toContainEqual({ count: 4 }), { timeout: 15_000 });
  });

  it('runs a job that is locked by a worker whose heartbeat expired', async () => {
    const company = await createTestCompany();
    await runAsSystem(company, (context) => enqueueJob(context, sampleJob, { count: 2 }, { runAt: PAST_TIME }));
    await sql`
      update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now();
      insert into worker_heartbeats values ('killed', now() - interval '31 seconds')`.execute(server.runtime.database);

    const receivedData = startSampleWorker();

    await vi.waitFor(() => expect(receivedData).toEqual([{ count: 2 }]), { timeout: 15_000 });
  });
});

describe('a job worker that completes jobs after failing to complete one', () => {
  async function refuseJobCompletion() {
    await sql`
      create function refuse_completion() returns trigger language plpgsql as $$ begin raise 'refused'; end $$;
      create trigger refuse_completion before delete on graphile_worker._private_jobs for each row
        when (old.payload #>> '{data,step}' = 'refused') execute function refuse_completion()
    `.execute(server.runtime.database);
    onTestFinished(() => sql`drop function refuse_completion cascade`.execute(server.runtime.database));
  }

  it('runs later jobs', async () => {
    const company = await createTestCompany();
    const slowJob = defineJob('test.slow');
    const durationsMs = [200, 400, 600, 800];
    const runSlowJob = vi.fn((_context, { durationMs }) => sleep(durationMs));
    await refuseJobCompletion();
    await runAsSystem(company, async (context) => {
      for (const durationMs of durationsMs) enqueueJob(context, slowJob, { durationMs }, { runAt: PAST_TIME });
      enqueueJob(context, sampleJob, { step: 'refused' }, { runAt: PAST_TIME, maxAttempts: 1 });
    });
    const receivedData = startSampleWorker([handleJob(slowJob, runSlowJob)]);
    await vi.waitFor(() => expect(runSlowJob).toHaveResolvedTimes(durationsMs.length), { timeout: 20_000 });

    await runAsSystem(company, async (context) =>
      enqueueJob(context, sampleJob, { step: 'later' }, { runAt: PAST_TIME }),
    );

    await expect.poll(() => receivedData, { timeout: 30_000 }).toContainEqual({ step: 'later' });
  }, 60_000);
});
