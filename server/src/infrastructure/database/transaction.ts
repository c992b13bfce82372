import type { Context, PendingEffects, Scope } from '../context.ts';
import { insertDomainEvents } from '../events/domain-events.repository.ts';
import { insertJobs, insertOutboxJobs } from '../jobs/jobs.repository.ts';
import type { Runtime } from '../runtime.ts';

async function insertPendingEffects(context: Context, { domainEvents, jobs }: PendingEffects): Promise<void> {
  const batchedJobs = jobs.filter(({ isBatched }) => isBatched);
  if (domainEvents.length > 0) await insertDomainEvents(context, domainEvents, batchedJobs);
  else if (batchedJobs.length > 0) await insertOutboxJobs(context, batchedJobs);

  const directJobs = jobs.filter(({ isBatched }) => !isBatched);
  if (directJobs.length > 0) await insertJobs(context, directJobs);
}

/** Commits the operation's rows, domain events and jobs together, then emits its socket events. */
export async function runInTransaction<TScope extends Scope, TResult>(
  runtime: Runtime,
  scope: TScope,
  operation: (context: Context<TScope>) => Promise<TResult>,
): Promise<TResult> {
  const effects: PendingEffects = { domainEvents: [], jobs: [], afterCommitCallbacks: [] };

  const result = await runtime.database.transaction().execute(async (database) => {
    const context = { ...runtime, ...scope, database, effects };
    const operationResult = await operation(context);
    await insertPendingEffects(context, effects);
    return operationResult;
  });

  for (const callback of effects.afterCommitCallbacks) callback();
  return result;
}
