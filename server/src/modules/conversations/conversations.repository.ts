import { type Insertable, type Selectable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { precompileColumns } from '../../infrastructure/database/precompile-columns.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import type { Conversations, DB } from '../../infrastructure/database/schema.generated.ts';

/** A stored conversation, with the address of the one identity that receives its replies. */
export type ConversationRow = Selectable<Conversations> & {
  identityExternalId: string;
  isChannelDisconnected: boolean;
};

const identityExternalId = sql<string>`(
  select external_id from contact_identities where contact_identities.id = conversations.identity_id
)`.as('identityExternalId');

const isChannelDisconnected = sql<boolean>`(
  select disconnected_at is not null from channels where channels.id = conversations.channel_id
)`.as('isChannelDisconnected');

const derivedColumns = precompileColumns([identityExternalId, isChannelDisconnected]);

function buildRowQuery(context: QueryContext): SelectQueryBuilder<DB, 'conversations', ConversationRow> {
  return context.database
    .selectFrom('conversations')
    .selectAll()
    .select(derivedColumns)
    .where('companyId', '=', context.companyId);
}

const rowQuery = new PreparedQuery((context, { conversationId }: Placeholders<{ conversationId: string }>) =>
  buildRowQuery(context).where('id', '=', conversationId),
);

export function findConversationRow(context: Context, conversationId: string): Promise<ConversationRow | undefined> {
  return rowQuery.executeTakeFirst(context, { conversationId });
}

const lockingQuery = new PreparedQuery((context, { conversationId }: Placeholders<{ conversationId: string }>) =>
  buildRowQuery(context).where('id', '=', conversationId).forNoKeyUpdate(),
);

export function findConversationForUpdate(
  context: Context,
  conversationId: string,
): Promise<ConversationRow | undefined> {
  return lockingQuery.executeTakeFirst(context, { conversationId });
}

const latestLockingQuery = new PreparedQuery(
  (context, input: Placeholders<{ channelId: string; identityId: string }>) =>
    buildRowQuery(context)
      .where('identityId', '=', input.identityId)
      .where('channelId', '=', input.channelId)
      .orderBy('lastMessageAt', 'desc')
      .limit(sql.lit(1))
      .forNoKeyUpdate(),
);

export function findLatestConversationForUpdate(
  context: Context,
  channelId: string,
  identityId: string,
): Promise<ConversationRow | undefined> {
  return latestLockingQuery.executeTakeFirst(context, { channelId, identityId });
}

export function selectUnfinishedConversationsForUpdate(
  context: Context,
  assigneeId: string,
): Promise<ConversationRow[]> {
  return buildRowQuery(context)
    .where('assigneeId', '=', assigneeId)
    .where('status', 'in', ['open', 'snoozed'])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function insertConversation(
  context: Context,
  values: Omit<Insertable<Conversations>, 'companyId' | 'createdAt' | 'lastMessageAt'>,
): Promise<ConversationRow> {
  const now = context.clock.now();
  return context.database
    .insertInto('conversations')
    .values({ ...values, companyId: context.companyId, createdAt: now, lastMessageAt: now })
    .returningAll()
    .returning(derivedColumns)
    .executeTakeFirstOrThrow();
}

export function updateConversationRow(
  context: Context,
  conversationId: string,
  values: Updateable<Conversations>,
): Promise<ConversationRow> {
  return context.database
    .updateTable('conversations')
    .set(values)
    .where('companyId', '=', context.companyId)
    .where('id', '=', conversationId)
    .returningAll()
    .returning(derivedColumns)
    .executeTakeFirstOrThrow();
}

const columnsUpdate = new PreparedQuery(
  (context, { conversationId, ...values }: Placeholders<{ conversationId: string } & Updateable<Conversations>>) =>
    context.database
      .updateTable('conversations')
      .set(values)
      .where('companyId', '=', context.companyId)
      .where('id', '=', conversationId),
);

/** Cheaper than `updateConversationRow` for a caller that does not need the updated row. */
export function setConversationColumns(
  context: Context,
  conversationId: string,
  values: Updateable<Conversations>,
): void {
  columnsUpdate.executeDeferred(context, { conversationId, ...values });
}
