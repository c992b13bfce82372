import { type NotNull, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { TimeRange } from '../shifts/company-days.ts';

interface OwnFollowUp {
  conversationId: string;
  contactId: string;
  contactName: string;
  followUpAt: Date;
}

/** A follow-up belongs to the assignee, or else to the member who set it. */
export function buildOwnFollowUpCondition({ actor }: RequestContext): RawBuilder<boolean> {
  return sql`coalesce(assignee_id, follow_up_set_by) = ${actor.id} and status <> 'closed'`;
}

function buildOwnFollowUpQuery(
  context: RequestContext,
  limit: number,
): SelectQueryBuilder<DB, 'conversations' | 'contacts', OwnFollowUp> {
  return context.database
    .selectFrom('conversations')
    .innerJoin('contacts', 'contacts.id', 'conversations.contactId')
    .select(['conversations.id as conversationId', 'contactId', 'contacts.name as contactName', 'followUpAt'])
    .where('conversations.companyId', '=', context.companyId)
    .where(buildOwnFollowUpCondition(context))
    .orderBy('followUpAt')
    .limit(sql.lit(limit))
    .$narrowType<{ followUpAt: NotNull }>();
}

/** Selects the actor's earliest follow-ups. */
export function selectOwnFollowUps(
  context: RequestContext,
  state: 'pending' | 'due',
  limit: number,
): Promise<OwnFollowUp[]> {
  return buildOwnFollowUpQuery(context, limit)
    .where('followUpAt', state === 'due' ? '<=' : '>', context.clock.now())
    .execute();
}

export function selectOwnFollowUpsInRange(
  context: RequestContext,
  { start, end }: TimeRange,
  limit: number,
): Promise<OwnFollowUp[]> {
  return buildOwnFollowUpQuery(context, limit).where('followUpAt', '>=', start).where('followUpAt', '<', end).execute();
}
