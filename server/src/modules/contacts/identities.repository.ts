import type { Insertable, Selectable } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { ChannelType, ContactIdentities } from '../../infrastructure/database/schema.generated.ts';

export type IdentityRow = Selectable<ContactIdentities>;

export function findIdentityForUpdate(
  context: Context,
  channel: ChannelType,
  externalId: string,
): Promise<IdentityRow | undefined> {
  return context.database
    .selectFrom('contactIdentities')
    .selectAll()
    .where('companyId', '=', context.companyId)
    .where('channel', '=', channel)
    .where('externalId', '=', externalId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function insertIdentity(
  context: Context,
  values: Omit<Insertable<ContactIdentities>, 'companyId' | 'createdAt'>,
): Promise<IdentityRow> {
  return context.database
    .insertInto('contactIdentities')
    .values({ ...values, companyId: context.companyId, createdAt: context.clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
}
