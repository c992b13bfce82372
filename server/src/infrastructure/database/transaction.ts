import {
  type Context,
  createContext,
  deferQuery,
  getPendingEffects,
  type PendingEffects,
  type Scope,
} from '../context.ts';
import { insertDomainEvents } from '../events/domain-events.repository.ts';
import { buildJobsInsert, buildOutboxInsert } from '../jobs/jobs.repository.ts';
import type { Runtime } from '../runtime.ts';
import { bindDatabase } from './database.ts';
import { PipelinedTransaction } from './pipelined-transaction.ts';

function insertPendingEffects(context: Context): void {
  const effects = getPendingEffects(context);
  const domainEvents = effects.domainEvents.splice(0);
  const jobs = effects.jobs.splice(0);
  const bufferedJobs = jobs.filter(({ isBuffered }) => isBuffered);
  const directJobs = jobs.filter(({ isBuffered }) => !isBuffered);
  if (domainEvents.length > 0) insertDomainEvents(context, domainEvents);
  if (bufferedJobs.length > 0) deferQuery(context, buildOutboxInsert(bufferedJobs));
  if (directJobs.length > 0) deferQuery(context, buildJobsInsert(directJobs));
}

/**
 * Ends a busy route's transaction in the round trip of the queries that read its response. They must have started
 * in the current synchronous code, and an error that is thrown over their rows rolls nothing back.
 */
export async function commitWithResponse<TResponse>(
  context: Context,
  response: Promise<TResponse>,
): Promise<TResponse> {
  insertPendingEffects(context);
  await Promise.all([response, getPendingEffects(context).transaction.commit()]);
  return response;
}

/** Commits the operation's rows, domain events and jobs together, then emits its socket events. */
export async function runInTransaction<TScope extends Scope, TResult>(
  runtime: Runtime,
  scope: TScope,
  operation: (context: Context<TScope>) => Promise<TResult>,
): Promise<TResult> {
  const connection = await runtime.queryPool.reserve();
  const transaction = new PipelinedTransaction(connection);
  const database = bindDatabase((statement) => transaction.executeStatement(statement));
  const effects: PendingEffects = { transaction, domainEvents: [], jobs: [], afterCommitCallbacks: [] };
  const context = createContext(runtime, scope, { database, effects });

  let result: TResult;
  try {
    result = await operation(context);
    insertPendingEffects(context);
    await transaction.commit();
  } catch (error) {
    await transaction.rollBack();
    throw error;
  } finally {
    connection.release();
  }

  for (const callback of effects.afterCommitCallbacks) callback();
  return result;
}
