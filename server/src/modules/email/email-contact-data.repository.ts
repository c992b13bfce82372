import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { ContactDataSource } from '../contacts/contact-data-source.ts';

async function selectEmailAddresses(context: Context, contactIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ value: string }>`
    select value from contact_addresses where contact_id = any(${contactIds}) and type = 'email'
    union select external_id from contact_identities where contact_id = any(${contactIds}) and channel = 'email'
  `.execute(context.database);
  return rows.map(({ value }) => value);
}

function buildOtherThreadFilter({ companyId }: Context, contactIds: string[]): RawBuilder<boolean> {
  return sql`conversation_id in (
    select id from conversations where company_id = ${companyId} and channel = 'email' and contact_id <> all(${contactIds})
  )`;
}

function buildSenderFilter(addresses: string[]): RawBuilder<boolean> {
  return sql`details #>> '{email,sender,address}' = any(${addresses})`;
}

/** The rows stay, so that the thread's sequence has no gap and a repeated delivery is still recognized. */
async function eraseSentMessages(context: Context, contactIds: string[], addresses: string[]): Promise<void> {
  await sql`
    with erased_messages as (
      update customer_messages
      set body = '', attachments = '[]', details = '{}', deleted_at = ${context.clock.now()}, version = version + 1
      where ${buildOtherThreadFilter(context, contactIds)} and ${buildSenderFilter(addresses)}
      returning id
    ), erased_raw_emails as (
      update inbound_emails set raw = '' where message_id in (select id from erased_messages)
    )
    delete from notifications where source_id in (select id from erased_messages)
  `.execute(context.database);
}

async function removeFromCcLists(context: Context, contactIds: string[], addresses: string[]): Promise<void> {
  await sql`
    with changed_messages as (
      update customer_messages
      set version = version + 1, details = jsonb_set(details, '{email}', (details -> 'email') || jsonb_strip_nulls(
        jsonb_build_object(
          'cc', (details #> '{email,cc}') - ${addresses}::text[],
          'undeliveredCc', (details #> '{email,undeliveredCc}') - ${addresses}::text[]
        )
      ))
      where ${buildOtherThreadFilter(context, contactIds)} and details #> '{email,cc}' ?| ${addresses}::text[]
      returning id
    )
    update inbound_emails set raw = '' where message_id in (select id from changed_messages)
  `.execute(context.database);
}

/** The mail that a contact sent, or was copied on, in other contacts' threads. Their own threads cascade. */
export const thirdPartyEmailDataSource: ContactDataSource = {
  name: 'emailsInOtherConversations',

  exportRecords: async (context, contactId) =>
    context.database
      .selectFrom('customerMessages')
      .select(['body', 'sentAt'])
      .where(buildOtherThreadFilter(context, [contactId]))
      .where(buildSenderFilter(await selectEmailAddresses(context, [contactId])))
      .orderBy('sentAt')
      .execute(),

  eraseRecords: async (context, { contactIds }) => {
    const addresses = await selectEmailAddresses(context, contactIds);
    if (addresses.length === 0) return;
    await eraseSentMessages(context, contactIds, addresses);
    await removeFromCcLists(context, contactIds, addresses);
  },
};
