import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import type { CommentVisibility, DB } from '../../infrastructure/database/schema.generated.ts';
import { selectNewestMatchIds } from '../../infrastructure/search/newest-matches.repository.ts';
import type { SearchScope } from '../../infrastructure/search/search-plans.repository.ts';
import type { TicketSearchQuery } from './ticket-input.schemas.ts';
import { buildListScope } from './ticket-list.repository.ts';
import { hasManagerRights } from './tickets.policy.ts';

export interface MatchRow {
  id: string;
  ticketId: string;
  text: string;
  visibility: CommentVisibility;
  createdAt: Date;
}

function buildTicketMatchQuery(context: RequestContext): SelectQueryBuilder<DB, 'tickets', MatchRow> {
  return context.database
    .selectFrom('tickets')
    .select(['id', 'id as ticketId', 'description as text', 'createdAt'])
    .select(sql<CommentVisibility>`'public'`.as('visibility'))
    .where('companyId', '=', context.companyId)
    .where(buildListScope(context));
}

function buildOwnTicketIds(
  { actor, companyId }: RequestContext,
  column: 'assigneeId' | 'raisedBy',
): RawBuilder<string> {
  return sql`select id from tickets where company_id = ${companyId} and ${sql.ref(column)} = ${actor.id}`;
}

/** The rows whose `column` names a ticket that the actor raised or is assigned. */
function buildParticipantScope(context: RequestContext, column: 'id' | 'ticketId'): SearchScope {
  return {
    column,
    ids: sql`${buildOwnTicketIds(context, 'assigneeId')} union all ${buildOwnTicketIds(context, 'raisedBy')}`,
  };
}

export function selectNumberMatches(context: RequestContext, ticketNumber: number): Promise<MatchRow[]> {
  return buildTicketMatchQuery(context).where('number', '=', ticketNumber).execute();
}

/** Selects the newest `query.limit` tickets whose title or description contains the term, in no order. */
export async function selectTicketMatches(context: RequestContext, query: TicketSearchQuery): Promise<MatchRow[]> {
  const { items: ticketIds } = await selectNewestMatchIds(context, {
    ...query,
    table: 'tickets',
    timeColumn: 'createdAt',
    ...(!hasManagerRights(context.actor) && { scope: buildParticipantScope(context, 'id') }),
  });
  return buildTicketMatchQuery(context)
    .where(sql<boolean>`id = any(${ticketIds})`)
    .execute();
}

/** Selects the newest `query.limit` visible comments that contain the term, in no order. */
export async function selectCommentMatches(context: RequestContext, query: TicketSearchQuery): Promise<MatchRow[]> {
  const { items: commentIds } = await selectNewestMatchIds(context, {
    ...query,
    table: 'ticketComments',
    timeColumn: 'createdAt',
    ...(!hasManagerRights(context.actor) && {
      scope: buildParticipantScope(context, 'ticketId'),
      filter: sql<boolean>`visibility = 'public' or ticket_id in (${buildOwnTicketIds(context, 'assigneeId')})`,
    }),
  });
  return context.database
    .selectFrom('ticketComments')
    .select(['id', 'ticketId', 'body as text', 'visibility', 'createdAt'])
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`id = any(${commentIds})`)
    .execute();
}
