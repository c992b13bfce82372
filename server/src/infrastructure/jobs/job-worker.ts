import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger as WorkerLogger, run as runWorker, type TaskList, type WorkerEvents } from 'graphile-worker';
import { createReadContext, SYSTEM_ACTOR } from '../context.ts';
import { createPool } from '../database/connection.ts';
import { runInTransaction } from '../database/transaction.ts';
import type { Runtime } from '../runtime.ts';
import type { JobHandler, JobPayload } from './job.ts';
import { moveOutboxJobs, unlockJobsOfExpiredWorkers, upsertHeartbeat } from './jobs.repository.ts';

const CONCURRENCY = 5;
const POLL_INTERVAL_MS = 500;
const OUTBOX_POLL_INTERVAL_MS = 50;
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

async function pollOutbox(runtime: Runtime, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await moveOutboxJobs(runtime);
      await sleep(OUTBOX_POLL_INTERVAL_MS);
    } catch (error) {
      runtime.logger.warn({ err: error }, 'Moving jobs from job_outbox failed');
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

/** Starts processing jobs and returns the function that stops it. */
export async function startJobWorker(runtime: Runtime, handlers: JobHandler[]): Promise<() => Promise<void>> {
  const taskList: TaskList = {};
  for (const handler of handlers) {
    taskList[handler.name] = (payload): Promise<void> => executeJob(runtime, handler, payload as JobPayload);
  }

  let heartbeatTimer: NodeJS.Timeout | undefined;
  const events: WorkerEvents = new EventEmitter();
  events.once('pool:create', ({ workerPool }) => {
    void sendHeartbeat(runtime, workerPool.id);
    heartbeatTimer = setInterval(() => void sendHeartbeat(runtime, workerPool.id), HEARTBEAT_INTERVAL_MS);
  });

  const pgPool = createPool(runtime.config.DATABASE_URL, CONCURRENCY + 1, runtime.logger);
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

  const outboxController = new AbortController();
  const outboxPolling = pollOutbox(runtime, outboxController.signal);

  return async () => {
    outboxController.abort();
    await Promise.all([outboxPolling, runner.stop()]);
    clearInterval(heartbeatTimer);
    await pgPool.end();
  };
}
