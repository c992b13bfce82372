import { sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';

/** Also removes the unread mark. Returns false when nothing changed. */
export async function advanceLastReadSequence(
  context: RequestContext,
  conversationId: string,
  lastReadSequence: number,
): Promise<boolean> {
  // Subtracting the unread messages keeps the cost independent of the conversation's length.
  const { numAffectedRows } = await sql`
    insert into conversation_reads as state
      (company_id, conversation_id, member_id, last_read_sequence, read_inbound_count)
    select company_id, id, ${context.actor.id}, ${lastReadSequence}, inbound_count - (
      select count(*) from customer_messages
      where conversation_id = conversations.id and sequence > ${lastReadSequence} and direction = 'in'
    )
    from conversations where company_id = ${context.companyId} and id = ${conversationId}
    on conflict (conversation_id, member_id) do update set
      last_read_sequence = greatest(state.last_read_sequence, excluded.last_read_sequence),
      read_inbound_count = greatest(state.read_inbound_count, excluded.read_inbound_count),
      is_marked_unread = false
    where state.last_read_sequence < excluded.last_read_sequence or state.is_marked_unread
  `.execute(context.database);
  return numAffectedRows === 1n;
}

export async function upsertUnreadMark(context: RequestContext, conversationId: string): Promise<void> {
  const { companyId, actor } = context;
  await context.database
    .insertInto('conversationReads')
    .values({ companyId, conversationId, memberId: actor.id, lastReadSequence: 0, isMarkedUnread: true })
    .onConflict((conflict) => conflict.columns(['conversationId', 'memberId']).doUpdateSet({ isMarkedUnread: true }))
    .execute();
}
