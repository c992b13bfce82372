import { sql } from 'kysely';
import { type Context, deferQuery, getPendingEffects, type PendingEffects } from '../context.ts';

/**
 * Runs part of a transaction. Unless `isAccepted` holds for its result, its rows, domain events, jobs and socket
 * events are discarded and the transaction continues.
 */
export async function runInSavepoint<TResult>(
  context: Context,
  operation: (context: Context) => Promise<TResult>,
  isAccepted: (result: TResult) => boolean,
): Promise<TResult> {
  const parentEffects = getPendingEffects(context);
  const effects: PendingEffects = {
    transaction: parentEffects.transaction,
    domainEvents: [...parentEffects.domainEvents],
    jobs: [...parentEffects.jobs],
    afterCommitCallbacks: [...parentEffects.afterCommitCallbacks],
  };

  deferQuery(context, sql`savepoint nested_operation`.compile(context.database));
  const result = await operation({ ...context, effects });
  if (isAccepted(result)) Object.assign(parentEffects, effects);
  else await sql`rollback to savepoint nested_operation`.execute(context.database);
  await sql`release savepoint nested_operation`.execute(context.database);
  return result;
}
