import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { aborted } from 'node:util';
import { Logger as WorkerLogger, run as runWorker, type WorkerEvents } from 'graphile-worker';
import { createPool } from '../database/connection.ts';
import type { Runtime } from '../runtime.ts';
import { createTaskList } from './job-execution.ts';
import type { JobHandler } from './job.ts';
import { ignoreJobReturnFailures } from './job-return-failures.ts';
import { moveOutboxJobs, unlockJobsOfExpiredWorkers, upsertHeartbeat } from './jobs.repository.ts';

// One connection each listens for, fetches and completes jobs. Handlers use the query pool.
const POOL_SIZE = 3;
const POLL_INTERVAL_MS = 500;
const REPEAT_DELAY_MS = 50;
const RETRY_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT_SECONDS = 30;

interface WorkerOptions {
  isTransactional: boolean;
  concurrency: number;
  refetchDelayMs: number;
  /** How long a stopping worker waits for its running jobs, unless the process's shutdown timeout ends first. */
  stopTimeoutMs: number;
}

// Jobs that wait on another system have their own worker, so that a stalled mail server delays no timer.
const WORKERS: WorkerOptions[] = [
  { isTransactional: true, concurrency: 5, refetchDelayMs: 40, stopTimeoutMs: 10_000 },
  { isTransactional: false, concurrency: 40, refetchDelayMs: 200, stopTimeoutMs: 90_000 },
];

// graphile-worker keeps a killed process's jobs locked for four hours, so the survivors release them.
async function sendHeartbeat(runtime: Runtime, workerPoolId: string): Promise<void> {
  try {
    await upsertHeartbeat(runtime, workerPoolId);
    await unlockJobsOfExpiredWorkers(runtime, HEARTBEAT_TIMEOUT_SECONDS);
  } catch (error) {
    runtime.logger.warn({ err: error }, 'Worker heartbeat failed');
  }
}

/**
 * Resolves after `signal` aborts, when graphile-worker stops itself, and after a lost connection: a fetch may have
 * locked jobs that never arrived, and only the end of this worker's heartbeat releases them.
 */
async function runJobsUntilStopped(
  runtime: Runtime,
  handlers: JobHandler[],
  { concurrency, refetchDelayMs, stopTimeoutMs }: WorkerOptions,
  signal: AbortSignal,
): Promise<void> {
  let heartbeatTimer: NodeJS.Timeout | undefined;
  const events: WorkerEvents = new EventEmitter();
  events.once('pool:create', ({ workerPool }) => {
    void sendHeartbeat(runtime, workerPool.id);
    heartbeatTimer = setInterval(() => void sendHeartbeat(runtime, workerPool.id), HEARTBEAT_INTERVAL_MS);
  });

  const shutdownStart = new Promise((resolve) => events.once('pool:gracefulShutdown', resolve));
  // After a failed batch, graphile-worker 0.17 can miscount its pending batches and never finish stopping.
  const stopTimeout = shutdownStart.then(() => sleep(stopTimeoutMs, undefined, { ref: false }));

  const pgPool = createPool(runtime.config.DATABASE_URL, POOL_SIZE, runtime.logger);
  const connectionLoss = new Promise((resolve) => pgPool.on('connect', (client) => client.once('error', resolve)));
  try {
    const runner = await runWorker({
      pgPool,
      taskList: createTaskList(runtime, handlers),
      events,
      concurrency,
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      // Compares run_at with this process's time, so that a timer never runs early by the Clock.
      useNodeTime: true,
      preset: {
        // Batches save two queries per job under load, and only batched completions are awaited by runner.stop().
        worker: {
          localQueue: { size: 50, refetchDelay: { durationMs: refetchDelayMs, threshold: 10 } },
          completeJobBatchDelay: 50,
          failJobBatchDelay: 0,
        },
      },
      logger: new WorkerLogger(() => (level: string, message) => {
        runtime.logger[level === 'error' ? 'error' : 'debug'](message);
      }),
    });
    const runnerEnd = Promise.race([runner.promise, stopTimeout]);
    const stopRequest = Promise.race([aborted(signal, runner), connectionLoss]);
    const isRunning = await Promise.race([runnerEnd.then(() => false), stopRequest.then(() => true)]);
    if (isRunning) await Promise.race([runner.stop(), stopTimeout]);
    // runner.stop() resolves at once when the worker is already stopping itself.
    await runnerEnd;
  } finally {
    clearInterval(heartbeatTimer);
    await Promise.race([pgPool.end(), stopTimeout]);
  }
}

/** Starts processing jobs and returns the function that stops it. Processing resumes after a database outage. */
export function startJobWorker(runtime: Runtime, handlers: JobHandler[]): () => Promise<void> {
  ignoreJobReturnFailures();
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

  const loops = [repeatUntilAborted('Moving jobs from job_outbox', () => moveOutboxJobs(runtime, handlers))];
  for (const options of WORKERS) {
    const workerHandlers = handlers.filter(({ isTransactional }) => isTransactional === options.isTransactional);
    const runJobs = (): Promise<void> => runJobsUntilStopped(runtime, workerHandlers, options, controller.signal);
    if (workerHandlers.length > 0) loops.push(repeatUntilAborted('The job worker', runJobs));
  }

  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
