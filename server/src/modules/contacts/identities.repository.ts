import { type Insertable, type Selectable, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import type { ChannelType, ContactIdentities } from '../../infrastructure/database/schema.generated.ts';

export type IdentityRow = Selectable<ContactIdentities>;

export type ResolvedIdentity = IdentityRow & { isContactBlocked: boolean; isContactDeleted: boolean };

const lockingQuery = new PreparedQuery(
  (context, { channel, externalId }: Placeholders<Pick<IdentityRow, 'channel' | 'externalId'>>) =>
    context.database
      .selectFrom('contacts')
      .innerJoin('contactIdentities', 'contactIdentities.contactId', 'contacts.id')
      .selectAll('contactIdentities')
      .select([
        sql<boolean>`contacts.blocked_at is not null`.as('isContactBlocked'),
        sql<boolean>`contacts.deleted_at is not null`.as('isContactDeleted'),
      ])
      .where('contactIdentities.companyId', '=', context.companyId)
      .where('channel', '=', channel)
      .where('externalId', '=', externalId)
      .forKeyShare('contacts')
      .forNoKeyUpdate('contactIdentities'),
);

/**
 * Locks the identity, and keeps its contact from being merged, blocked or deleted until the commit.
 * Returns undefined when a merge moved the identity while this query waited; a second call finds it.
 */
export function findIdentityForUpdate(
  context: Context,
  channel: ChannelType,
  externalId: string,
): Promise<ResolvedIdentity | undefined> {
  return lockingQuery.executeTakeFirst(context, { channel, externalId });
}

export function insertIdentity(
  context: Context,
  values: Omit<Insertable<ContactIdentities>, 'companyId' | 'createdAt'>,
): Promise<ResolvedIdentity> {
  return context.database
    .insertInto('contactIdentities')
    .values({ ...values, companyId: context.companyId, createdAt: context.clock.now() })
    .returningAll()
    .returning([
      sql<boolean>`(select blocked_at is not null from contacts where id = contact_id)`.as('isContactBlocked'),
      sql<boolean>`(select deleted_at is not null from contacts where id = contact_id)`.as('isContactDeleted'),
    ])
    .executeTakeFirstOrThrow();
}

export function selectContactIdentities(context: Context, contactId: string): Promise<IdentityRow[]> {
  return context.database
    .selectFrom('contactIdentities')
    .selectAll()
    .where('companyId', '=', context.companyId)
    .where('contactId', '=', contactId)
    .execute();
}
