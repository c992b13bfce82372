import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { ContactDataSource } from '../contacts/contact-data-source.ts';
import { attachmentsColumn } from '../files/files.repository.ts';

/** A merge moves conversations with their identity, so there is no `moveRecords`. */
export const conversationDataSource: ContactDataSource = {
  name: 'conversations',

  buildTimelineQuery: (contactId) => sql`
    select id, last_message_at, jsonb_build_object(
      'kind', 'conversation', 'channel', channel, 'status', status,
      'assigneeName', (select name from members where id = conversations.assignee_id),
      'preview', (
        select left(body, 140) from customer_messages
        where conversation_id = conversations.id and sequence = conversations.last_sequence
      )
    )
    from conversations where contact_id = ${contactId}
  `,

  exportRecords: (context, contactId) =>
    context.database
      .selectFrom('conversations')
      .select(['id', 'channel', 'createdAt'])
      .select((builder) => [
        jsonArrayFrom(
          builder
            .selectFrom('customerMessages')
            .select(['direction', 'body', 'details', 'attachments', sql`sent_at`.as(sql`"sentAt"`)])
            .whereRef('conversationId', '=', 'conversations.id')
            .orderBy('sequence'),
        ).as('messages'),
        jsonArrayFrom(
          builder
            .selectFrom('conversationRatings')
            .select(['score', 'comment'])
            .whereRef('conversationId', '=', 'conversations.id'),
        ).as('ratings'),
      ])
      .where('companyId', '=', context.companyId)
      .where('contactId', '=', contactId)
      .orderBy('createdAt')
      .execute(),

  listAttachments: async (context, contactId) => {
    const messages = await context.database
      .selectFrom('conversations')
      .innerJoin('customerMessages', 'customerMessages.conversationId', 'conversations.id')
      .select(attachmentsColumn)
      .where('conversations.companyId', '=', context.companyId)
      .where('contactId', '=', contactId)
      .execute();
    return messages.flatMap(({ attachments }) => attachments);
  },
};
