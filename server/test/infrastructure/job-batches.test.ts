import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { runAfterCommit } from '../../src/infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../src/infrastructure/database/advisory-lock.repository.ts';
import { defineJob, enqueueJob, handleJob } from '../../src/infrastructure/jobs/job.ts';
import { createTaskList, executeJobBatch } from '../../src/infrastructure/jobs/job-execution.ts';
import { startJobWorker } from '../../src/infrastructure/jobs/job-worker.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { logLines, server } from '../support/test-server.ts';

const sampleJob = defineJob('test.batchable');
const lockingHandler = handleJob(sampleJob, (context) => acquireAdvisoryLock(context, 'record'));
const POLL_OPTIONS = { timeout: 15_000 };

function enqueueSampleJobs(company, labels) {
  return runAsSystem(company, async (context) => {
    for (const label of labels) enqueueJob(context, sampleJob, { label }, { runAt: new Date(0), isBuffered: true });
  });
}

/** Returns the list of committed runs. A job with the label "invalid" throws. */
function startSampleWorker() {
  const committedRuns = [];
  async function runSampleJob(context, { label }) {
    const { rows } = await sql`select txid_current() as transaction_id`.execute(context.database);
    if (label === 'invalid') throw new Error('The label is invalid.');
    runAfterCommit(context, () => committedRuns.push({ label, companyId: context.companyId, ...rows[0] }));
  }
  onTestFinished(startJobWorker(server.runtime, [handleJob(sampleJob, runSampleJob, { isBatchable: true })]));
  return committedRuns;
}

async function listFailedPayloads() {
  const query = sql`select payload from graphile_worker._private_jobs where last_error is not null`;
  return (await query.execute(server.runtime.database)).rows.flatMap(({ payload }) => payload);
}

it('runs ten buffered jobs in at most two transactions', async () => {
  await enqueueSampleJobs(await createTestCompany(), [...'abcdefghij']);

  const committedRuns = startSampleWorker();

  await expect.poll(() => committedRuns, POLL_OPTIONS).toHaveLength(10);
  expect(new Set(committedRuns.map(({ transactionId }) => transactionId)).size).toBeLessThanOrEqual(2);
});

it('runs each job within its own company', async () => {
  const companies = [await createTestCompany(), await createTestCompany()];
  for (const company of companies) await enqueueSampleJobs(company, [company.id]);

  const committedRuns = startSampleWorker();

  await expect.poll(() => committedRuns, POLL_OPTIONS).toHaveLength(2);
  expect(committedRuns.filter(({ label, companyId }) => label !== companyId)).toEqual([]);
});

it('commits the other jobs of a batch once when one job fails', async () => {
  await enqueueSampleJobs(await createTestCompany(), ['first', 'invalid', 'last']);

  const committedRuns = startSampleWorker();

  await expect.poll(() => committedRuns.map(({ label }) => label).sort(), POLL_OPTIONS).toEqual(['first', 'last']);
});

it('keeps only the failed job of a batch for a retry', async () => {
  await enqueueSampleJobs(await createTestCompany(), ['first', 'invalid', 'last']);

  startSampleWorker();

  await expect.poll(listFailedPayloads, POLL_OPTIONS).toMatchObject([{ data: { label: 'invalid' } }]);
});

it("fails a batch that waits for another transaction's lock", async () => {
  const company = await createTestCompany();

  const transaction = runAsSystem(company, async (context) => {
    await acquireAdvisoryLock(context, 'record');
    await executeJobBatch(server.runtime, lockingHandler, [{ companyId: company.id, data: {} }]);
  });

  await expect(transaction).rejects.toThrow('lock timeout');
});

it('answers a request while the jobs of a failed batch wait for a lock', async () => {
  const company = await createTestCompany();
  const runTask = createTaskList(server.runtime, [lockingHandler])[sampleJob.name];
  let pendingTask;

  const response = await runAsSystem(company, async (context) => {
    await acquireAdvisoryLock(context, 'record');
    pendingTask = runTask(Array.from({ length: 20 }, () => ({ companyId: company.id, data: {} })));
    await expect.poll(() => logLines.join(), POLL_OPTIONS).toContain('Job batch failed');
    return company.agent.client.get('/me');
  });
  await Promise.all(await pendingTask);

  expect(response.status).toBe(200);
});

it('runs each job of a batch with its own causeId', async () => {
  const { id: companyId } = await createTestCompany();
  const batch = ['first', undefined, 'last'].map((causeId) => ({ companyId, causeId, data: {} }));
  const causeIds = [];
  const handler = handleJob(sampleJob, async ({ causeId }) => causeIds.push(causeId));

  await executeJobBatch(server.runtime, handler, batch);

  expect(causeIds).toEqual(['first', undefined, 'last']);
});
