import { type Insertable, type Selectable, sql } from 'kysely';
import type { Context, UnscopedContext } from '../../infrastructure/context.ts';
import type { Channels } from '../../infrastructure/database/schema.generated.ts';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeCursorSchema,
} from '../../infrastructure/http/pagination.ts';

export type ChannelRow = Selectable<Channels>;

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
  return context.database.selectFrom('channels').selectAll().where('widgetKey', '=', widgetKey).executeTakeFirst();
}

export async function selectChannelPage(context: Context, { cursor, limit }: PageQuery): Promise<Page<ChannelRow>> {
  let query = context.database
    .selectFrom('channels')
    .selectAll()
    .where('companyId', '=', context.companyId)
    .orderBy('createdAt')
    .orderBy('id');
  if (cursor) {
    const [createdAt, id] = decodeCursor(cursor, timeCursorSchema);
    query = query.where(sql<boolean>`(created_at, id) > (${createdAt}, ${id})`);
  }
  return createPage(await query.limit(limit + 1).execute(), limit, ({ createdAt, id }) => [createdAt, id]);
}
