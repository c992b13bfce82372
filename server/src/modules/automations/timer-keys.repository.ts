import type { Insertable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { AutomationTimerKeys } from '../../infrastructure/database/schema.generated.ts';

/** Returns false when the automation has already run for the timer's period. Unlike a run, the key never expires. */
export async function insertTimerKey(
  context: Context,
  values: Omit<Insertable<AutomationTimerKeys>, 'companyId'>,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await context.database
    .insertInto('automationTimerKeys')
    .values({ companyId: context.companyId, ...values })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}
