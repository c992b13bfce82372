import { type RawBuilder, sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import {
  createJsonPage,
  createJsonPageBuilder,
  type JsonPage,
} from '../../infrastructure/database/json-page.repository.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import {
  decodeKeysetCursor,
  type KeysetCursor,
  type PageQuery,
  timeCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import { buildTextMatch } from '../../infrastructure/search/text-match.repository.ts';
import { buildMessagePreview } from './chat-message-view.repository.ts';
import { type ChatCounts, type ChatThread, type ChatThreadDetail, chatThreadSchema } from './chat-threads.schemas.ts';

type ListInput = KeysetCursor<Date> & { term?: string };

// Badges show "99+" from here on.
const MAX_UNREAD_COUNT = sql.lit(100);

// The fragments below read `thread`: a row of `buildOwnThreads`.
const peerId = sql`(array_remove(thread.direct_member_ids, thread.member_id))[1]`;

export const threadPeer = sql`(
  select json_build_object('id', id, 'name', name, 'isActive', status = 'active') from members where id = ${peerId}
)`;

const unreadMessages = sql`
  select from chat_messages
  where thread.last_sequence > thread.last_read_sequence
    and thread_id = thread.id and sequence > thread.last_read_sequence
    and author_id is distinct from thread.member_id and type <> 'activity' and deleted_at is null
  order by sequence limit ${MAX_UNREAD_COUNT}`;

const threadColumns = sql`
  thread.id, thread.kind, thread.name, thread.is_muted, thread.last_sequence, thread.last_read_sequence,
  thread.last_message_at, ${threadPeer} as peer,
  (select count(*)::integer from (${unreadMessages}) unread) as unread_count,
  ${buildMessagePreview('thread.id', 'thread.last_sequence')} as last_message`;

/** The actor's threads, each with the actor's membership. It ends in a WHERE clause that the caller can extend. */
export function buildOwnThreads({ companyId, actor }: QueryContext): RawBuilder<unknown> {
  return sql`
    select * from (
      select chat_threads.*, member_id, last_read_sequence, is_muted
      from chat_thread_members join chat_threads on chat_threads.id = thread_id
    ) thread
    where company_id = ${companyId} and member_id = ${actor.id}`;
}

function buildListFilters({ cursorValue, cursorId, term }: Placeholders<ListInput>): RawBuilder<unknown>[] {
  // Until its first message, a direct thread is listed only for the member who opened it.
  const filters = [sql`(last_sequence > 0 or created_by = member_id)`];
  if (cursorId) filters.push(sql`(last_message_at, id) < (${cursorValue}, ${cursorId})`);
  if (term) {
    const title = sql`coalesce(thread.name, (select name from members where id = ${peerId}))`;
    filters.push(buildTextMatch(sql<string>`normalize_search_text(${title})`, term));
  }
  return filters;
}

const buildJsonPage = createJsonPageBuilder(chatThreadSchema);

const pageQuery = new PreparedQuery((context, input: Placeholders<ListInput>, limit: number) => {
  const query = sql<ChatThread>`(
    select ${threadColumns}
    from (
      ${buildOwnThreads(context)} and ${sql.join(buildListFilters(input), sql` and `)}
      order by last_message_at desc, id desc limit ${sql.lit(limit + 1)}
    ) thread
    order by last_message_at desc, id desc
  )`;
  return buildJsonPage(query, limit);
});

/** Latest activity first. `term` matches a group's name or the other member's. */
export async function selectChatThreadPage(
  context: RequestContext,
  { cursor, limit, term }: PageQuery & { term?: string },
): Promise<JsonPage<ChatThread>> {
  const input = { term, ...decodeKeysetCursor(cursor, timeCursorSchema) };
  const pageRow = await pageQuery.executeTakeFirstOrThrow(context, input, limit);
  return createJsonPage(pageRow, ({ lastMessageAt, id }) => [lastMessageAt, id]);
}

const detailQuery = new PreparedQuery(
  (context, { threadId }: Placeholders<{ threadId: string }>) => sql<ChatThreadDetail>`
    select ${threadColumns}, thread.created_by, (
      select json_agg(json_build_object(
        'id', members.id, 'name', members.name, 'isActive', members.status = 'active',
        'joinedSequence', membership.joined_sequence, 'lastReadSequence', membership.last_read_sequence
      ) order by members.name, members.id)
      from chat_thread_members membership join members on members.id = membership.member_id
      where membership.thread_id = thread.id
    ) as members
    from (${buildOwnThreads(context)} and id = ${threadId}) thread
  `,
);

export function findChatThreadDetail(context: RequestContext, threadId: string): Promise<ChatThreadDetail | undefined> {
  return detailQuery.executeTakeFirst(context, { threadId });
}

export async function selectChatCounts(context: RequestContext): Promise<ChatCounts> {
  const { rows } = await sql<ChatCounts>`
    select count(*)::integer as unread
    from (
      select from (${buildOwnThreads(context)} and not is_muted) thread, lateral (${unreadMessages}) message
      limit ${MAX_UNREAD_COUNT}
    ) unread
  `.execute(context.database);
  return rows[0] ?? { unread: 0 };
}
