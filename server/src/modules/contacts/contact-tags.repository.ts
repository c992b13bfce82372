import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';

/** Returns the ids that the contact did not have. A tag that is being deleted is skipped. */
export async function insertContactTags(context: Context, contactId: string, tagIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ tagId: string }>`
    insert into contact_tags (company_id, contact_id, tag_id)
    select company_id, ${contactId}, id from tags where company_id = ${context.companyId} and id = any(${tagIds}) for key share
    on conflict do nothing
    returning tag_id
  `.execute(context.database);
  return rows.map(({ tagId }) => tagId);
}

/** Returns the ids that the contact had. */
export async function deleteContactTags(context: Context, contactId: string, tagIds: string[]): Promise<string[]> {
  const rows = await context.database
    .deleteFrom('contactTags')
    .where('companyId', '=', context.companyId)
    .where('contactId', '=', contactId)
    .where(sql<boolean>`tag_id = any(${tagIds})`)
    .returning('tagId')
    .execute();
  return rows.map(({ tagId }) => tagId);
}
