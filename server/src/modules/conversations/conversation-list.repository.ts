import { type RawBuilder, sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import {
  createJsonPage,
  createJsonPageBuilder,
  type JsonPage,
} from '../../infrastructure/database/json-page.repository.ts';
import { buildOpaqueParameter } from '../../infrastructure/database/opaque-parameter.repository.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import { decodeKeysetCursor, type KeysetCursor, timeCursorSchema } from '../../infrastructure/http/pagination.ts';
import { buildConversationViewQuery } from './conversation-view.repository.ts';
import {
  type Conversation,
  type ConversationCounts,
  type ConversationQuery,
  conversationSchema,
} from './conversations.schemas.ts';

type ListFilter = Pick<ConversationQuery, 'filter' | 'status'>;
type ListOptions = ListFilter & Pick<ConversationQuery, 'channel' | 'readState' | 'sort' | 'limit'>;
type ListInput = KeysetCursor<Date> & Pick<ConversationQuery, 'tagId' | 'assigneeId'>;

const buildJsonPage = createJsonPageBuilder(conversationSchema);

const SORT_ORDERS = {
  last_activity: { field: 'lastMessageAt', direction: 'desc', cursorOperator: '<' },
  longest_waiting: { field: 'waitingSince', direction: 'asc', cursorOperator: '>' },
} as const;

/** The lists and their counts share this condition, so that they cannot disagree. */
function buildFilterCondition(context: QueryContext, { filter, status }: ListFilter): RawBuilder<boolean> {
  // A literal, unlike a parameter, lets a prepared statement use the partial indexes.
  const hasStatus = sql<boolean>`conversations.status = ${sql.lit(status ?? 'open')}`;
  const now = buildOpaqueParameter(context.clock.now(), 'timestamptz');
  const isDue = sql<boolean>`conversations.follow_up_at <= ${now} and conversations.status <> 'closed'`;
  switch (filter) {
    case 'all':
      return hasStatus;
    case 'mine':
      return sql`${hasStatus} and conversations.assignee_id = ${context.actor.id}`;
    case 'unassigned':
      return sql`${hasStatus} and conversations.assignee_id is null`;
    case 'follow_up_due':
      return status ? sql`${isDue} and ${hasStatus}` : isDue;
  }
}

function buildUnreadCondition(context: QueryContext): RawBuilder<boolean> {
  return sql`coalesce((
    select is_marked_unread or last_read_sequence < conversations.last_inbound_sequence from conversation_reads
    where conversation_id = conversations.id and member_id = ${context.actor.id}
  ), conversations.last_inbound_sequence > 0)`;
}

function buildListCondition(
  context: QueryContext,
  { tagId, assigneeId }: Placeholders<ListInput>,
  options: ListOptions,
): RawBuilder<boolean> {
  const { status, channel, readState, sort } = options;
  const conditions = [buildFilterCondition(context, options)];
  // A deleted contact's conversations are all closed.
  if (status === 'closed') conditions.push(sql`not conversations.is_contact_deleted`);
  if (channel) conditions.push(sql`conversations.channel = ${sql.lit(channel)}`);
  if (assigneeId) conditions.push(sql`conversations.assignee_id = ${assigneeId}`);
  if (readState === 'unread') conditions.push(buildUnreadCondition(context));
  // The first term matches the predicate of the partial index.
  if (tagId) conditions.push(sql`tag_ids <> '{}' and ${buildOpaqueParameter(tagId, 'uuid')} = any(tag_ids)`);
  if (sort === 'longest_waiting') {
    conditions.push(sql`conversations.waiting_since is not null and conversations.status <> 'closed'`);
  }
  return sql`${sql.join(conditions, sql` and `)}`;
}

const pageQuery = new PreparedQuery((context, input: Placeholders<ListInput>, options: ListOptions) => {
  const { field, direction, cursorOperator } = SORT_ORDERS[options.sort ?? 'last_activity'];
  const sortColumn = `conversations.${field}` as const;

  // The page is selected before the joins: the planner underestimates some filters and would join every match.
  let idQuery = context.database
    .selectFrom('conversations')
    .select('conversations.id')
    .where('conversations.companyId', '=', context.companyId)
    .where(buildListCondition(context, input, options))
    .orderBy(sortColumn, direction)
    .orderBy('conversations.id', direction);
  if (input.cursorId) {
    const sortKey = sql`(${sql.ref(sortColumn)}, conversations.id)`;
    idQuery = idQuery.where(sortKey, cursorOperator, sql`(${input.cursorValue}, ${input.cursorId})`);
  }

  // With LIMIT as a parameter, PostgreSQL replans this five-table join on every execution.
  const viewQuery = buildConversationViewQuery(context)
    .where(sql<boolean>`conversations.id = any(array${idQuery.limit(sql.lit(options.limit + 1))})`)
    .orderBy(sortColumn, direction)
    .orderBy('conversations.id', direction);
  return buildJsonPage(viewQuery, options.limit);
});

export async function selectConversationPage(
  context: RequestContext,
  { tagId, assigneeId, cursor, ...options }: ConversationQuery,
): Promise<JsonPage<Conversation>> {
  const input = { tagId, assigneeId, ...decodeKeysetCursor(cursor, timeCursorSchema) };
  const pageRow = await pageQuery.executeTakeFirstOrThrow(context, input, options);
  const { field } = SORT_ORDERS[options.sort ?? 'last_activity'];
  return createJsonPage(pageRow, (conversation) => [conversation[field], conversation.id]);
}

export function selectConversationCounts(context: RequestContext): Promise<ConversationCounts> {
  function countWhere(condition: RawBuilder<boolean>): RawBuilder<number> {
    return sql`(select count(*)::integer from conversations where company_id = ${context.companyId} and ${condition})`;
  }

  const isMine = buildFilterCondition(context, { filter: 'mine' });
  const isUnassigned = buildFilterCondition(context, { filter: 'unassigned' });
  const isUnread = buildUnreadCondition(context);
  const hasConversations = sql<boolean>`exists (select from conversations where company_id = ${context.companyId})`;

  return context.database
    .selectNoFrom([
      countWhere(buildFilterCondition(context, { filter: 'all' })).as('all'),
      countWhere(isMine).as('mine'),
      countWhere(isUnassigned).as('unassigned'),
      countWhere(buildFilterCondition(context, { filter: 'follow_up_due' })).as('followUpDue'),
      countWhere(sql`((${isMine}) or (${isUnassigned})) and ${isUnread}`).as('unread'),
      hasConversations.as('hasConversations'),
    ])
    .executeTakeFirstOrThrow();
}
