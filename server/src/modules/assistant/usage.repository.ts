import { sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import type { AssistantUsageKind } from '../../infrastructure/database/schema.generated.ts';

export interface UsageKey {
  date: string;
  kind: AssistantUsageKind;
}

export async function selectUsedCount({ database, companyId, actor }: RequestContext, key: UsageKey): Promise<number> {
  const usage = await database
    .selectFrom('assistantUsage')
    .select('usedCount')
    .where((where) => where.and({ companyId, memberId: actor.id, ...key }))
    .executeTakeFirst();
  return usage?.usedCount ?? 0;
}

/** Returns false at `maxCount`. One statement checks and counts, so concurrent requests cannot exceed it. */
export async function incrementUsedCount(context: RequestContext, key: UsageKey, maxCount: number): Promise<boolean> {
  const usage = await context.database
    .insertInto('assistantUsage')
    .values({ companyId: context.companyId, memberId: context.actor.id, ...key, usedCount: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['memberId', 'date', 'kind'])
        .doUpdateSet({ usedCount: sql`assistant_usage.used_count + 1` })
        .where('assistantUsage.usedCount', '<', maxCount),
    )
    .returning('usedCount')
    .executeTakeFirst();
  return usage !== undefined;
}

export async function decrementUsedCount({ database, companyId, actor }: RequestContext, key: UsageKey): Promise<void> {
  await database
    .updateTable('assistantUsage')
    .set({ usedCount: sql`used_count - 1` })
    .where((where) => where.and({ companyId, memberId: actor.id, ...key }))
    .execute();
}
