import { type Expression, type SqlBool, sql, type Updateable } from 'kysely';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import type { ChatMessages } from '../../infrastructure/database/schema.generated.ts';
import { chatMessageColumns } from './chat-message-view.repository.ts';
import type { ChatMessage, ReactionEmoji } from './chat-messages.schemas.ts';

type NewChatMessageRow = Pick<
  ChatMessage,
  'id' | 'threadId' | 'sequence' | 'type' | 'authorId' | 'body' | 'attachments' | 'mentions' | 'details'
> & { quotedSequence: number | null };

const returnedColumns = sql.join(chatMessageColumns);

const messageInsert = new PreparedQuery(
  (context, row: Placeholders<NewChatMessageRow & { automationId: string | null }>) => sql<ChatMessage>`
    with message as (
      insert into chat_messages (
        id, company_id, thread_id, sequence, type, author_id, automation_id, body,
        attachments, mentions, details, quoted_sequence, created_at
      )
      values (
        ${row.id}, ${context.companyId}, ${row.threadId}, ${row.sequence}, ${row.type}, ${row.authorId},
        ${row.automationId}, ${row.body}, ${row.attachments}, ${row.mentions},
        ${row.details}, ${row.quotedSequence}, ${context.clock.now()}
      )
      on conflict (id) do nothing
      returning ${returnedColumns}
    ), thread_update as (
      update chat_threads set last_sequence = message.sequence, last_message_at = message.created_at
      from message where chat_threads.id = message.thread_id
    ), read_state_update as (
      update chat_thread_members membership set last_read_sequence = message.sequence
      from message
      where membership.thread_id = message.thread_id and membership.member_id = message.author_id
        and membership.last_read_sequence = message.sequence - 1
    )
    select * from message
  `,
);

/**
 * One statement inserts the message, advances the thread, and advances the read state of an author who had read
 * everything before it. Returns undefined, and changes nothing, when the id is taken.
 */
export function insertChatMessage(context: Context, row: NewChatMessageRow): Promise<ChatMessage | undefined> {
  const automationId = context.actor.type === 'automation' ? context.actor.id : null;
  return messageInsert.executeTakeFirst(context, { automationId, ...row });
}

/** The new version makes clients replace their cached copy. */
function updateMessages(
  context: Context,
  filter: Expression<SqlBool>,
  values: Updateable<ChatMessages>,
): Promise<ChatMessage[]> {
  return context.database
    .updateTable('chatMessages')
    .set({ ...values, version: sql`version + 1` })
    .where('companyId', '=', context.companyId)
    .where(filter)
    .returning(chatMessageColumns)
    .execute();
}

export async function updateChatMessageRow(
  context: Context,
  messageId: string,
  values: Updateable<ChatMessages> = {},
): Promise<ChatMessage> {
  const [message] = await updateMessages(context, sql`id = ${messageId}`, values);
  if (!message) throw new Error(`Chat message ${messageId} does not exist.`);
  return message;
}

/** The column values that remove a message's content. */
export function buildDeletedValues(context: Context): Updateable<ChatMessages> {
  const deletedAt = context.clock.now();
  return { body: '', attachments: '[]', mentions: '[]', details: '{}', quotedSequence: null, deletedAt };
}

export function incrementQuotingVersions(
  context: Context,
  { threadId, sequence }: ChatMessage,
): Promise<ChatMessage[]> {
  return updateMessages(context, sql`thread_id = ${threadId} and quoted_sequence = ${sequence}`, {});
}

export async function upsertReaction(
  context: RequestContext,
  { threadId, sequence }: ChatMessage,
  emoji: ReactionEmoji,
): Promise<void> {
  const { companyId, actor, clock } = context;
  await context.database
    .insertInto('chatReactions')
    .values({ companyId, threadId, sequence, memberId: actor.id, emoji, createdAt: clock.now() })
    .onConflict((conflict) => conflict.columns(['threadId', 'sequence', 'memberId']).doUpdateSet({ emoji }))
    .execute();
}

/** Without `memberId`, deletes every reaction to the message. */
export async function deleteReactions(
  context: Context,
  { threadId, sequence }: ChatMessage,
  memberId?: string,
): Promise<void> {
  await context.database
    .deleteFrom('chatReactions')
    .where((where) => where.and({ companyId: context.companyId, threadId, sequence, memberId }))
    .execute();
}
