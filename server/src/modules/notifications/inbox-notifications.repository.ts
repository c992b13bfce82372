import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { type Placeholders, PreparedQuery } from '../../infrastructure/database/prepared-query.ts';
import type { ChannelType } from '../../infrastructure/database/schema.generated.ts';
import type { NotificationReference } from './notifications.repository.ts';

interface MessageWithRecipients {
  sourceId: string;
  channel: ChannelType;
  preview: string;
  recipientIds: string[];
  isLatest: boolean;
}

const recipientIds = sql<string[]>`array(
  select members.id from members
  where members.company_id = conversations.company_id and members.role >= 'agent'
    and (conversations.assignee_id is null or members.id = conversations.assignee_id)
    and not exists (
      select from conversation_reads
      where conversation_id = conversations.id and member_id = members.id
        and last_read_sequence >= customer_messages.sequence
    )
)`;

const preview = sql<string>`coalesce(nullif(latest.body, ''), latest.attachments -> 0 ->> 'name', '')`;

const messageQuery = new PreparedQuery((context, { messageId }: Placeholders<{ messageId: string }>) =>
  context.database
    .selectFrom('customerMessages')
    .innerJoin('conversations', 'conversations.id', 'customerMessages.conversationId')
    .innerJoin('customerMessages as latest', (join) =>
      join
        .onRef('latest.conversationId', '=', 'conversations.id')
        .onRef('latest.sequence', '=', 'conversations.lastInboundSequence'),
    )
    .select(['latest.id as sourceId', 'conversations.channel', preview.as('preview'), recipientIds.as('recipientIds')])
    .select(sql<boolean>`latest.id = customer_messages.id`.as('isLatest'))
    .where('customerMessages.companyId', '=', context.companyId)
    .where('customerMessages.id', '=', messageId)
    .where('conversations.status', '<>', 'closed'),
);

/**
 * The recipients are the assignee, or every agent if there is none, without those who have read `messageId`.
 * The preview is of the customer's latest message, because jobs for consecutive messages can run in any order.
 */
export function findMessageWithRecipients(
  context: Context,
  messageId: string,
): Promise<MessageWithRecipients | undefined> {
  return messageQuery.executeTakeFirst(context, { messageId });
}

const supersededDelete = new PreparedQuery(
  (context, { conversationId, assigneeId }: Placeholders<{ conversationId: string; assigneeId: string }>) =>
    context.database
      .deleteFrom('notifications')
      .where('companyId', '=', context.companyId)
      .where('conversationId', '=', conversationId)
      .where('memberId', '<>', assigneeId)
      .where('type', 'in', ['customer_message', 'conversation_assigned'])
      .where('readAt', 'is', null)
      .returning(['id', 'memberId']),
);

/** Deletes the unread notifications that asked members other than `assigneeId` to handle the conversation. */
export function deleteSupersededNotifications(
  context: Context,
  conversationId: string,
  assigneeId: string,
): Promise<NotificationReference[]> {
  return supersededDelete.execute(context, { conversationId, assigneeId });
}
