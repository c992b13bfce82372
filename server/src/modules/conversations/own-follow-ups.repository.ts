import { type NotNull, sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';

interface OwnFollowUp {
  conversationId: string;
  contactId: string;
  contactName: string;
  followUpAt: Date;
}

/** Selects the actor's earliest follow-ups. A follow-up belongs to the assignee, or else to the member who set it. */
export function selectOwnFollowUps(
  context: RequestContext,
  state: 'pending' | 'due',
  limit: number,
): Promise<OwnFollowUp[]> {
  return context.database
    .selectFrom('conversations')
    .innerJoin('contacts', 'contacts.id', 'conversations.contactId')
    .select(['conversations.id as conversationId', 'contactId', 'contacts.name as contactName', 'followUpAt'])
    .where('conversations.companyId', '=', context.companyId)
    .where(sql<boolean>`coalesce(assignee_id, follow_up_set_by) = ${context.actor.id} and status <> 'closed'`)
    .where('followUpAt', state === 'due' ? '<=' : '>', context.clock.now())
    .orderBy('followUpAt')
    .limit(sql.lit(limit))
    .$narrowType<{ followUpAt: NotNull }>()
    .execute();
}
