import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { hideJoinedTables } from '../../infrastructure/database/hide-joined-tables.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { createPage, decodeCursor, type Page, sequenceCursorSchema } from '../../infrastructure/http/pagination.ts';
import { selectNewestMatchIds } from '../../infrastructure/search/newest-matches.repository.ts';
import { buildTextMatch } from '../../infrastructure/search/text-match.repository.ts';
import type { MessageMatch, NoteMatch, SearchQuery } from './search.schemas.ts';

type MessageMatchRow = Omit<MessageMatch, 'excerpt'> & { body: string };
type NoteMatchRow = Omit<NoteMatch, 'excerpt'> & { body: string };

/** Excludes the rows of deleted contacts. `parentId` is the id of a row's conversation or contact. */
function buildVisibleParentFilter(context: Context, parentId: RawBuilder<string>): RawBuilder<boolean> {
  // NOT IN hashes the few deleted ids once, where a join would look up the contact of every match.
  return sql`${parentId} not in (
    with deleted_contacts as (select id from contacts where company_id = ${context.companyId} and deleted_at is not null)
    select id from deleted_contacts
    union all
    select id from conversations where contact_id in (select id from deleted_contacts)
  )`;
}

function buildMessageMatchQuery(context: Context): SelectQueryBuilder<DB, 'customerMessages', MessageMatchRow> {
  const query = context.database
    .selectFrom('customerMessages')
    .innerJoin('conversations', 'conversations.id', 'customerMessages.conversationId')
    .innerJoin('contacts', 'contacts.id', 'conversations.contactId')
    .leftJoin('members', 'members.id', 'customerMessages.authorId')
    .select([
      'customerMessages.id',
      'customerMessages.conversationId',
      'customerMessages.sequence',
      'customerMessages.authorId',
      'customerMessages.body',
      'customerMessages.sentAt',
      'conversations.channel',
      'conversations.contactId',
      'contacts.name as contactName',
      'members.name as authorName',
    ])
    // Filtering the conversation's company keeps the company-wide message indexes out of the plan.
    .where('conversations.companyId', '=', context.companyId);
  return hideJoinedTables<'customerMessages', MessageMatchRow>(query);
}

export async function selectMessageMatchPage(context: Context, query: SearchQuery): Promise<Page<MessageMatchRow>> {
  const { items: messageIds, nextCursor } = await selectNewestMatchIds(context, {
    ...query,
    table: 'customerMessages',
    timeColumn: 'sentAt',
    filter: buildVisibleParentFilter(context, sql`conversation_id`),
  });
  const items = await buildMessageMatchQuery(context)
    .where(sql<boolean>`customer_messages.id = any(${messageIds})`)
    .orderBy('customerMessages.sentAt', 'desc')
    .orderBy('customerMessages.id', 'desc')
    .execute();
  return { items, nextCursor };
}

export async function selectThreadMatchPage(
  context: Context,
  conversationId: string,
  { term, cursor, limit }: SearchQuery,
): Promise<Page<MessageMatchRow>> {
  let query = buildMessageMatchQuery(context)
    .where('customerMessages.conversationId', '=', conversationId)
    .where(buildTextMatch('customerMessages.searchText', term))
    .orderBy('customerMessages.sequence', 'desc');
  if (cursor) query = query.where('customerMessages.sequence', '<', decodeCursor(cursor, sequenceCursorSchema)[0]);
  return createPage(await query.limit(limit + 1).execute(), limit, ({ sequence }) => [sequence]);
}

export async function selectNoteMatchPage(context: Context, query: SearchQuery): Promise<Page<NoteMatchRow>> {
  const { items: noteIds, nextCursor } = await selectNewestMatchIds(context, {
    ...query,
    table: 'notes',
    timeColumn: 'createdAt',
    filter: buildVisibleParentFilter(context, sql`coalesce(conversation_id, contact_id)`),
  });
  const items = await context.database
    .selectFrom('notes')
    .leftJoin('conversations', 'conversations.id', 'notes.conversationId')
    .innerJoin('contacts', (join) =>
      join.on(sql<boolean>`contacts.id = coalesce(notes.contact_id, conversations.contact_id)`),
    )
    .leftJoin('members', 'members.id', 'notes.authorId')
    .select([
      'notes.id',
      'notes.conversationId',
      'notes.authorId',
      'notes.body',
      'contacts.id as contactId',
      'contacts.name as contactName',
      'members.name as authorName',
    ])
    .where('contacts.companyId', '=', context.companyId)
    .where(sql<boolean>`notes.id = any(${noteIds})`)
    .orderBy('notes.createdAt', 'desc')
    .orderBy('notes.id', 'desc')
    .execute();
  return { items, nextCursor };
}
