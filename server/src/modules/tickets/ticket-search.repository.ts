import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import type { CommentVisibility, DB } from '../../infrastructure/database/schema.generated.ts';
import { selectNewestMatchIds } from '../../infrastructure/search/newest-matches.repository.ts';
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

function buildCommentScope({ actor, companyId }: RequestContext): RawBuilder<boolean> {
  if (hasManagerRights(actor)) return sql`true`;
  const companyTicketIds = sql`select id from tickets where company_id = ${companyId}`;
  return sql`(
    ticket_id in (${companyTicketIds} and assignee_id = ${actor.id})
    or (visibility = 'public' and ticket_id in (${companyTicketIds} and raised_by = ${actor.id}))
  )`;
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
    filter: buildListScope(context),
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
    filter: buildCommentScope(context),
  });
  return context.database
    .selectFrom('ticketComments')
    .select(['id', 'ticketId', 'body as text', 'visibility', 'createdAt'])
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`id = any(${commentIds})`)
    .execute();
}
