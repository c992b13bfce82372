import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';

export function selectContactNames(context: Context, contactIds: string[]): Promise<{ id: string; name: string }[]> {
  return context.database
    .selectFrom('contacts')
    .select(['id', 'name'])
    .where('companyId', '=', context.companyId)
    .where('deletedAt', 'is', null)
    .where(sql<boolean>`id = any(${contactIds})`)
    .execute();
}
