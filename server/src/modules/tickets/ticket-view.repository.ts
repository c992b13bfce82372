import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import { hideJoinedTables } from '../../infrastructure/database/hide-joined-tables.ts';
import { precompileColumns } from '../../infrastructure/database/precompile-columns.ts';
import {
  type MemberQueryContext,
  type Placeholders,
  PreparedQuery,
} from '../../infrastructure/database/prepared-query.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { hasRole } from '../members/members.policy.ts';
import type { Ticket, TicketReadState } from './tickets.schemas.ts';

const ticketColumns = precompileColumns([
  'id',
  'number',
  'title',
  'status',
  'priority',
  'categoryId',
  sql<string>`(select name from ticket_categories where id = tickets.category_id)`.as('category'),
  'raisedBy',
  sql<string | null>`(select name from members where id = tickets.raised_by)`.as('raiserName'),
  'assigneeId',
  sql<string | null>`(select name from members where id = tickets.assignee_id)`.as('assigneeName'),
  'createdAt',
  'lastActivityAt',
  'resolvedAt',
  'dueAt',
  'warningAt',
]);

export function buildParticipantCondition({ actor }: MemberQueryContext): RawBuilder<boolean> {
  return sql`(tickets.raised_by = ${actor.id} or tickets.assignee_id = ${actor.id})`;
}

function buildUnreadCommentCount({ actor }: MemberQueryContext): RawBuilder<number> {
  const canManage = hasRole(actor, 'manager') ? sql`true` : sql`tickets.assignee_id = ${actor.id}`;
  return sql`(
    select count(*)::integer from ticket_comments comment
    left join ticket_reads state on state.ticket_id = tickets.id and state.member_id = ${actor.id}
    where comment.ticket_id = tickets.id and comment.deleted_at is null
      and comment.author_id is distinct from ${actor.id}
      and case comment.visibility
        when 'public' then comment.sequence > coalesce(state.last_read_public_sequence, 0)
        when 'internal' then comment.sequence > coalesce(state.last_read_internal_sequence, 0) and ${canManage}
      end
  )`;
}

/** The raiser and the assignee follow every change. Other managers follow only the arrival of unassigned tickets. */
export function buildUnreadCondition(
  context: MemberQueryContext,
  unreadCommentCount = buildUnreadCommentCount(context),
): RawBuilder<boolean> {
  const hasUnseenChange = sql`(
    select has_unseen_change from ticket_reads where ticket_id = tickets.id and member_id = ${context.actor.id}
  )`;
  return sql`case
    when ${buildParticipantCondition(context)} then ${hasUnseenChange} is true or ${unreadCommentCount} > 0
    when tickets.status = 'new' and tickets.assignee_id is null then ${hasUnseenChange} is null
    else false
  end`;
}

/** Selects the company's tickets with the actor's own read state. The caller restricts them to visible ones. */
export function buildTicketViewQuery(context: MemberQueryContext): SelectQueryBuilder<DB, 'tickets', Ticket> {
  const isParticipant = buildParticipantCondition(context);
  // OFFSET 0 keeps the subquery from being inlined, which would count the comments once per use.
  const unreadState = sql`lateral (
    select case when ${isParticipant} then ${buildUnreadCommentCount(context)} else 0 end as comment_count offset 0
  )`;
  const unreadCount = sql<number>`unread.comment_count`;
  const query = context.database
    .selectFrom(['tickets', unreadState.as('unread')])
    .select(ticketColumns)
    .select([unreadCount.as('unreadCount'), buildUnreadCondition(context, unreadCount).as('isUnread')])
    .where('companyId', '=', context.companyId);
  return hideJoinedTables<'tickets', Ticket>(query);
}

const viewQuery = new PreparedQuery((context, { ticketId }: Placeholders<{ ticketId: string }>) => {
  const readState = sql<TicketReadState>`(
    select json_build_object(
      'lastReadPublicSequence', coalesce(max(last_read_public_sequence), 0),
      'lastReadInternalSequence', coalesce(max(last_read_internal_sequence), 0)
    )
    from ticket_reads where ticket_id = tickets.id and member_id = ${context.actor.id}
  )`;
  return buildTicketViewQuery(context).select(readState.as('readState')).where('id', '=', ticketId);
});

export function selectTicketView(
  context: RequestContext,
  ticketId: string,
): Promise<Ticket & { readState: TicketReadState }> {
  return viewQuery.executeTakeFirstOrThrow(context, { ticketId });
}

export function selectTicketViews(context: RequestContext, ticketIds: string[]): Promise<Ticket[]> {
  return buildTicketViewQuery(context)
    .where(sql<boolean>`id = any(${ticketIds})`)
    .execute();
}
