import { type RawBuilder, sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import {
  createJsonPage,
  createJsonPageBuilder,
  type JsonPage,
  type SortKeyGetter,
} from '../../infrastructure/database/json-page.repository.ts';
import { buildOpaqueParameter } from '../../infrastructure/database/opaque-parameter.repository.ts';
import {
  type MemberQueryContext,
  type Placeholders,
  PreparedQuery,
} from '../../infrastructure/database/prepared-query.ts';
import { decodeKeysetCursor, type KeysetCursor, timeCursorSchema } from '../../infrastructure/http/pagination.ts';
import { hasRole } from '../members/members.policy.ts';
import type { TicketQuery } from './ticket-input.schemas.ts';
import { buildParticipantCondition, buildTicketViewQuery, buildUnreadCondition } from './ticket-view.repository.ts';
import { isFinishedStatus } from './tickets.policy.ts';
import { type Ticket, type TicketCounts, ticketSchema } from './tickets.schemas.ts';

type ListFilter = Pick<TicketQuery, 'filter' | 'status'>;
type ListOptions = ListFilter & Pick<TicketQuery, 'sort' | 'limit'>;
type ListInput = KeysetCursor<Date> & Pick<TicketQuery, 'categoryId' | 'priority' | 'assigneeId'>;

/** Sorts the tickets without a running deadline last. The index on the deadline has the same literal. */
const MAX_DUE_AT = '9999-01-01T00:00:00.000Z';

interface SortOrder {
  sortKey: RawBuilder<unknown>;
  direction: 'asc' | 'desc';
  cursorOperator: '<' | '>';
  getCursor: SortKeyGetter<Ticket>;
}

const buildJsonPage = createJsonPageBuilder(ticketSchema);

const SORT_ORDERS: Record<'last_activity' | 'deadline', SortOrder> = {
  last_activity: {
    sortKey: sql`last_activity_at`,
    direction: 'desc',
    cursorOperator: '<',
    getCursor: ({ lastActivityAt, id }) => [lastActivityAt, id],
  },
  deadline: {
    sortKey: sql`coalesce(due_at, ${sql.lit(MAX_DUE_AT)})`,
    direction: 'asc',
    cursorOperator: '>',
    getCursor: ({ dueAt, id }) => [dueAt ?? MAX_DUE_AT, id],
  },
};

const isOpen = sql<boolean>`status <> 'closed' and status <> 'resolved'`;

/** A manager's lists hold every ticket; anyone else's hold those that they raised or are assigned. */
export function buildListScope(context: MemberQueryContext): RawBuilder<boolean> {
  return hasRole(context.actor, 'manager') ? sql`true` : buildParticipantCondition(context);
}

function buildStatusCondition({ actor }: MemberQueryContext, { filter, status }: ListFilter): RawBuilder<boolean> {
  // A literal, unlike a parameter, lets a prepared statement use the partial indexes.
  if (status) return sql`status = ${sql.lit(status)}`;
  if (filter === 'finished') return sql`status in ('resolved', 'closed')`;

  // In its raiser's own list, a resolved ticket stays open until they confirm it.
  const isOwnList = filter === 'raised' || (filter === 'open' && !hasRole(actor, 'manager'));
  return isOwnList ? sql`status <> 'closed' and (status <> 'resolved' or raised_by = ${actor.id})` : isOpen;
}

/** The lists and their counts share this condition, so that they cannot disagree. */
function buildFilterCondition(context: MemberQueryContext, listFilter: ListFilter): RawBuilder<boolean> {
  const hasStatus = buildStatusCondition(context, listFilter);
  switch (listFilter.filter) {
    case 'open':
    case 'finished':
      return hasStatus;
    case 'assigned':
      return sql`${hasStatus} and assignee_id = ${context.actor.id}`;
    case 'unassigned':
      return sql`${hasStatus} and assignee_id is null`;
    case 'raised':
      return sql`${hasStatus} and raised_by = ${context.actor.id}`;
    case 'overdue':
      return sql`${hasStatus} and ${isOpen} and due_at <= ${buildOpaqueParameter(context.clock.now(), 'timestamptz')}`;
  }
}

function getSortName({ sort, filter, status }: ListOptions): keyof typeof SORT_ORDERS {
  const hasDeadlines = status ? !isFinishedStatus(status) : filter !== 'finished';
  return sort === 'deadline' && hasDeadlines ? 'deadline' : 'last_activity';
}

const pageQuery = new PreparedQuery((context, input: Placeholders<ListInput>, options: ListOptions) => {
  const { categoryId, priority, assigneeId, cursorValue, cursorId } = input;
  const { sortKey, direction, cursorOperator } = SORT_ORDERS[getSortName(options)];

  // Selecting the page's ids first lets PostgreSQL filter within a covering index.
  let idQuery = context.database
    .selectFrom('tickets')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where(buildListScope(context))
    .where(buildFilterCondition(context, options))
    .orderBy(sortKey, direction)
    .orderBy('id', direction)
    .limit(sql.lit(options.limit + 1));
  if (categoryId) idQuery = idQuery.where('categoryId', '=', categoryId);
  if (priority) idQuery = idQuery.where('priority', '=', priority);
  if (assigneeId) idQuery = idQuery.where('assigneeId', '=', assigneeId);
  if (cursorId) idQuery = idQuery.where(sql`(${sortKey}, id)`, cursorOperator, sql`(${cursorValue}, ${cursorId})`);

  const viewQuery = buildTicketViewQuery(context)
    .where(sql<boolean>`id = any(array${idQuery})`)
    .orderBy(sortKey, direction)
    .orderBy('id', direction);
  return buildJsonPage(viewQuery, options.limit);
});

export async function selectTicketPage(context: RequestContext, query: TicketQuery): Promise<JsonPage<Ticket>> {
  const { categoryId, priority, assigneeId, cursor, ...options } = query;
  const input = { categoryId, priority, assigneeId, ...decodeKeysetCursor(cursor, timeCursorSchema) };
  const pageRow = await pageQuery.executeTakeFirstOrThrow(context, input, options);
  return createJsonPage(pageRow, SORT_ORDERS[getSortName(options)].getCursor);
}

export function selectTicketCounts(context: RequestContext): Promise<TicketCounts> {
  function countWhere(condition: RawBuilder<boolean>): RawBuilder<number> {
    return sql`(count(*) filter (where ${condition}))::integer`;
  }

  return context.database
    .selectFrom('tickets')
    .select([
      countWhere(buildFilterCondition(context, { filter: 'open' })).as('open'),
      countWhere(buildFilterCondition(context, { filter: 'assigned' })).as('assigned'),
      countWhere(buildFilterCondition(context, { filter: 'unassigned' })).as('unassigned'),
      countWhere(buildFilterCondition(context, { filter: 'overdue' })).as('overdue'),
      countWhere(buildFilterCondition(context, { filter: 'raised' })).as('raised'),
      countWhere(buildUnreadCondition(context)).as('unread'),
    ])
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`status <> 'closed'`)
    .where(buildListScope(context))
    .executeTakeFirstOrThrow();
}
