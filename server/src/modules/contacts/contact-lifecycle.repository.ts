import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';

/** Waits for the contacts' inbound messages, edits and new notes, and makes further ones wait until the commit. */
export async function lockContactsExclusively(context: Context, contactIds: string[]): Promise<void> {
  await context.database
    .selectFrom('contacts')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`id = any(${contactIds})`)
    .orderBy('id')
    .forUpdate()
    .execute();
}

export async function selectContactWithMergedSources(
  context: Context,
  contactId: string,
): Promise<{ id: string; createdBy: string | null }[]> {
  const { rows } = await sql<{ id: string; createdBy: string | null }>`
    with recursive tree as (
      select id, created_by from contacts where company_id = ${context.companyId} and id = ${contactId}
      union
      select contacts.id, contacts.created_by from contacts join tree on contacts.merged_into_id = tree.id
    )
    select * from tree
  `.execute(context.database);
  return rows;
}

export async function selectConversationIds(context: Context, contactId: string): Promise<string[]> {
  const conversations = await context.database
    .selectFrom('conversations')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('contactId', '=', contactId)
    .orderBy('id')
    .execute();
  return conversations.map(({ id }) => id);
}

export async function hideConversations(context: Context, contactId: string): Promise<void> {
  await context.database
    .updateTable('conversations')
    .set({ isContactDeleted: true, statusBeforeDeletion: sql`status`, status: 'closed' })
    .where('companyId', '=', context.companyId)
    .where('contactId', '=', contactId)
    .execute();
}

export function restoreConversations(
  context: Context,
  contactId: string,
): Promise<{ id: string; followUpAt: Date | null }[]> {
  return context.database
    .updateTable('conversations')
    .set({ isContactDeleted: false, status: sql`coalesce(status_before_deletion, status)`, statusBeforeDeletion: null })
    .where('companyId', '=', context.companyId)
    .where('contactId', '=', contactId)
    .returning(['id', 'followUpAt'])
    .execute();
}
