import { sql } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import { buildConversationViewQuery } from '../conversations/conversation-view.repository.ts';
import type { Conversation } from '../conversations/conversations.schemas.ts';
import type { TimelineEntry } from './contact-activity.schemas.ts';
import { contactDataSources } from './contact-data-sources.ts';

export async function selectTimelinePage(
  context: Context,
  contactId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<TimelineEntry>> {
  const sourceQueries = contactDataSources.flatMap((source) => source.buildTimelineQuery?.(contactId) ?? []);
  const isAfterCursor = cursor
    ? sql`(occurred_at, id) < (${sql.join(decodeCursor(cursor, timeCursorSchema))})`
    : sql`true`;

  const { rows } = await sql<{ id: string; occurredAt: Date; fields: TimelineEntry }>`
    select * from (${sql.join(sourceQueries, sql` union all `)}) entries (id, occurred_at, fields)
    where ${isAfterCursor} and exists (select from contacts where id = ${contactId} and company_id = ${context.companyId})
    order by occurred_at desc, id desc
    limit ${sql.lit(limit + 1)}
  `.execute(context.database);
  const entries = rows.map(({ fields, ...sortKey }) => ({ ...fields, ...sortKey }));
  return createPage(entries, limit, ({ occurredAt, id }) => [occurredAt, id]);
}

export async function selectContactConversationPage(
  context: RequestContext,
  contactId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Conversation>> {
  let query = buildConversationViewQuery(context)
    .where('conversations.contactId', '=', contactId)
    .orderBy('conversations.lastMessageAt', 'desc')
    .orderBy('conversations.id', 'desc');
  if (cursor) {
    const [lastMessageAt, id] = decodeCursor(cursor, timeCursorSchema);
    query = query.where(sql<boolean>`(conversations.last_message_at, conversations.id) < (${lastMessageAt}, ${id})`);
  }
  const rows = await query.limit(sql.lit(limit + 1)).execute();
  return createPage(rows, limit, ({ lastMessageAt, id }) => [lastMessageAt, id]);
}
