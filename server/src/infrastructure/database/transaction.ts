import { type Context, createContext, deferQuery, type PendingEffects, type Scope } from '../context.ts';
import { insertDomainEvents } from '../events/domain-events.repository.ts';
import { buildJobsInsert, buildOutboxInsert } from '../jobs/jobs.repository.ts';
import type { Runtime } from '../runtime.ts';
import { bindDatabase } from './database.ts';
import { PipelinedTransaction } from './pipelined-transaction.ts';

function insertPendingEffects(context: Context, { domainEvents, jobs }: PendingEffects): void {
  const batchedJobs = jobs.filter(({ isBatched }) => isBatched);
  const directJobs = jobs.filter(({ isBatched }) => !isBatched);
  if (domainEvents.length > 0) insertDomainEvents(context, domainEvents);
  if (batchedJobs.length > 0) deferQuery(context, buildOutboxInsert(batchedJobs));
  if (directJobs.length > 0) deferQuery(context, buildJobsInsert(directJobs));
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
    insertPendingEffects(context, effects);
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
