import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { aborted } from 'node:util';
import { Logger as WorkerLogger, run as runWorker, type TaskList, type WorkerEvents } from 'graphile-worker';
import { createReadContext, SYSTEM_ACTOR } from '../context.ts';
import { createPool } from '../database/connection.ts';
import { runInTransaction } from '../database/transaction.ts';
import type { Runtime } from '../runtime.ts';
import type { JobHandler, JobPayload } from './job.ts';
import { moveOutboxJobs, unlockJobsOfExpiredWorkers, upsertHeartbeat } from './jobs.repository.ts';

const CONCURRENCY = 5;
const POLL_INTERVAL_MS = 500;
const REPEAT_DELAY_MS = 50;
const RETRY_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT_SECONDS = 30;

// Fetching and completing jobs in batches saves two queries per job under load.
// Only batched completions are awaited by runner.stop().
const BATCHING_OPTIONS = {
  localQueue: { size: 50, refetchDelay: { durationMs: 40, threshold: 10 } },
  completeJobBatchDelay: 50,
  failJobBatchDelay: 0,
};

export function executeJob(runtime: Runtime, handler: JobHandler, { data, ...origin }: JobPayload): Promise<void> {
  const scope = { ...origin, actor: SYSTEM_ACTOR };
  return handler.isTransactional
    ? runInTransaction(runtime, scope, (context) => handler.run(context, data))
    : handler.run(createReadContext(runtime, scope), data);
}

// graphile-worker keeps a killed process's jobs locked for four hours, so the survivors release them.
async function sendHeartbeat(runtime: Runtime, workerPoolId: string): Promise<void> {
  try {
    await upsertHeartbeat(runtime, workerPoolId);
    await unlockJobsOfExpiredWorkers(runtime, HEARTBEAT_TIMEOUT_SECONDS);
  } catch (error) {
    runtime.logger.warn({ err: error }, 'Worker heartbeat failed');
  }
}

/** Resolves after `signal` aborts, and also when graphile-worker stops itself because it cannot complete a job. */
async function runJobsUntilStopped(runtime: Runtime, taskList: TaskList, signal: AbortSignal): Promise<void> {
  let heartbeatTimer: NodeJS.Timeout | undefined;
  const events: WorkerEvents = new EventEmitter();
  events.once('pool:create', ({ workerPool }) => {
    void sendHeartbeat(runtime, workerPool.id);
    heartbeatTimer = setInterval(() => void sendHeartbeat(runtime, workerPool.id), HEARTBEAT_INTERVAL_MS);
  });

  const pgPool = createPool(runtime.config.DATABASE_URL, CONCURRENCY + 1, runtime.logger);
  try {
    const runner = await runWorker({
      pgPool,
      taskList,
      events,
      concurrency: CONCURRENCY,
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      // Compares run_at with this process's time, so that a timer never runs early by the Clock.
      useNodeTime: true,
      preset: { worker: BATCHING_OPTIONS },
      logger: new WorkerLogger(() => (level: string, message) => {
        runtime.logger[level === 'error' ? 'error' : 'debug'](message);
      }),
    });
    await Promise.race([runner.promise, aborted(signal, runner)]);
    if (signal.aborted) await runner.stop();
  } finally {
    clearInterval(heartbeatTimer);
    await pgPool.end();
  }
}

/** Starts processing jobs and returns the function that stops it. Processing resumes after a database outage. */
export function startJobWorker(runtime: Runtime, handlers: JobHandler[]): () => Promise<void> {
  const taskList: TaskList = {};
  for (const handler of handlers) {
    taskList[handler.name] = (payload): Promise<void> => executeJob(runtime, handler, payload as JobPayload);
  }

  const controller = new AbortController();

  async function repeatUntilAborted(description: string, operation: () => Promise<void>): Promise<void> {
    while (!controller.signal.aborted) {
      try {
        await operation();
        await sleep(REPEAT_DELAY_MS);
      } catch (error) {
        runtime.logger.warn({ err: error }, `${description} failed`);
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  const loops = [
    repeatUntilAborted('The job worker', () => runJobsUntilStopped(runtime, taskList, controller.signal)),
    repeatUntilAborted('Moving jobs from job_outbox', () => moveOutboxJobs(runtime)),
  ];

  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
