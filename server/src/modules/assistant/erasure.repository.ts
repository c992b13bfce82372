import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';

const messageContent = sql<string>`concat(
  text, cards, (select jsonb_agg(action) from assistant_proposals where message_id = assistant_messages.id)
)`;

/** Returns how many of the ids are contacts or unerased members. The locks make a concurrent erasure wait. */
export async function lockUnerasedSubjects({ database, companyId }: Context, subjectIds: string[]): Promise<number> {
  const isSubject = sql<boolean>`company_id = ${companyId} and id = any(${subjectIds})`;
  const contacts = await database.selectFrom('contacts').select('id').where(isSubject).forKeyShare().execute();
  const members = await database
    .selectFrom('members')
    .select('id')
    .where(isSubject)
    .where('erasedAt', 'is', null)
    .forShare()
    .execute();
  return contacts.length + members.length;
}

export async function selectErasedMemberIds({ database, companyId }: Context): Promise<string[]> {
  const members = await database
    .selectFrom('members')
    .select('id')
    .where('companyId', '=', companyId)
    .where('erasedAt', 'is not', null)
    .execute();
  return members.map(({ id }) => id);
}

/** Selects the contacts' names, email addresses and phone numbers. */
export async function selectContactIdentifiers(
  { database, companyId }: Context,
  contactIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ value: string }>`
    select name as value from contacts where company_id = ${companyId} and id = any(${contactIds})
    union
    select value from contact_addresses where company_id = ${companyId} and contact_id = any(${contactIds})
  `.execute(database);
  return rows.map(({ value }) => value);
}

/** Deletes every exchange that has one of `subjectIds` or contains one of `terms`. Returns the owners' ids. */
export async function deleteExchangesAbout(
  { database, companyId }: Context,
  subjectIds: string[],
  terms: string[],
): Promise<string[]> {
  const matchingIds = database.selectFrom('assistantMessages').select('exchangeId').where('companyId', '=', companyId)
    .where(sql<boolean>`(
      subject_ids && ${subjectIds}::uuid[]
      or exists (select from unnest(${terms}::text[]) term where strpos(lower(${messageContent}), lower(term)) > 0)
    )`);
  const messages = await database
    .deleteFrom('assistantMessages')
    .where('companyId', '=', companyId)
    .where('exchangeId', 'in', matchingIds)
    .returning('memberId')
    .execute();
  return [...new Set(messages.map(({ memberId }) => memberId))];
}
