import type { Context, PendingEffects, Scope } from '../context.ts';
import { insertDomainEvents } from '../events/domain-events.repository.ts';
import { insertJobs } from '../jobs/jobs.repository.ts';
import type { Runtime } from '../runtime.ts';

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
    if (effects.domainEvents.length > 0) await insertDomainEvents(context, effects.domainEvents);
    if (effects.jobs.length > 0) await insertJobs(context, effects.jobs);
    return operationResult;
  });

  for (const callback of effects.afterCommitCallbacks) callback();
  return result;
}
