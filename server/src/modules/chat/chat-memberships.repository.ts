import { sql } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import type { ChatThreadRow } from './chat-threads.repository.ts';

/** Adds those of `memberIds` who are active members of the company, and returns their number. */
export async function insertMemberships(context: Context, thread: ChatThreadRow, memberIds: string[]): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into chat_thread_members (company_id, thread_id, member_id, joined_sequence, last_read_sequence)
    select company_id, ${thread.id}, id, ${thread.lastSequence}, ${thread.lastSequence}
    from members
    where company_id = ${context.companyId} and id = any(${memberIds}) and status = 'active'
  `.execute(context.database);
  return Number(numAffectedRows);
}

export async function deleteMembership(context: Context, threadId: string, memberId: string): Promise<void> {
  await context.database
    .deleteFrom('chatThreadMembers')
    .where((where) => where.and({ companyId: context.companyId, threadId, memberId }))
    .execute();
}

export async function updateMutedState(context: RequestContext, threadId: string, isMuted: boolean): Promise<void> {
  await context.database
    .updateTable('chatThreadMembers')
    .set({ isMuted })
    .where((where) => where.and({ companyId: context.companyId, threadId, memberId: context.actor.id }))
    .execute();
}

/** Returns false when the actor had already read that far. */
export async function advanceChatReadSequence(
  context: RequestContext,
  threadId: string,
  lastReadSequence: number,
): Promise<boolean> {
  const { numUpdatedRows } = await context.database
    .updateTable('chatThreadMembers')
    .set({ lastReadSequence })
    .where((where) => where.and({ companyId: context.companyId, threadId, memberId: context.actor.id }))
    .where('lastReadSequence', '<', lastReadSequence)
    .executeTakeFirst();
  return numUpdatedRows === 1n;
}
