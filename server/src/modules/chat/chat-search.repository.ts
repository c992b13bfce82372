import { sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import type { Page } from '../../infrastructure/http/pagination.ts';
import { selectNewestMatchIds } from '../../infrastructure/search/newest-matches.repository.ts';
import type { SearchQuery } from '../search/search.schemas.ts';
import { authorNameColumn } from './chat-message-view.repository.ts';
import { buildOwnThreads, threadPeer } from './chat-thread-view.repository.ts';
import type { ChatMessageMatch } from './chat-threads.schemas.ts';

type MatchRow = Omit<ChatMessageMatch, 'excerpt'> & { body: string };

/** The newest messages in the actor's threads whose text or file name contains the term. */
export async function selectChatMatchPage(context: RequestContext, query: SearchQuery): Promise<Page<MatchRow>> {
  const { items: messageIds, nextCursor } = await selectNewestMatchIds(context, {
    ...query,
    table: 'chatMessages',
    timeColumn: 'createdAt',
    scope: {
      column: 'threadId',
      ids: sql`select thread_id from chat_thread_members where member_id = ${context.actor.id}`,
    },
  });
  const { rows } = await sql<MatchRow>`
    select id, sequence, author_id, ${authorNameColumn}, created_at,
      concat_ws(' · ', nullif(body, ''), case when type = 'file' then attachments -> 0 ->> 'name' end) as body,
      (
        select json_build_object('id', thread.id, 'kind', thread.kind, 'name', thread.name, 'peer', ${threadPeer})
        from (${buildOwnThreads(context)} and id = chat_messages.thread_id) thread
      ) as thread
    from chat_messages
    where company_id = ${context.companyId} and id = any(${messageIds})
    order by array_position(${messageIds}::uuid[], id)
  `.execute(context.database);
  return { items: rows, nextCursor };
}
