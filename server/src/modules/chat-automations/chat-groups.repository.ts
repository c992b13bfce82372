import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';

/** A member is offered their own groups and those that a rule already posts to. Other groups' names stay private. */
export function selectGroupOptions({
  database,
  companyId,
  actor,
}: Context): Promise<{ value: string; label: string }[]> {
  const isOffered = sql<boolean>`(
    exists (select from chat_thread_members where thread_id = chat_threads.id and member_id = ${actor.id})
    or exists (
      select from automations
      where automations.company_id = chat_threads.company_id
        and actions @> jsonb_build_array(jsonb_build_object('params', jsonb_build_object('threadId', chat_threads.id)))
    )
  )`;
  return database
    .selectFrom('chatThreads')
    .select(['id as value', sql<string>`name`.as('label')])
    .where('companyId', '=', companyId)
    .where('kind', '=', 'group')
    .$if(actor.type === 'member', (query) => query.where(isOffered))
    .orderBy('name')
    .execute();
}
