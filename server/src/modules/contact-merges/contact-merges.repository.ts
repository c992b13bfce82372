import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MergeSnapshot } from './merge-values.ts';

export interface ContactMerge {
  id: string;
  targetId: string;
  sourceId: string;
  snapshot: MergeSnapshot;
  createdAt: Date;
}

function buildMergeQuery(context: Context): SelectQueryBuilder<DB, 'contactMerges', ContactMerge> {
  return context.database
    .selectFrom('contactMerges')
    .select(['id', 'targetId', 'sourceId', 'createdAt', sql<MergeSnapshot>`snapshot`.as('snapshot')])
    .where('companyId', '=', context.companyId);
}

export function findMerge(context: Context, mergeId: string): Promise<ContactMerge | undefined> {
  return buildMergeQuery(context).where('id', '=', mergeId).executeTakeFirst();
}

export function findLatestMerge(context: Context, targetId: string): Promise<ContactMerge | undefined> {
  return buildMergeQuery(context)
    .where('targetId', '=', targetId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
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
  await context.database
    .deleteFrom('contactMerges')
    .where('companyId', '=', context.companyId)
    .where('id', '=', mergeId)
    .execute();
}
