import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { deleteRowById } from '../../infrastructure/database/row-writes.repository.ts';
import type { Operand, QueryContext } from '../../infrastructure/database/prepared-query.ts';
import type { MergeSnapshot } from './merge-values.ts';

const UNDO_WINDOW_HOURS = 30 * 24;

export interface ContactMerge {
  id: string;
  targetId: string;
  sourceId: string;
  snapshot: MergeSnapshot;
  createdAt: Date;
}

export function findMerge(context: Context, mergeId: string): Promise<ContactMerge | undefined> {
  return context.database
    .selectFrom('contactMerges')
    .select(['id', 'targetId', 'sourceId', 'createdAt', sql<MergeSnapshot>`snapshot`.as('snapshot')])
    .where('companyId', '=', context.companyId)
    .where('id', '=', mergeId)
    .executeTakeFirst();
}

/** Selects the contact's latest merge while it is within the undo window. */
export function buildUndoableMergeQuery(
  context: QueryContext,
  targetId: Operand<string>,
): RawBuilder<{ id: string; sourceName: string }> {
  return sql`
    select id, snapshot #>> '{source,name}' as source_name from contact_merges
    where company_id = ${context.companyId} and target_id = ${targetId}
      and created_at + make_interval(hours => ${UNDO_WINDOW_HOURS}) >= ${context.clock.now()}
    order by sequence desc limit 1
  `;
}

export async function isMergeUndoable(context: Context, { id, targetId }: ContactMerge): Promise<boolean> {
  const { rows } = await buildUndoableMergeQuery(context, targetId).execute(context.database);
  return rows[0]?.id === id;
}

export async function insertMerge(context: Context, merge: Omit<ContactMerge, 'createdAt'>): Promise<void> {
  await context.database
    .insertInto('contactMerges')
    .values({
      ...merge,
      snapshot: JSON.stringify(merge.snapshot),
      companyId: context.companyId,
      createdAt: context.clock.now(),
    })
    .execute();
}

export async function moveIdentitiesWithConversations(
  context: Context,
  identityIds: string[],
  contactId: string,
): Promise<void> {
  await context.database
    .updateTable('contactIdentities')
    .set({ contactId })
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`id = any(${identityIds})`)
    .execute();
  await context.database
    .updateTable('conversations')
    .set({ contactId })
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`identity_id = any(${identityIds})`)
    .execute();
}

export async function deleteMerge(context: Context, mergeId: string): Promise<void> {
  await deleteRowById(context, 'contactMerges', mergeId);
}
