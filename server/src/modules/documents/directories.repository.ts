import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';
import type { MemberQueryContext } from '../../infrastructure/database/prepared-query.ts';
import { deleteRowById, updateRowById } from '../../infrastructure/database/row-writes.repository.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { hasRole } from '../members/members.policy.ts';
import { type Directory, MAX_COUNTED_DOCUMENTS, type NewDirectory } from './directories.schemas.ts';
import { buildVisibilityFilter } from './documents.repository.ts';

const ancestorsColumn = sql<Directory['ancestors']>`(
  select coalesce(jsonb_agg(jsonb_build_object('id', ancestor.id, 'name', ancestor.name) order by depth), '[]')
  from unnest(path_ids, path_names) with ordinality ancestor (id, name, depth)
  where ancestor.id <> document_directories.id
)`.as('ancestors');

/** `maxCount` keeps the cost independent of the size of the subtree. */
function buildDocumentCount(context: MemberQueryContext, maxCount: number): RawBuilder<number> {
  return sql`(
    select count(*)::integer from (
      select from document_directories descendant, lateral (
        select from documents where directory_id = descendant.id and ${buildVisibilityFilter(context)}
        limit ${sql.lit(maxCount)}
      ) direct_documents
      where descendant.path_ids @> array[document_directories.id]
      limit ${sql.lit(maxCount)}
    ) subtree_documents
  )`;
}

/** Below the role of manager, a directory is visible only when a document in its subtree is. */
export function buildDirectoryQuery(
  context: MemberQueryContext,
): SelectQueryBuilder<DB, 'documentDirectories', Directory> {
  const query = context.database
    .selectFrom('documentDirectories')
    .select([sql.lit('directory' as const).as('type'), 'id', 'parentId', 'name', ancestorsColumn])
    .select(buildDocumentCount(context, MAX_COUNTED_DOCUMENTS).as('documentCount'))
    .where('companyId', '=', context.companyId);
  return hasRole(context.actor, 'manager') ? query : query.where(buildDocumentCount(context, 1), '>', 0);
}

export function findDirectory(context: RequestContext, directoryId: string): Promise<Directory | undefined> {
  return buildDirectoryQuery(context).where('id', '=', directoryId).executeTakeFirst();
}

/** Finds another directory of the same parent whose name differs at most in case. */
export function findDirectoryWithSameName(
  context: RequestContext,
  { id, parentId, name }: NewDirectory,
): Promise<{ id: string } | undefined> {
  return context.database
    .selectFrom('documentDirectories')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('parentId', parentId === null ? 'is' : '=', parentId)
    .where(sql<boolean>`lower(name) = lower(${name})`)
    .where('id', '<>', id)
    .executeTakeFirst();
}

export async function insertDirectory(context: RequestContext, values: NewDirectory): Promise<void> {
  await context.database
    .insertInto('documentDirectories')
    .values({ ...values, companyId: context.companyId, creatorId: context.actor.id })
    .execute();
}

export async function updateDirectoryRow(context: RequestContext, { id, ...values }: NewDirectory): Promise<void> {
  await updateRowById(context, 'documentDirectories', id, values);
}

/** Recomputes `path_ids` and `path_names` of the directory and its descendants. Returns their greatest depth. */
export async function updateSubtreePaths(context: RequestContext, directoryId: string): Promise<number> {
  const { rows } = await sql<{ maxDepth: number }>`
    with recursive subtree as (
      select child.id, parent.path_ids || child.id as path_ids, parent.path_names || child.name as path_names
      from document_directories child left join document_directories parent on parent.id = child.parent_id
      where child.company_id = ${context.companyId} and child.id = ${directoryId}
      union all
      select child.id, subtree.path_ids || child.id, subtree.path_names || child.name
      from subtree join document_directories child
        on child.company_id = ${context.companyId} and child.parent_id = subtree.id
    ), updated_directories as (
      update document_directories set path_ids = subtree.path_ids, path_names = subtree.path_names
      from subtree where subtree.id = document_directories.id
    )
    select max(cardinality(path_ids)) as max_depth from subtree
  `.execute(context.database);
  return rows[0]?.maxDepth ?? 0;
}

export async function deleteDirectoryRow(context: RequestContext, directoryId: string): Promise<void> {
  await deleteRowById(context, 'documentDirectories', directoryId);
}
