import { type NotNull, sql } from 'kysely';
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
import { buildParentFilter } from '../notes/notes.repository.ts';
import type { ContactOverview, TimelineEntry } from './contact-activity.schemas.ts';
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

export function findContactTotals(
  context: Context,
  contactId: string,
): Promise<Omit<ContactOverview, 'nextFollowUp' | 'undoableMerge'> | undefined> {
  const isContactNote = buildParentFilter({ contactId, conversationId: null });
  return context.database
    .selectFrom('contacts')
    .select([
      sql<number>`(select count(*)::integer from conversations where contact_id = contacts.id)`.as('conversationCount'),
      sql<number>`(select count(*)::integer from notes where ${isContactNote})`.as('noteCount'),
      sql<number>`(
        select count(*)::integer from contacts colleague
        where company_id = contacts.company_id and id <> contacts.id and deleted_at is null and org is not null
          and normalize_search_text(org) = normalize_search_text(contacts.org)
      )`.as('colleagueCount'),
      sql<ContactOverview['channels']>`array(
        select distinct channel::text from contact_identities where contact_id = contacts.id
      )`.as('channels'),
      sql<string[]>`array(
        select unverified_email from contact_identities where contact_id = contacts.id and unverified_email is not null
        except select value from contact_addresses where contact_id = contacts.id
      )`.as('unverifiedEmails'),
    ])
    .where('companyId', '=', context.companyId)
    .where('id', '=', contactId)
    .executeTakeFirst();
}

export function findNextFollowUp(
  context: Context,
  contactId: string,
): Promise<ContactOverview['nextFollowUp'] | undefined> {
  return context.database
    .selectFrom('conversations')
    .leftJoin('members', 'members.id', 'conversations.assigneeId')
    .select(['conversations.id as conversationId', 'followUpAt', 'members.name as assigneeName'])
    .where('conversations.companyId', '=', context.companyId)
    .where('contactId', '=', contactId)
    .where('followUpAt', 'is not', null)
    .where('conversations.status', '<>', 'closed')
    .orderBy('followUpAt')
    .limit(1)
    .$narrowType<{ followUpAt: NotNull }>()
    .executeTakeFirst();
}
