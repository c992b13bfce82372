import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { ChannelType } from '../../infrastructure/database/schema.generated.ts';
import type { DomainEvent } from '../../infrastructure/events/domain-event.ts';

/** What conditions and actions read besides the conversation's row. */
export interface ConversationDetails {
  assigneeName: string | null;
  assigneeTeamIds: string[];
  tagIds: string[];
  ratingScore: number | null;
  /** The time of a member's latest reply, or of a later reopening. Null if the customer has answered that reply. */
  unansweredSince: Date | null;
  /** This and the next three describe one customer message. */
  messageText: string | null;
  emailSubject: string | null;
  hasAttachment: boolean;
  isMessageAutomatic: boolean;
}

export const openConversationCount = sql<number>`(
  select count(*) from conversations
  where company_id = members.company_id and assignee_id = members.id and status = 'open'
)`;

const lastReopenedAt = sql<Date | null>`(
  select occurred_at from domain_events
  where entity_id = conversations.id and type = 'conversation.status_changed' and data ->> 'previousStatus' = 'closed'
  order by domain_events.sequence desc limit 1
)`;

/** Selects the message that the event is about, or else the customer's latest. */
function buildMessageFilter(event: DomainEvent | undefined): RawBuilder<boolean> {
  if (event?.type === 'conversation.message_received') return sql`message.id = ${event.data.messageId}`;
  if (event?.type === 'conversation.created') return sql`message.sequence = 1`;
  return sql`message.sequence = conversations.last_inbound_sequence`;
}

export async function findConversationDetails(
  context: Context,
  conversationId: string,
  event: DomainEvent | undefined,
): Promise<ConversationDetails | undefined> {
  const { rows } = await sql<ConversationDetails>`
    select
      (select name from members where id = assignee_id) as assignee_name,
      array(select team_id from team_members where member_id = assignee_id) as assignee_team_ids,
      array(select tag_id from conversation_tags where conversation_id = conversations.id) as tag_ids,
      (
        select score from conversation_ratings where conversation_id = conversations.id
        order by conversation_ratings.last_inbound_sequence desc limit 1
      ) as rating_score,
      (
        select greatest(sent_at, ${lastReopenedAt}) from customer_messages
        where conversation_id = conversations.id and sequence > conversations.last_inbound_sequence
          and author_id is not null and delivery_state <> 'failed'
        order by sequence desc limit 1
      ) as unanswered_since,
      left(message.body, 10000) as message_text,
      message.details -> 'email' ->> 'subject' as email_subject,
      coalesce(message.attachments <> '[]', false) as has_attachment,
      coalesce(message.is_automatic, false) as is_message_automatic
    from conversations
    left join customer_messages message
      on message.conversation_id = conversations.id and message.direction = 'in' and ${buildMessageFilter(event)}
    where conversations.company_id = ${context.companyId} and conversations.id = ${conversationId}
  `.execute(context.database);
  return rows[0];
}

/** Newest first. */
export function selectConversationNames(
  context: Context,
  column: 'id' | 'contactId',
  ids: string[],
): Promise<{ id: string; channel: ChannelType; name: string }[]> {
  return context.database
    .selectFrom('conversations')
    .innerJoin('contacts', 'contacts.id', 'conversations.contactId')
    .select(['conversations.id', 'conversations.channel', 'contacts.name'])
    .where('conversations.companyId', '=', context.companyId)
    .where('contacts.deletedAt', 'is', null)
    .where(sql<boolean>`${sql.ref(`conversations.${column}`)} = any(${ids})`)
    .orderBy('conversations.lastMessageAt', 'desc')
    .execute();
}

/** Whether the automation has replied to the contact, in any conversation, after `since`. */
export async function hasAutomaticReplySince(
  context: Context,
  automationId: string,
  contactId: string,
  since: Date,
): Promise<boolean> {
  const reply = await context.database
    .selectFrom('conversations')
    .innerJoin('customerMessages', 'customerMessages.conversationId', 'conversations.id')
    .select('customerMessages.id')
    .where('conversations.companyId', '=', context.companyId)
    .where('contactId', '=', contactId)
    .where('sentAt', '>', since)
    .where(sql<boolean>`details -> 'automation' ->> 'id' = ${automationId}`)
    .limit(1)
    .executeTakeFirst();
  return reply !== undefined;
}
