import { type Context, getPendingEffects, type PendingJob } from '../context.ts';

/** A job's name and payload type. It is declared apart from its handler, so that services can enqueue it. */
export interface JobDefinition<TData extends object> {
  name: string;
  /** Never set; it carries `TData` for type inference. */
  dataType?: TData;
}

export interface JobPayload {
  companyId: string;
  causeId?: string;
  data: object;
}

/** The payloads of one handler's jobs within one company. */
export type JobBatch = [JobPayload, ...JobPayload[]];

export interface JobOptions {
  /** False for a job that calls another system, and so opens its own short transactions. */
  isTransactional: boolean;
  /**
   * Lets buffered jobs run concurrently in one transaction. Its locks do not order two jobs for the same record,
   * so the handler must give the same result when they interleave, and must use no savepoint.
   */
  isBatchable: boolean;
}

export interface JobHandler extends JobOptions {
  name: string;
  run: (context: Context, data: object) => Promise<void>;
}

/** `TData` must be JSON, and holds ids only: the handler reads the current rows. */
export function defineJob<TData extends object>(name: string): JobDefinition<TData> {
  return { name };
}

/** The handler runs as the system actor, at least once, and is retried with backoff when it throws. */
export function handleJob<TData extends object>(
  job: JobDefinition<TData>,
  handler: (context: Context, data: TData) => Promise<void>,
  { isTransactional = true, isBatchable = false }: Partial<JobOptions> = {},
): JobHandler {
  return { name: job.name, isTransactional, isBatchable, run: (context, data) => handler(context, data as TData) };
}

/** Enqueues the job when the transaction commits. A job with the same `jobKey` is replaced. */
export function enqueueJob<TData extends object>(
  context: Context,
  job: JobDefinition<TData>,
  data: NoInfer<TData>,
  { runAt = context.clock.now(), ...options }: Partial<Omit<PendingJob, 'name' | 'payload'>> = {},
): void {
  const effects = getPendingEffects(context);
  const payload: JobPayload = { companyId: context.companyId, causeId: context.causeId, data };
  // One upsert statement cannot affect the same key twice.
  if (options.jobKey) effects.jobs = effects.jobs.filter(({ jobKey }) => jobKey !== options.jobKey);
  effects.jobs.push({ name: job.name, payload, runAt, ...options });
}
