import { type Insertable, type Selectable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import type { Context, UnscopedContext } from '../../infrastructure/context.ts';
import type { Channels, ChannelType, DB } from '../../infrastructure/database/schema.generated.ts';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../../infrastructure/http/pagination.ts';

export type ChannelRow = Selectable<Channels>;

function buildChannelQuery(context: Context): SelectQueryBuilder<DB, 'channels', ChannelRow> {
  return context.database.selectFrom('channels').selectAll().where('companyId', '=', context.companyId);
}

function buildActiveChannelQuery(context: UnscopedContext): SelectQueryBuilder<DB, 'channels', ChannelRow> {
  return context.database.selectFrom('channels').selectAll().where('disconnectedAt', 'is', null);
}

export function insertChannel(
  context: Context,
  values: Omit<Insertable<Channels>, 'companyId' | 'createdAt'>,
): Promise<ChannelRow> {
  return context.database
    .insertInto('channels')
    .values({ ...values, companyId: context.companyId, createdAt: context.clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findChannelByWidgetKey(context: UnscopedContext, widgetKey: string): Promise<ChannelRow | undefined> {
  return buildActiveChannelQuery(context).where('widgetKey', '=', widgetKey).executeTakeFirst();
}

/** For a webhook, whose caller is authenticated with the returned channel's credentials. */
export function findActiveChannel(
  context: UnscopedContext,
  type: ChannelType,
  channelId: string,
): Promise<ChannelRow | undefined> {
  return buildActiveChannelQuery(context).where('type', '=', type).where('id', '=', channelId).executeTakeFirst();
}

export function findChannelRow(context: Context, channelId: string): Promise<ChannelRow | undefined> {
  return buildChannelQuery(context).where('id', '=', channelId).executeTakeFirst();
}

export function findChannelForUpdate(context: Context, channelId: string): Promise<ChannelRow | undefined> {
  return buildChannelQuery(context).where('id', '=', channelId).forNoKeyUpdate().executeTakeFirst();
}

export function updateChannelRow(
  context: Context,
  channelId: string,
  values: Updateable<Channels>,
): Promise<ChannelRow> {
  return context.database
    .updateTable('channels')
    .set(values)
    .where('companyId', '=', context.companyId)
    .where('id', '=', channelId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function selectChannelPage(context: Context, { cursor, limit }: PageQuery): Promise<Page<ChannelRow>> {
  let query = buildChannelQuery(context).orderBy('createdAt').orderBy('id');
  if (cursor) {
    const [createdAt, id] = decodeCursor(cursor, timeCursorSchema);
    query = query.where(sql<boolean>`(created_at, id) > (${createdAt}, ${id})`);
  }
  return createPage(await query.limit(limit + 1).execute(), limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function selectAdminIds(context: Context): Promise<string[]> {
  const admins = await context.database
    .selectFrom('members')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('role', '=', 'admin')
    .execute();
  return admins.map(({ id }) => id);
}
