import { type NotNull, sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import { hasRole } from '../members/members.policy.ts';
import type { PriorityItem } from './home.schemas.ts';

const itemType = sql<PriorityItem['type']>`
  case when first_responded_at is null then 'ticket_first_response' else 'ticket_resolution' end`;

/** Selects the actor's tickets that are near or past their deadline; for a manager, unassigned ones too. */
export function selectDueTicketItems(context: RequestContext, limit: number): Promise<PriorityItem[]> {
  const isAssignee = sql<boolean>`assignee_id = ${context.actor.id}`;
  return context.database
    .selectFrom('tickets')
    .select(['id as entityId', 'title', 'dueAt', itemType.as('type')])
    .select(sql<string>`coalesce(raised_by, id)`.as('personId'))
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`status <> 'closed'`)
    .where(hasRole(context.actor, 'manager') ? sql<boolean>`(${isAssignee} or assignee_id is null)` : isAssignee)
    .where('warningAt', '<=', context.clock.now())
    .orderBy('dueAt')
    .limit(sql.lit(limit))
    .$narrowType<{ dueAt: NotNull }>()
    .execute();
}
