import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { ChannelRow } from '../channels/channels.repository.ts';

export function findChannelByPhoneNumberId(context: Context, phoneNumberId: string): Promise<ChannelRow | undefined> {
  return context.database
    .selectFrom('channels')
    .selectAll()
    .where('companyId', '=', context.companyId)
    .where('disconnectedAt', 'is', null)
    .where(sql`settings ->> 'phoneNumberId'`, '=', phoneNumberId)
    .orderBy('createdAt')
    .executeTakeFirst();
}

/** A message that arrives out of order never shortens the window. */
export async function extendReplyWindow(context: Context, conversationId: string, endsAt: Date): Promise<void> {
  await context.database
    .updateTable('conversations')
    .set({ replyWindowEndsAt: sql`greatest(reply_window_ends_at, ${endsAt})` })
    .where('companyId', '=', context.companyId)
    .where('id', '=', conversationId)
    .execute();
}

export async function findExternalIdBySequence(
  context: Context,
  conversationId: string,
  sequence: number,
): Promise<string | undefined> {
  const message = await context.database
    .selectFrom('customerMessages')
    .select('externalId')
    .where('companyId', '=', context.companyId)
    .where('conversationId', '=', conversationId)
    .where('sequence', '=', sequence)
    .executeTakeFirst();
  return message?.externalId ?? undefined;
}
