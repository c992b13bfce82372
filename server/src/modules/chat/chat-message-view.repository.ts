import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { precompileColumns } from '../../infrastructure/database/precompile-columns.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { createPage, decodeSequenceCursor, type Page } from '../../infrastructure/http/pagination.ts';
import { attachmentsColumn } from '../files/files.repository.ts';
import type { MessagePageQuery } from '../messages/messages.schemas.ts';
import type { ChatMessage, ChatMessagePreview } from './chat-messages.schemas.ts';

type MessageQuery = SelectQueryBuilder<DB, 'chatMessages', ChatMessage>;

interface PageInput {
  threadId: string;
  cursorSequence?: number;
  maxSequence?: number;
}

interface PageOptions {
  limit: number;
  hasFiles?: true;
}

function getAuthorNameSql(tableAlias: string): string {
  return `coalesce(
    (select name from members where members.id = ${tableAlias}.author_id),
    (select name from automations where automations.id = ${tableAlias}.automation_id)
  )`;
}

/** A quote or list preview is read from the message's row, so deleting the message leaves no copy of its text. */
export function buildMessagePreview(
  threadIdColumn: string,
  sequenceColumn: string,
): RawBuilder<ChatMessagePreview | null> {
  return sql.raw(`case when ${sequenceColumn} is not null then (
    select json_build_object(
      'sequence', source.sequence,
      'type', source.type,
      'authorId', source.author_id,
      'authorName', ${getAuthorNameSql('source')},
      'details', source.details,
      'text', left(case
        when source.body = '' and source.type = 'file' then coalesce(source.attachments -> 0 ->> 'name', '')
        else source.body
      end, 140),
      'durationSec', source.attachments -> 0 -> 'durationSec',
      'isDeleted', source.deleted_at is not null
    )
    from chat_messages source
    where source.thread_id = ${threadIdColumn} and source.sequence = ${sequenceColumn}
  ) end`);
}

const reactions = sql<ChatMessage['reactions']>`(
  select coalesce(json_agg(json_build_object('memberId', member_id, 'emoji', emoji) order by reaction.created_at), '[]')
  from chat_reactions reaction
  where reaction.thread_id = chat_messages.thread_id and reaction.sequence = chat_messages.sequence
)`;

export const authorNameColumn = sql.raw<string | null>(getAuthorNameSql('chat_messages')).as('authorName');

export const chatMessageColumns = precompileColumns([
  'id',
  'threadId',
  'sequence',
  'version',
  'type',
  'authorId',
  authorNameColumn,
  'body',
  attachmentsColumn,
  sql<ChatMessage['mentions']>`mentions`.as('mentions'),
  sql<ChatMessage['details']>`details`.as('details'),
  reactions.as('reactions'),
  buildMessagePreview('chat_messages.thread_id', 'chat_messages.quoted_sequence').as('quote'),
  'createdAt',
  'deletedAt',
]);

function buildMessageQuery(context: QueryContext): MessageQuery {
  return context.database
    .selectFrom('chatMessages')
    .select(chatMessageColumns)
    .where('companyId', '=', context.companyId);
}

export function findChatMessage(context: Context, messageId: string): Promise<ChatMessage | undefined> {
  return buildMessageQuery(context).where('id', '=', messageId).executeTakeFirst();
}

const pageQuery = new PreparedQuery((context, input: Placeholders<PageInput>, { limit, hasFiles }: PageOptions) => {
  const isThreadMember = sql<boolean>`exists (
    select from chat_thread_members where thread_id = ${input.threadId} and member_id = ${context.actor.id}
  )`;
  let query = buildMessageQuery(context).where('threadId', '=', input.threadId).where(isThreadMember);
  if (input.cursorSequence) query = query.where('sequence', '<', input.cursorSequence);
  if (input.maxSequence) query = query.where('sequence', '<=', input.maxSequence);
  if (hasFiles) query = query.where(sql<boolean>`type in ('image', 'file') and attachments <> '[]'`);
  return query.orderBy('sequence', 'desc').limit(sql.lit(limit + 1));
});

/** Newest first. The page is empty unless the actor is a member of the thread. */
export async function selectChatMessagePage(
  context: Context,
  threadId: string,
  { cursor, limit, maxSequence, hasFiles }: MessagePageQuery & PageOptions,
): Promise<Page<ChatMessage>> {
  const input = { threadId, cursorSequence: decodeSequenceCursor(cursor), maxSequence };
  return createPage(await pageQuery.execute(context, input, { limit, hasFiles }), limit, ({ sequence }) => [sequence]);
}
