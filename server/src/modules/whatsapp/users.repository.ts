import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';

/** `userId` is the business-scoped user id, and `waId` the digits of the phone number. */
export interface WhatsappUserIds {
  userId?: string | null;
  waId?: string | null;
}

/** Returns the `externalId` of the identity whose current `column` is one of `values`. */
export async function findExternalIdByUserIds(
  context: Context,
  column: keyof WhatsappUserIds,
  values: string[],
): Promise<string | undefined> {
  const identity = await context.database
    .selectFrom('whatsappUsers')
    .innerJoin('contactIdentities', 'contactIdentities.id', 'whatsappUsers.identityId')
    .select('externalId')
    .where('whatsappUsers.companyId', '=', context.companyId)
    .where(column, '=', sql<string>`any(${values})`)
    .orderBy('contactIdentities.createdAt', 'desc')
    .executeTakeFirst();
  return identity?.externalId;
}

/** Returns the one of `externalIds` that an identity has, such as that of a conversation which an agent started. */
export async function findExistingExternalId(context: Context, externalIds: string[]): Promise<string | undefined> {
  const identity = await context.database
    .selectFrom('contactIdentities')
    .select('externalId')
    .where('companyId', '=', context.companyId)
    .where('channel', '=', 'whatsapp')
    .where('externalId', '=', sql<string>`any(${externalIds})`)
    .executeTakeFirst();
  return identity?.externalId;
}

export function findUserIds(context: Context, identityId: string): Promise<WhatsappUserIds | undefined> {
  return context.database
    .selectFrom('whatsappUsers')
    .select(['userId', 'waId'])
    .where('companyId', '=', context.companyId)
    .where('identityId', '=', identityId)
    .executeTakeFirst();
}

/** Stores the ids for the conversation's identity. An absent id keeps its stored value. */
export async function upsertUserIds(context: Context, conversationId: string, ids: WhatsappUserIds): Promise<void> {
  await sql`
    insert into whatsapp_users (identity_id, company_id, user_id, wa_id)
    select identity_id, company_id, ${ids.userId ?? null}, ${ids.waId ?? null}
    from conversations where company_id = ${context.companyId} and id = ${conversationId}
    on conflict (identity_id) do update set
      user_id = coalesce(excluded.user_id, whatsapp_users.user_id),
      wa_id = coalesce(excluded.wa_id, whatsapp_users.wa_id)`.execute(context.database);
}

/** Detaches the conversation's identity from its number and user id, including the one that is its `externalId`. */
export async function deleteUserIds(context: Context, conversationId: string): Promise<void> {
  await sql`
    with identities as (
      update contact_identities set external_id = contact_identities.id::text from conversations
      where conversations.company_id = ${context.companyId} and conversations.id = ${conversationId}
        and contact_identities.id = conversations.identity_id
      returning contact_identities.id
    )
    delete from whatsapp_users where identity_id = (select id from identities)`.execute(context.database);
}

export function selectContactUsers(
  context: Context,
  contactId: string,
): Promise<{ externalId: string; waId: string | null }[]> {
  return context.database
    .selectFrom('whatsappUsers')
    .innerJoin('contactIdentities', 'contactIdentities.id', 'whatsappUsers.identityId')
    .select(['externalId', 'waId'])
    .where('contactIdentities.companyId', '=', context.companyId)
    .where('contactId', '=', contactId)
    .execute();
}
