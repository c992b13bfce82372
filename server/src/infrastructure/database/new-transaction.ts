import type { Context } from '../context.ts';
import { runInTransaction } from './transaction.ts';

/** Opens a short transaction from a route or job that has none because it waits on another system. */
export function runInNewTransaction<TResult>(
  context: Context,
  operation: (context: Context) => Promise<TResult>,
): Promise<TResult> {
  return runInTransaction(context, { companyId: context.companyId, actor: context.actor }, operation);
}
