import { type Insertable, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { CustomerMessages, DB } from '../../infrastructure/database/schema.generated.ts';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  sequenceCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import type { CustomerMessage } from './messages.schemas.ts';

export type NewMessageRow = Omit<Insertable<CustomerMessages>, 'companyId'>;

const messageColumns = [
  'id',
  'conversationId',
  'sequence',
  'version',
  'direction',
  'authorId',
  sql<string | null>`(select name from members where members.id = customer_messages.author_id)`.as('authorName'),
  'body',
  'deliveryState',
  'sentAt',
  'deliveredAt',
  'readAt',
] as const;

function buildMessageQuery(context: Context): SelectQueryBuilder<DB, 'customerMessages', CustomerMessage> {
  return context.database
    .selectFrom('customerMessages')
    .select(messageColumns)
    .where('companyId', '=', context.companyId);
}

export function findMessage(context: Context, messageId: string): Promise<CustomerMessage | undefined> {
  return buildMessageQuery(context).where('id', '=', messageId).executeTakeFirst();
}

export function findMessageByExternalId(
  context: Context,
  channelId: string,
  externalId: string,
): Promise<CustomerMessage | undefined> {
  return buildMessageQuery(context)
    .where('channelId', '=', channelId)
    .where('externalId', '=', externalId)
    .executeTakeFirst();
}

/** Newest first; each further page goes back in time. */
export async function selectMessagePage(
  context: Context,
  conversationId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<CustomerMessage>> {
  let query = buildMessageQuery(context).where('conversationId', '=', conversationId).orderBy('sequence', 'desc');
  if (cursor) query = query.where('sequence', '<', decodeCursor(cursor, sequenceCursorSchema)[0]);
  return createPage(await query.limit(limit + 1).execute(), limit, ({ sequence }) => [sequence]);
}

export function insertMessage(context: Context, values: NewMessageRow): Promise<CustomerMessage> {
  return context.database
    .insertInto('customerMessages')
    .values({ ...values, companyId: context.companyId })
    .returning(messageColumns)
    .executeTakeFirstOrThrow();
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
