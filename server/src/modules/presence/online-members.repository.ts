import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';

/** Also deletes the company's expired rows. */
export async function replaceOnlineMembers(
  { database, companyId, clock }: Context,
  values: { instanceId: string; memberIds: string[]; expiresAt: Date },
): Promise<void> {
  await database
    .deleteFrom('onlineMembers')
    .where('companyId', '=', companyId)
    .where((where) => where('instanceId', '=', values.instanceId).or('expiresAt', '<=', clock.now()))
    .execute();
  if (values.memberIds.length === 0) return;
  await database
    .insertInto('onlineMembers')
    .values({ ...values, companyId })
    .execute();
}

export async function selectOnlineMemberIds({ database, companyId, clock }: Context): Promise<string[]> {
  const rows = await database
    .selectFrom('onlineMembers')
    .select(sql<string>`unnest(member_ids)`.as('memberId'))
    .distinct()
    .where('companyId', '=', companyId)
    .where('expiresAt', '>', clock.now())
    .execute();
  return rows.map(({ memberId }) => memberId);
}
