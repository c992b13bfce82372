import type { Context } from '../../infrastructure/context.ts';
import type { SourceOption } from '../automations/definitions/registry.ts';

export function selectNamedOptions(context: Context, table: 'teams' | 'tags'): Promise<SourceOption[]> {
  return context.database
    .selectFrom(table)
    .select(['id as value', 'name as label'])
    .where('companyId', '=', context.companyId)
    .orderBy('name')
    .execute();
}
