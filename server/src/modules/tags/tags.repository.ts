import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
  textCursorSchema,
} from '../../infrastructure/http/pagination.ts';
import type { Tag } from './tags.schemas.ts';

const TAG_COLUMNS = ['id', 'name', 'tone'] as const;

function buildTagQuery(context: Context): SelectQueryBuilder<DB, 'tags', Tag> {
  return context.database.selectFrom('tags').select(TAG_COLUMNS).where('companyId', '=', context.companyId);
}

export function selectTags(context: Context, tagIds: string[]): Promise<Tag[]> {
  return buildTagQuery(context)
    .where(sql<boolean>`id = any(${tagIds})`)
    .execute();
}

/** Ignores case. */
export function findTagByName(context: Context, name: string): Promise<Tag | undefined> {
  return buildTagQuery(context)
    .where(sql<boolean>`lower(name) = lower(${name})`)
    .executeTakeFirst();
}

export async function selectTagPage(context: Context, { cursor, limit }: PageQuery): Promise<Page<Tag>> {
  let query = buildTagQuery(context).orderBy(sql`lower(name)`);
  if (cursor) query = query.where(sql<boolean>`lower(name) > lower(${decodeCursor(cursor, textCursorSchema)[0]})`);
  return createPage(await query.limit(limit + 1).execute(), limit, ({ name, id }) => [name, id]);
}

/** Returns undefined when the id or the name is taken. */
export function insertTag(context: Context, tag: Tag): Promise<Tag | undefined> {
  return context.database
    .insertInto('tags')
    .values({ ...tag, companyId: context.companyId })
    .onConflict((conflict) => conflict.doNothing())
    .returning(TAG_COLUMNS)
    .executeTakeFirst();
}

export function updateTagRow(context: Context, { id, name, tone }: Tag): Promise<Tag | undefined> {
  return context.database
    .updateTable('tags')
    .set({ name, tone })
    .where('companyId', '=', context.companyId)
    .where('id', '=', id)
    .returning(TAG_COLUMNS)
    .executeTakeFirst();
}

export function deleteTagRow(context: Context, tagId: string): Promise<Tag | undefined> {
  return context.database
    .deleteFrom('tags')
    .where('companyId', '=', context.companyId)
    .where('id', '=', tagId)
    .returning(TAG_COLUMNS)
    .executeTakeFirst();
}
