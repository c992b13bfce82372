import { sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import { isMemberCheckedIn } from '../attendance/sessions.repository.ts';
import { buildOwnFollowUpCondition } from '../conversations/own-follow-ups.repository.ts';
import type { HandoverItem } from './handovers.schemas.ts';

/** Selects the actor's conversations that await a reply, or whose follow-up is due before `returnTime`. */
export function selectHandoverItems(context: RequestContext, returnTime: Date, limit: number): Promise<HandoverItem[]> {
  const isWaiting = sql`assignee_id = ${context.actor.id} and status = 'open' and waiting_since is not null`;
  const hasDueFollowUp = sql`${buildOwnFollowUpCondition(context)} and follow_up_at < ${returnTime}`;
  return context.database
    .selectFrom('conversations')
    .innerJoin('contacts', 'contacts.id', 'conversations.contactId')
    .select(['conversations.id as conversationId', 'contactId', 'contacts.name as contactName'])
    .select(sql<HandoverItem['reason']>`case when ${isWaiting} then 'waiting' else 'follow_up' end`.as('reason'))
    .select(sql<Date>`case when ${isWaiting} then waiting_since else follow_up_at end`.as('time'))
    .where('conversations.companyId', '=', context.companyId)
    .where(sql<boolean>`((${isWaiting}) or (${hasDueFollowUp}))`)
    .orderBy('time')
    .orderBy('conversations.id')
    .limit(sql.lit(limit))
    .execute();
}

export async function selectCheckedInColleagueIds(context: RequestContext): Promise<string[]> {
  const colleagues = await context.database
    .selectFrom('members')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('id', '<>', context.actor.id)
    .where('status', '=', 'active')
    .where('role', '>=', 'agent')
    .where(isMemberCheckedIn)
    .execute();
  return colleagues.map(({ id }) => id);
}
