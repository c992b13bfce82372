import type { Task, TaskList } from 'graphile-worker';
import { createReadContext, SYSTEM_ACTOR } from '../context.ts';
import { deferAdvisoryLock, deferLockTimeout } from '../database/advisory-lock.repository.ts';
import { runInTransaction } from '../database/transaction.ts';
import type { Runtime } from '../runtime.ts';
import type { JobBatch, JobHandler, JobPayload } from './job.ts';

// Below PostgreSQL's deadlock_timeout, so that a deadlock fails the batch instead of a member's request.
const BATCH_LOCK_TIMEOUT_MS = 300;

export function executeJob(runtime: Runtime, handler: JobHandler, { data, ...origin }: JobPayload): Promise<void> {
  const scope = { actor: SYSTEM_ACTOR, ...origin };
  return handler.isTransactional
    ? runInTransaction(runtime, scope, (context) => handler.run(context, data))
    : handler.run(createReadContext(runtime, scope), data);
}

/** Runs the jobs concurrently in one transaction, so that they share its round trips and its commit. */
export function executeJobBatch(runtime: Runtime, handler: JobHandler, batch: JobBatch): Promise<void> {
  return runInTransaction(runtime, { actor: SYSTEM_ACTOR, companyId: batch[0].companyId }, async (context) => {
    // Two batches of a company could lock the same records in different orders.
    deferAdvisoryLock(context, 'job_batch');
    deferLockTimeout(context, BATCH_LOCK_TIMEOUT_MS);
    await Promise.all(batch.map(({ causeId, data }) => handler.run({ causeId, ...context }, data)));
  });
}

/** Returns each job's settled promise. Concurrent jobs that wait for one lock would exhaust the query pool. */
async function executeJobsInOrder(runtime: Runtime, handler: JobHandler, batch: JobBatch): Promise<Promise<void>[]> {
  const results: Promise<void>[] = [];
  for (const payload of batch) {
    const result = executeJob(runtime, handler, payload);
    results.push(result);
    await Promise.allSettled([result]);
  }
  return results;
}

/** After a failure it runs each job alone and returns their promises, of which graphile-worker retries the rejected. */
async function runBatchTask(
  runtime: Runtime,
  handler: JobHandler,
  batch: JobBatch,
): Promise<Promise<void>[] | undefined> {
  try {
    await executeJobBatch(runtime, handler, batch);
    return undefined;
  } catch (error) {
    runtime.logger.warn({ err: error, jobName: handler.name }, 'Job batch failed; running its jobs separately');
    return executeJobsInOrder(runtime, handler, batch);
  }
}

export function createTaskList(runtime: Runtime, handlers: JobHandler[]): TaskList {
  const taskList: TaskList = {};
  for (const handler of handlers) {
    taskList[handler.name] = (payload): ReturnType<Task> =>
      Array.isArray(payload)
        ? runBatchTask(runtime, handler, payload as JobBatch)
        : executeJob(runtime, handler, payload as JobPayload);
  }
  return taskList;
}
