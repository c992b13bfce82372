import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';

/** Returns the ids of the tags that the conversation did not have. */
export async function insertConversationTags(
  context: Context,
  conversationId: string,
  tagIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ tagId: string }>`
    insert into conversation_tags (company_id, conversation_id, tag_id)
    select ${context.companyId}, ${conversationId}, unnest(${tagIds}::uuid[])
    on conflict do nothing
    returning tag_id
  `.execute(context.database);
  return rows.map(({ tagId }) => tagId);
}

/** Returns the ids of the tags that the conversation had. */
export async function deleteConversationTags(
  context: Context,
  conversationId: string,
  tagIds: string[],
): Promise<string[]> {
  const rows = await context.database
    .deleteFrom('conversationTags')
    .where('companyId', '=', context.companyId)
    .where('conversationId', '=', conversationId)
    .where(sql<boolean>`tag_id = any(${tagIds})`)
    .returning('tagId')
    .execute();
  return rows.map(({ tagId }) => tagId);
}
