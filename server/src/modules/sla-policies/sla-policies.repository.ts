import type { Context } from '../../infrastructure/context.ts';
import { type SlaPolicies, ticketPrioritySchema } from './sla-policies.schemas.ts';

export async function selectSlaPolicies(context: Context): Promise<Partial<SlaPolicies>> {
  const rows = await context.database
    .selectFrom('slaPolicies')
    .select(['priority', 'firstResponseTargetMinutes', 'resolutionTargetMinutes'])
    .where('companyId', '=', context.companyId)
    .execute();
  return Object.fromEntries(rows.map(({ priority, ...policy }) => [priority, policy]));
}

export async function upsertSlaPolicies({ database, companyId }: Context, policies: SlaPolicies): Promise<void> {
  await database
    .insertInto('slaPolicies')
    .values(ticketPrioritySchema.options.map((priority) => ({ companyId, priority, ...policies[priority] })))
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'priority']).doUpdateSet((builder) => ({
        firstResponseTargetMinutes: builder.ref('excluded.firstResponseTargetMinutes'),
        resolutionTargetMinutes: builder.ref('excluded.resolutionTargetMinutes'),
      })),
    )
    .execute();
}
