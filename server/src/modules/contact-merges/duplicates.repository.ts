import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../infrastructure/http/pagination.ts';
import { buildContactQuery } from '../contacts/contacts.repository.ts';
import type { ContactDuplicate, ContactPair } from './contact-merges.schemas.ts';

type DuplicateRow = ContactPair & Pick<ContactDuplicate, 'id' | 'reason' | 'unverifiedEmail'> & { rank: number };

const duplicateCursorSchema = z.tuple([z.int32(), z.string()]);

// In both queries, lag() pairs each contact with one other, so a group of n gives n - 1 pairs and not n².
function buildEmailPairQuery({ companyId }: Context): RawBuilder<unknown> {
  return sql`
    select coalesce(owner.id, lag(visitor.id) over same_email) as target_id, visitor.id as source_id,
      'unverified_email' as reason, 1 as rank, identity.unverified_email
    from contact_identities identity
    join contacts visitor on visitor.id = identity.contact_id and visitor.deleted_at is null
    left join contacts owner on owner.deleted_at is null and owner.id = (
      select contact_id from contact_addresses where company_id = ${companyId} and value = identity.unverified_email
    )
    where identity.company_id = ${companyId} and identity.unverified_email is not null
    window same_email as (partition by identity.unverified_email order by identity.created_at, identity.id)
  `;
}

/** Equal names at different companies, and equal one-word names without a company, are different people. */
function buildNamePairQuery({ companyId }: Context): RawBuilder<unknown> {
  return sql`
    select previous_id, id, case when org is null or previous_org is null then 'same_name' else 'same_name_and_org' end,
      2, null
    from (
      select id, org, sort_name, lag(id) over same_name as previous_id, lag(org) over same_name as previous_org
      from contacts where company_id = ${companyId} and deleted_at is null
      window same_name as (partition by sort_name order by lower(org) collate "C", id)
    ) same_name_contacts
    where previous_id is not null
      and coalesce(normalize_search_text(org) = normalize_search_text(previous_org), sort_name like '% %')
  `;
}

function buildDuplicateQuery(context: Context): RawBuilder<unknown> {
  return sql`
    select distinct on (id) least(target_id, source_id) || ':' || greatest(target_id, source_id) as id, pairs.*
    from (${buildEmailPairQuery(context)} union all ${buildNamePairQuery(context)}) pairs
    where target_id <> source_id and not exists (
      select from contact_duplicate_dismissals
      where lower_contact_id = least(target_id, source_id) and upper_contact_id = greatest(target_id, source_id)
    )
    order by id, rank
  `;
}

export async function countDuplicates(context: Context): Promise<{ count: number }> {
  const query = sql<{ count: number }>`select count(*)::integer from (${buildDuplicateQuery(context)}) duplicates`;
  return { count: (await query.execute(context.database)).rows[0]?.count ?? 0 };
}

export async function selectDuplicatePage(
  context: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<ContactDuplicate>> {
  const [lastRank, lastId] = cursor ? decodeCursor(cursor, duplicateCursorSchema) : [0, ''];
  const { rows } = await sql<DuplicateRow>`
    select * from (${buildDuplicateQuery(context)}) duplicates
    where (rank, id) > (${lastRank}, ${lastId}) order by rank, id limit ${limit + 1}
  `.execute(context.database);
  const page = createPage(rows, limit, ({ rank, id }) => [rank, id]);

  const contactIds = page.items.flatMap(({ targetId, sourceId }) => [targetId, sourceId]);
  const contacts = await buildContactQuery(context)
    .where(sql<boolean>`id = any(${contactIds})`)
    .execute();
  const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));
  const items = page.items.flatMap(({ id, reason, unverifiedEmail, targetId, sourceId }) => {
    const target = contactsById.get(targetId);
    const source = contactsById.get(sourceId);
    return target && source ? [{ id, reason, unverifiedEmail, target, source }] : [];
  });
  return { ...page, items };
}

export async function insertDismissal(context: Context, { targetId, sourceId }: ContactPair): Promise<void> {
  await context.database
    .insertInto('contactDuplicateDismissals')
    .values({
      companyId: context.companyId,
      lowerContactId: sql`least(${targetId}::uuid, ${sourceId}::uuid)`,
      upperContactId: sql`greatest(${targetId}::uuid, ${sourceId}::uuid)`,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
