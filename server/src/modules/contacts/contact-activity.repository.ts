import { sql } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import {
  createPage,
  decodeCursor,
  decodeKeysetCursor,
  type KeysetCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import { buildConversationViewQuery } from '../conversations/conversation-view.repository.ts';
import type { Conversation } from '../conversations/conversations.schemas.ts';
import type { TimelineEntry } from './contact-activity.schemas.ts';
import { contactDataSources } from './contact-data-sources.ts';

type TimelineInput = KeysetCursor<Date> & { contactId: string };

const timelineQuery = new PreparedQuery(({ companyId }, input: Placeholders<TimelineInput>, limit: number) => {
  const { contactId, cursorValue, cursorId } = input;
  const sourceQueries = contactDataSources.flatMap((source) => source.buildTimelineQuery?.(contactId) ?? []);
  const isAfterCursor = cursorId ? sql`(occurred_at, id) < (${cursorValue}, ${cursorId})` : sql`true`;
  return sql<{ id: string; occurredAt: Date; fields: TimelineEntry }>`
    select * from (${sql.join(sourceQueries, sql` union all `)}) entries (id, occurred_at, fields)
    where ${isAfterCursor} and exists (select from contacts where id = ${contactId} and company_id = ${companyId})
    order by occurred_at desc, id desc
    limit ${sql.lit(limit + 1)}`;
});

export async function selectTimelinePage(
  context: Context,
  contactId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<TimelineEntry>> {
  const input = { contactId, ...decodeKeysetCursor(cursor, timeCursorSchema) };
  const rows = await timelineQuery.execute(context, input, limit);
  const entries = rows.map(({ id, occurredAt, fields }) => Object.assign(fields, { id, occurredAt }));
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
