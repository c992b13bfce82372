import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { ContactDataSource } from '../contacts/contact-data-source.ts';
import { buildDeletedValues } from './chat-messages.repository.ts';
import type { ChatMessage } from './chat-messages.schemas.ts';

/** Does to any number of messages what deleting one does. `filter` is a condition on `chat_messages`. */
async function eraseMessages(context: Context, filter: RawBuilder<boolean>): Promise<void> {
  const companyFilter = sql<boolean>`company_id = ${context.companyId} and deleted_at is null and ${filter}`;
  await sql`
    with erased as (
      select id, thread_id, sequence from chat_messages where ${companyFilter}
    ), reaction_deletion as (
      delete from chat_reactions where (thread_id, sequence) in (select thread_id, sequence from erased)
    ), notification_deletion as (
      delete from notifications where source_id in (select id from erased)
    )
    update chat_messages set version = version + 1
    where (thread_id, quoted_sequence) in (select thread_id, sequence from erased)
  `.execute(context.database);
  await context.database
    .updateTable('chatMessages')
    .set({ ...buildDeletedValues(context), version: sql`version + 1` })
    .where(companyFilter)
    .execute();
}

/** Call and activity entries hold nothing that the member wrote, and stay. */
export function eraseAuthoredMessages(context: Context, memberId: string): Promise<void> {
  return eraseMessages(context, sql`author_id = ${memberId} and type not in ('call', 'activity')`);
}

/** Erases the messages that automations posted about `subjectIds`. */
export function eraseMessagesOfSubjects(context: Context, subjectIds: string[]): Promise<void> {
  return eraseMessages(context, sql`subject_id = any(${subjectIds})`);
}

export async function deleteMemberReactions({ database, companyId }: Context, memberId: string): Promise<void> {
  await sql`
    with reaction as (
      delete from chat_reactions where company_id = ${companyId} and member_id = ${memberId}
      returning thread_id, sequence
    )
    update chat_messages set version = version + 1 where (thread_id, sequence) in (select * from reaction)
  `.execute(database);
}

/** Also deletes the groups that the member was the last one in. */
export async function deleteGroupMemberships({ database, companyId }: Context, memberId: string): Promise<void> {
  await sql`
    with membership as (
      delete from chat_thread_members
      where company_id = ${companyId} and member_id = ${memberId}
        and (select kind from chat_threads where id = thread_id) = 'group'
      returning thread_id
    )
    delete from chat_threads
    where id in (select thread_id from membership)
      and not exists (select from chat_thread_members where thread_id = chat_threads.id and member_id <> ${memberId})
  `.execute(database);
}

export function selectMentioningMessages(
  context: Context,
  memberId: string,
): Promise<Pick<ChatMessage, 'id' | 'body' | 'mentions'>[]> {
  return context.database
    .selectFrom('chatMessages')
    .select(['id', 'body', sql<ChatMessage['mentions']>`mentions`.as('mentions')])
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`mentions @> ${JSON.stringify([{ memberId }])}`)
    .forNoKeyUpdate()
    .execute();
}

/** The messages that automations posted about a contact. */
export const chatContactDataSource: ContactDataSource = {
  name: 'chatMessages',
  exportRecords: (context, contactId) =>
    context.database
      .selectFrom('chatMessages')
      .select(['body', 'createdAt'])
      .where('companyId', '=', context.companyId)
      .where('contactId', '=', contactId)
      .orderBy('createdAt')
      .execute(),
  eraseRecords: (context, { contactIds }) => eraseMessages(context, sql`contact_id = any(${contactIds})`),
};
