import { type Selectable, sql, type Updateable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { CustomerMessages } from '../../infrastructure/database/schema.generated.ts';

export type ReplyRow = Selectable<CustomerMessages>;

export function findReplyRow(context: Context, messageId: string): Promise<ReplyRow | undefined> {
  return context.database
    .selectFrom('customerMessages')
    .selectAll()
    .where('companyId', '=', context.companyId)
    .where('id', '=', messageId)
    .where('direction', '=', 'out')
    .executeTakeFirst();
}

export function findOldestPendingReply(context: Context, conversationId: string): Promise<ReplyRow | undefined> {
  return context.database
    .selectFrom('customerMessages')
    .selectAll()
    .where('companyId', '=', context.companyId)
    .where('conversationId', '=', conversationId)
    .where('deliveryState', '=', sql.lit('pending' as const))
    .orderBy('sequence')
    .limit(1)
    .executeTakeFirst();
}

/** Counts the channel's attempts that started after `startTime` and have no outcome yet. */
export async function countAttemptsSince(context: Context, channelId: string, startTime: Date): Promise<number> {
  const { attemptCount } = await context.database
    .selectFrom('customerMessages')
    .select(sql<number>`count(*)::integer`.as('attemptCount'))
    .where('companyId', '=', context.companyId)
    .where('channelId', '=', channelId)
    .where('deliveryState', '=', sql.lit('pending' as const))
    .where('attemptStartedAt', '>', startTime)
    .executeTakeFirstOrThrow();
  return attemptCount;
}

/** Increments `version`, so that clients replace their copy. */
export async function updateMessageRow(
  context: Context,
  messageId: string,
  values: Updateable<CustomerMessages>,
): Promise<void> {
  await context.database
    .updateTable('customerMessages')
    .set({ ...values, version: sql`version + 1` })
    .where('companyId', '=', context.companyId)
    .where('id', '=', messageId)
    .execute();
}
