import { sql } from 'kysely';
import { type Context, getActorMemberId } from '../../infrastructure/context.ts';
import { buildContactColumns } from '../contacts/contacts.repository.ts';
import type { ContactValues } from '../contacts/contacts.schemas.ts';

export interface ContactWrite {
  id: string;
  values: ContactValues;
  addedTagIds: string[];
}

export async function upsertContacts(context: Context, writes: ContactWrite[]): Promise<void> {
  const now = context.clock.now();
  const records = writes.map(({ id, values }) => ({ id, ...buildContactColumns(values) }));
  await sql`
    insert into contacts (
      id, name, org, phone, email, stage, owner_id, secondary_addresses, custom_fields,
      company_id, created_by, created_at, updated_at, last_activity_at
    )
    select id, name, org, phone, email, stage, "ownerId", "secondaryAddresses", "customFields"::jsonb,
      ${context.companyId}, ${getActorMemberId(context)}, ${now}, ${now}, ${now}
    from json_to_recordset(${JSON.stringify(records)}) as (
      id uuid, name text, org text, phone text, email text, stage contact_stage,
      "ownerId" uuid, "secondaryAddresses" text, "customFields" text
    )
    on conflict (id) do update set
      name = excluded.name, org = excluded.org, phone = excluded.phone, email = excluded.email, stage = excluded.stage,
      owner_id = excluded.owner_id, secondary_addresses = excluded.secondary_addresses,
      custom_fields = excluded.custom_fields, updated_at = excluded.updated_at, version = contacts.version + 1
  `.execute(context.database);
}

export async function deletePreviousAddresses(context: Context, contactIds: string[]): Promise<void> {
  await context.database
    .deleteFrom('contactAddresses')
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`contact_id = any(${contactIds})`)
    .execute();
}

/** Fails when a concurrent transaction has taken an address; the job's retry then matches that contact. */
export async function insertImportedAddresses(context: Context, writes: ContactWrite[]): Promise<void> {
  const records = writes.flatMap(({ id, values }) => [
    ...values.phones.map((phone, index) => ({ id, index, type: 'phone', ...phone })),
    ...values.emails.map((email, index) => ({ id, index, type: 'email', ...email })),
  ]);
  await sql`
    insert into contact_addresses (company_id, contact_id, type, value, label, sort_index)
    select ${context.companyId}, * from json_to_recordset(${JSON.stringify(records)})
      as (id uuid, type contact_address_type, value text, label contact_address_label, index integer)
  `.execute(context.database);
}

export async function insertAddedTags(context: Context, writes: ContactWrite[]): Promise<void> {
  const records = writes.flatMap(({ id, addedTagIds }) => addedTagIds.map((tagId) => ({ id, tagId })));
  await sql`
    insert into contact_tags (company_id, contact_id, tag_id)
    select ${context.companyId}, * from json_to_recordset(${JSON.stringify(records)}) as (id uuid, "tagId" uuid)
    on conflict do nothing
  `.execute(context.database);
}

/** Moves the search index's pending entries into its tree, which otherwise stalls the insert that fills the list. */
export async function mergeSearchIndexEntries(context: Context): Promise<void> {
  await sql`select gin_clean_pending_list('contacts_company_id_search_text_idx')`.execute(context.database);
}
