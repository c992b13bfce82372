import { type Insertable, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { precompileColumns } from '../../infrastructure/database/precompile-columns.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import type { CustomerMessages, DB } from '../../infrastructure/database/schema.generated.ts';
import { createPage, decodeSequenceCursor, type Page } from '../../infrastructure/http/pagination.ts';
import { attachmentsColumn } from '../files/files.repository.ts';
import type { CustomerMessage, MessagePageQuery } from './messages.schemas.ts';

type NewMessageRow = Omit<Insertable<CustomerMessages>, 'companyId'>;

interface MessagePageInput {
  conversationId: string;
  cursorSequence?: number;
  maxSequence?: number;
}

const quoteJson = sql<CustomerMessage['quote']>`json_build_object(
  'sequence', quoted.sequence,
  'direction', quoted.direction,
  'authorName', (select name from members where members.id = quoted.author_id),
  'preview', left(quoted.body, 140),
  'isDeleted', quoted.deleted_at is not null
)`;

// A quote is read from the quoted row, so deleting a message leaves no copy of its text.
const quote = sql<CustomerMessage['quote']>`case when customer_messages.quoted_sequence is not null then (
  select ${quoteJson} from customer_messages quoted
  where quoted.conversation_id = customer_messages.conversation_id
    and quoted.sequence = customer_messages.quoted_sequence
) end`;

const messageColumns = precompileColumns([
  'id',
  'conversationId',
  'sequence',
  'version',
  'direction',
  'authorId',
  sql<string | null>`(select name from members where members.id = customer_messages.author_id)`.as('authorName'),
  'body',
  attachmentsColumn,
  quote.as('quote'),
  'deliveryState',
  'failureReason',
  sql<CustomerMessage['details']>`details`.as('details'),
  'isAutomatic',
  'sentAt',
  'deliveredAt',
  'readAt',
  'deletedAt',
]);

function buildMessageQuery(context: QueryContext): SelectQueryBuilder<DB, 'customerMessages', CustomerMessage> {
  return context.database
    .selectFrom('customerMessages')
    .select(messageColumns)
    .where('companyId', '=', context.companyId);
}

const messageQuery = new PreparedQuery((context, { messageId }: Placeholders<{ messageId: string }>) =>
  buildMessageQuery(context).where('id', '=', messageId),
);

export function findMessage(context: Context, messageId: string): Promise<CustomerMessage | undefined> {
  return messageQuery.executeTakeFirst(context, { messageId });
}

const externalIdQuery = new PreparedQuery((context, input: Placeholders<{ channelId: string; externalId: string }>) =>
  buildMessageQuery(context).where('channelId', '=', input.channelId).where('externalId', '=', input.externalId),
);

export function findMessageByExternalId(
  context: Context,
  channelId: string,
  externalId: string,
): Promise<CustomerMessage | undefined> {
  return externalIdQuery.executeTakeFirst(context, { channelId, externalId });
}

/** Returns the newest reply after `afterSequence` that another member wrote and the customer can receive. */
export function findColleagueReply(
  context: Context,
  conversationId: string,
  afterSequence: number,
): Promise<CustomerMessage | undefined> {
  return buildMessageQuery(context)
    .where('conversationId', '=', conversationId)
    .where('sequence', '>', afterSequence)
    .where('authorId', '<>', context.actor.id)
    .where('deliveryState', '<>', 'failed')
    .where('deletedAt', 'is', null)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
}

const pageQuery = new PreparedQuery((context, input: Placeholders<MessagePageInput>, limit: number) => {
  let query = buildMessageQuery(context).where('conversationId', '=', input.conversationId);
  if (input.cursorSequence) query = query.where('sequence', '<', input.cursorSequence);
  if (input.maxSequence) query = query.where('sequence', '<=', input.maxSequence);
  return query.orderBy('sequence', 'desc').limit(sql.lit(limit + 1));
});

/** Newest first; each further page goes back in time. */
export async function selectMessagePage(
  context: Context,
  conversationId: string,
  { cursor, limit, maxSequence }: MessagePageQuery,
): Promise<Page<CustomerMessage>> {
  const input = { conversationId, cursorSequence: decodeSequenceCursor(cursor), maxSequence };
  return createPage(await pageQuery.execute(context, input, limit), limit, ({ sequence }) => [sequence]);
}

const messageInsert = new PreparedQuery(({ database, companyId }, values: Placeholders<NewMessageRow>) =>
  database.insertInto('customerMessages').values({ ...values, companyId }),
);

/** See `deferQuery`. `externalId` is the channel's id for a customer's message. */
export function insertMessage(
  context: Context,
  channelId: string,
  message: CustomerMessage,
  externalId?: string,
): void {
  messageInsert.executeDeferred(context, {
    channelId,
    externalId,
    id: message.id,
    conversationId: message.conversationId,
    sequence: message.sequence,
    direction: message.direction,
    authorId: message.authorId,
    body: message.body,
    attachments: JSON.stringify(message.attachments),
    quotedSequence: message.quote?.sequence ?? null,
    deliveryState: message.deliveryState,
    details: JSON.stringify(message.details),
    isAutomatic: message.isAutomatic,
    sentAt: message.sentAt,
  });
}

export async function selectQuote(
  context: Context,
  conversationId: string,
  sequence: number,
): Promise<CustomerMessage['quote']> {
  const row = await context.database
    .selectFrom('customerMessages as quoted')
    .select(quoteJson.as('quote'))
    .where((where) => where.and({ companyId: context.companyId, conversationId, sequence }))
    .executeTakeFirstOrThrow();
  return row.quote;
}

/** Returns the replies that the customer had not read before. */
export function updateRepliesAsRead(
  context: Context,
  conversationId: string,
  lastReadSequence: number,
): Promise<CustomerMessage[]> {
  const now = context.clock.now();
  return context.database
    .updateTable('customerMessages')
    .set({ readAt: now, deliveredAt: sql`coalesce(delivered_at, ${now})`, version: sql`version + 1` })
    .where('companyId', '=', context.companyId)
    .where('conversationId', '=', conversationId)
    .where('direction', '=', 'out')
    .where('sequence', '<=', lastReadSequence)
    .where('readAt', 'is', null)
    .returning(messageColumns)
    .execute();
}

export function updateMessageAsDeleted(context: Context, messageId: string): Promise<CustomerMessage> {
  return context.database
    .updateTable('customerMessages')
    .set({
      body: '',
      attachments: '[]',
      quotedSequence: null,
      deletedAt: context.clock.now(),
      version: sql`version + 1`,
    })
    .where('companyId', '=', context.companyId)
    .where('id', '=', messageId)
    .returning(messageColumns)
    .executeTakeFirstOrThrow();
}

/** The new version makes clients replace their cached copy of the quote. */
export function incrementQuotingMessageVersions(
  context: Context,
  quotedMessage: CustomerMessage,
): Promise<CustomerMessage[]> {
  return context.database
    .updateTable('customerMessages')
    .set({ version: sql`version + 1` })
    .where('companyId', '=', context.companyId)
    .where('conversationId', '=', quotedMessage.conversationId)
    .where('quotedSequence', '=', quotedMessage.sequence)
    .returning(messageColumns)
    .execute();
}

/** Selects the sequence of the latest customer message that reopened the closed conversation, or 0. */
function buildReopeningSequence(conversationId: string): RawBuilder<number> {
  return sql<number>`coalesce((
    select message.sequence from domain_events received
    join customer_messages message on message.id = (received.data ->> 'messageId')::uuid
    where received.entity_id = ${conversationId} and received.type = 'conversation.message_received'
      and received.sequence > (
        select max(sequence) from domain_events
        where entity_id = ${conversationId} and actor_type = 'contact' and data ->> 'previousStatus' = 'closed'
      )
    order by received.sequence limit 1
  ), 0)`;
}

/** Matches a member's reply that the customer can have, which includes an unconfirmed one. */
export const isValidReply = sql<boolean>`(
  author_id is not null and deleted_at is null and (delivery_state <> 'failed' or failure_reason = 'unconfirmed')
)`;

/** Returns the first customer message, from their latest reopening on, that no valid reply follows. */
export function findFirstUnansweredMessage(
  context: Context,
  conversationId: string,
): Promise<CustomerMessage | undefined> {
  const lastReplySequence = sql<number>`(
    select coalesce(max(sequence), 0) from customer_messages
    where conversation_id = ${conversationId} and ${isValidReply}
  )`;
  return buildMessageQuery(context)
    .where('conversationId', '=', conversationId)
    .where('direction', '=', 'in')
    .where('sequence', '>', lastReplySequence)
    .where('sequence', '>=', buildReopeningSequence(conversationId))
    .orderBy('sequence')
    .limit(1)
    .executeTakeFirst();
}
