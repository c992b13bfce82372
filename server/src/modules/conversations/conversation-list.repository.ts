import { type RawBuilder, sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import { createPage, decodeCursor, type Page, timeCursorSchema } from '../../infrastructure/http/pagination.ts';
import { buildConversationViewQuery } from './conversation-view.repository.ts';
import type { Conversation, ConversationCounts, ConversationQuery } from './conversations.schemas.ts';

type ListFilter = Pick<ConversationQuery, 'filter' | 'status'>;

/** The lists and their counts share this condition, so that they cannot disagree. */
function buildFilterCondition(context: RequestContext, { filter, status }: ListFilter): RawBuilder<boolean> {
  // A literal, unlike a parameter, lets a prepared statement use the partial indexes.
  const hasStatus = sql<boolean>`conversations.status = ${sql.lit(status ?? 'open')}`;
  switch (filter) {
    case 'all':
      return hasStatus;
    case 'mine':
      return sql`${hasStatus} and conversations.assignee_id = ${context.actor.id}`;
    case 'unassigned':
      return sql`${hasStatus} and conversations.assignee_id is null`;
    case 'follow_up_due':
      return sql`conversations.follow_up_at <= ${context.clock.now()} and conversations.status <> 'closed'`;
  }
}

export async function selectConversationPage(
  context: RequestContext,
  { cursor, limit, ...listFilter }: ConversationQuery,
): Promise<Page<Conversation>> {
  // The page is selected before the joins: the planner underestimates some filters and would join every match.
  let idQuery = context.database
    .selectFrom('conversations')
    .select('conversations.id')
    .where('conversations.companyId', '=', context.companyId)
    .where(buildFilterCondition(context, listFilter))
    .orderBy('conversations.lastMessageAt', 'desc')
    .orderBy('conversations.id', 'desc');
  if (cursor) {
    const [lastMessageAt, id] = decodeCursor(cursor, timeCursorSchema);
    idQuery = idQuery.where(
      sql<boolean>`(conversations.last_message_at, conversations.id) < (${lastMessageAt}, ${id})`,
    );
  }
  // With LIMIT as a parameter, PostgreSQL replans this five-table join on every execution.
  const rows = await buildConversationViewQuery(context)
    .where('conversations.id', 'in', idQuery.limit(sql.lit(limit + 1)))
    .orderBy('conversations.lastMessageAt', 'desc')
    .orderBy('conversations.id', 'desc')
    .execute();
  return createPage(rows, limit, ({ lastMessageAt, id }) => [lastMessageAt, id]);
}

export function selectConversationCounts(context: RequestContext): Promise<ConversationCounts> {
  function countWhere(condition: RawBuilder<boolean>): RawBuilder<number> {
    return sql`(select count(*)::integer from conversations where company_id = ${context.companyId} and ${condition})`;
  }

  const isMine = buildFilterCondition(context, { filter: 'mine' });
  const isUnassigned = buildFilterCondition(context, { filter: 'unassigned' });
  const isUnread = sql<boolean>`last_inbound_sequence > coalesce((
    select last_read_sequence from conversation_reads
    where conversation_id = conversations.id and member_id = ${context.actor.id}
  ), 0)`;

  return context.database
    .selectNoFrom([
      countWhere(buildFilterCondition(context, { filter: 'all' })).as('all'),
      countWhere(isMine).as('mine'),
      countWhere(isUnassigned).as('unassigned'),
      countWhere(buildFilterCondition(context, { filter: 'follow_up_due' })).as('followUpDue'),
      countWhere(sql`((${isMine}) or (${isUnassigned})) and ${isUnread}`).as('unread'),
    ])
    .executeTakeFirstOrThrow();
}
