import { sql } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import type { TicketReadState } from './tickets.schemas.ts';

/** Also clears the unseen change. Returns false when nothing changed. */
export async function advanceReadState(
  context: RequestContext,
  ticketId: string,
  { lastReadPublicSequence, lastReadInternalSequence }: TicketReadState,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    insert into ticket_reads as state
      (company_id, ticket_id, member_id, last_read_public_sequence, last_read_internal_sequence)
    values
      (${context.companyId}, ${ticketId}, ${context.actor.id}, ${lastReadPublicSequence}, ${lastReadInternalSequence})
    on conflict (ticket_id, member_id) do update set
      last_read_public_sequence = greatest(state.last_read_public_sequence, excluded.last_read_public_sequence),
      last_read_internal_sequence = greatest(state.last_read_internal_sequence, excluded.last_read_internal_sequence),
      has_unseen_change = false
    where state.has_unseen_change
      or state.last_read_public_sequence < excluded.last_read_public_sequence
      or state.last_read_internal_sequence < excluded.last_read_internal_sequence
  `.execute(context.database);
  return numAffectedRows === 1n;
}

const unseenChangeUpsert = new PreparedQuery(
  ({ database, companyId }, key: Placeholders<{ ticketId: string; memberId: string }>) =>
    database
      .insertInto('ticketReads')
      .values({ ...key, companyId, hasUnseenChange: true })
      .onConflict((conflict) => conflict.columns(['ticketId', 'memberId']).doUpdateSet({ hasUnseenChange: true })),
);

/** Makes the ticket unread for each of `memberIds` except the actor. Nulls and repeats are ignored. */
export function upsertUnseenChange(context: Context, ticketId: string, memberIds: (string | null)[]): void {
  for (const memberId of new Set(memberIds)) {
    if (memberId !== null && memberId !== context.actor.id)
      unseenChangeUpsert.executeDeferred(context, { ticketId, memberId });
  }
}
