import { type Insertable, type Selectable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import { type Context, getActorMemberId } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery, type QueryContext } from '../../infrastructure/database/prepared-query.ts';
import type { ChatThreads, DB } from '../../infrastructure/database/schema.generated.ts';

const threadColumns = ['id', 'kind', 'name', 'createdBy', 'lastSequence', 'lastNotifiedSequence'] as const;

export type ChatThreadRow = Pick<Selectable<ChatThreads>, (typeof threadColumns)[number]> & { memberIds: string[] };

const memberIds = sql<string[]>`list_chat_member_ids(chat_threads.id)`;

function buildThreadQuery(context: QueryContext): SelectQueryBuilder<DB, 'chatThreads', ChatThreadRow> {
  return context.database
    .selectFrom('chatThreads')
    .select([...threadColumns, memberIds.as('memberIds')])
    .where('companyId', '=', context.companyId);
}

export function findChatThreadRow(context: Context, threadId: string): Promise<ChatThreadRow | undefined> {
  return buildThreadQuery(context).where('id', '=', threadId).executeTakeFirst();
}

const lockingQuery = new PreparedQuery((context, { threadId }: Placeholders<{ threadId: string }>) =>
  buildThreadQuery(context).where('id', '=', threadId).forNoKeyUpdate(),
);

export function findChatThreadForUpdate(context: Context, threadId: string): Promise<ChatThreadRow | undefined> {
  return lockingQuery.executeTakeFirst(context, { threadId });
}

export function selectDirectThread(context: Context, directMemberIds: string[]): Promise<ChatThreadRow> {
  return buildThreadQuery(context)
    .where(sql<boolean>`direct_member_ids = ${directMemberIds}`)
    .executeTakeFirstOrThrow();
}

/** Returns undefined when the id is taken or the pair already has a thread. */
export function insertChatThread(
  context: Context,
  values: Pick<Insertable<ChatThreads>, 'id' | 'kind' | 'name' | 'directMemberIds'>,
): Promise<ChatThreadRow | undefined> {
  const createdAt = context.clock.now();
  const createdBy = getActorMemberId(context);
  return context.database
    .insertInto('chatThreads')
    .values({ ...values, companyId: context.companyId, createdBy, createdAt, lastMessageAt: createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning([...threadColumns, memberIds.as('memberIds')])
    .executeTakeFirst();
}

const threadUpdate = new PreparedQuery(
  (context, { threadId, ...values }: Placeholders<{ threadId: string } & Updateable<ChatThreads>>) =>
    context.database
      .updateTable('chatThreads')
      .set(values)
      .where('companyId', '=', context.companyId)
      .where('id', '=', threadId),
);

export function updateChatThreadRow(context: Context, threadId: string, values: Updateable<ChatThreads>): void {
  threadUpdate.executeDeferred(context, { threadId, ...values });
}

export async function deleteChatThreadRow({ database, companyId }: Context, threadId: string): Promise<void> {
  await database.deleteFrom('chatThreads').where('companyId', '=', companyId).where('id', '=', threadId).execute();
}
