import { sql } from 'kysely';
import { type Context, getActorMemberId } from '../../infrastructure/context.ts';

interface GroupRow {
  id: string;
  name: string;
  isAccessible: boolean;
}

/** The groups that the actor can access, and those that a rule posts to. An automation can access every group. */
export function selectRuleGroups(context: Context): Promise<GroupRow[]> {
  const memberId = getActorMemberId(context);
  const isAccessible = memberId
    ? sql<boolean>`exists (select from chat_thread_members where thread_id = chat_threads.id and member_id = ${memberId})`
    : sql<boolean>`true`;
  const isReferenced = sql<boolean>`exists (
    select from automations
    where automations.company_id = chat_threads.company_id
      and actions @> jsonb_build_array(jsonb_build_object('params', jsonb_build_object('threadId', chat_threads.id)))
  )`;
  return context.database
    .selectFrom('chatThreads')
    .select(['id', sql<string>`name`.as('name'), isAccessible.as('isAccessible')])
    .where('companyId', '=', context.companyId)
    .where('kind', '=', 'group')
    .where((where) => where.or([isAccessible, isReferenced]))
    .orderBy('name')
    .execute();
}
