import { type RawBuilder, sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import type { AssistantUsageKind } from '../../infrastructure/database/schema.generated.ts';

export interface UsageKey {
  date: string;
  kind: AssistantUsageKind;
}

export interface Reservation {
  id: string;
  expiresAt: Date;
}

/** The completed requests, plus those whose reservation has not expired. */
function buildTotalCount({ clock }: RequestContext): RawBuilder<number> {
  return sql<number>`assistant_usage.used_count + (
    select count(*)::integer from jsonb_each_text(assistant_usage.reservations) where value::timestamptz > ${clock.now()}
  )`;
}

export async function selectTotalCount(context: RequestContext, key: UsageKey): Promise<number> {
  const usage = await context.database
    .selectFrom('assistantUsage')
    .select(buildTotalCount(context).as('totalCount'))
    .where((where) => where.and({ companyId: context.companyId, memberId: context.actor.id, ...key }))
    .executeTakeFirst();
  return usage?.totalCount ?? 0;
}

/** Returns false at `maxCount`. One statement checks and reserves, so concurrent requests cannot exceed it. */
export async function insertReservation(
  context: RequestContext,
  key: UsageKey,
  { id, expiresAt }: Reservation,
  maxCount: number,
): Promise<boolean> {
  const reservations = JSON.stringify({ [id]: expiresAt });
  const usage = await context.database
    .insertInto('assistantUsage')
    .values({ companyId: context.companyId, memberId: context.actor.id, ...key, usedCount: 0, reservations })
    .onConflict((conflict) =>
      conflict
        .columns(['memberId', 'date', 'kind'])
        .doUpdateSet({ reservations: sql`assistant_usage.reservations || excluded.reservations` })
        .where(buildTotalCount(context), '<', maxCount),
    )
    .returning('usedCount')
    .executeTakeFirst();
  return usage !== undefined;
}

export async function deleteReservation(
  { database, companyId, actor }: RequestContext,
  key: UsageKey,
  { id }: Reservation,
  { isUsed }: { isUsed: boolean },
): Promise<void> {
  await database
    .updateTable('assistantUsage')
    .set({ reservations: sql`reservations - ${id}::text`, usedCount: sql`used_count + ${isUsed ? 1 : 0}` })
    .where((where) => where.and({ companyId, memberId: actor.id, ...key }))
    .execute();
}
