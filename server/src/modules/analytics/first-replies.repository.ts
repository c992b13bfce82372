import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { deleteRowById } from '../../infrastructure/database/row-writes.repository.ts';
import { isValidReply } from '../messages/messages.repository.ts';

interface MemberReply {
  authorId: string;
  sentAt: Date;
}

/** A `conversation.first_replied` event. */
interface FirstReplyEvent {
  id: string;
  waitingSince: Date;
  occurredAt: Date;
  /** When the customer next reopened the conversation, which starts another wait. */
  reopenedAt: Date | null;
}

/** Finds the event of the latest wait that began at or before `time`. */
export async function findFirstReplyEvent(
  context: Context,
  conversationId: string,
  time: Date,
): Promise<FirstReplyEvent | undefined> {
  const waitingSince = sql`occurred_at - (data -> 'waitMs')::bigint * interval '1 millisecond'`;
  const { rows } = await sql<FirstReplyEvent>`
    select id, ${waitingSince} as waiting_since, occurred_at, (
      select min(occurred_at) from domain_events
      where entity_id = first_reply.entity_id and occurred_at > first_reply.occurred_at
        and actor_type = 'contact' and data ->> 'previousStatus' = 'closed'
    ) as reopened_at
    from domain_events first_reply
    where company_id = ${context.companyId} and entity_id = ${conversationId}
      and type = 'conversation.first_replied' and ${waitingSince} <= ${time}
    order by occurred_at desc limit 1
  `.execute(context.database);
  return rows[0];
}

export async function findEarliestValidReply(
  context: Context,
  conversationId: string,
  since: Date,
): Promise<MemberReply | undefined> {
  const { rows } = await sql<MemberReply>`
    select author_id, sent_at from customer_messages
    where company_id = ${context.companyId} and conversation_id = ${conversationId} and sent_at >= ${since}
      and ${isValidReply}
    order by sequence limit 1
  `.execute(context.database);
  return rows[0];
}

export async function updateFirstReplyEvent(
  context: Context,
  event: FirstReplyEvent,
  reply: MemberReply,
): Promise<void> {
  const waitMs = reply.sentAt.getTime() - event.waitingSince.getTime();
  await sql`
    update domain_events
    set actor_id = ${reply.authorId}, occurred_at = ${reply.sentAt},
      data = data || jsonb_build_object('waitMs', ${waitMs}::bigint)
    where company_id = ${context.companyId} and id = ${event.id}
  `.execute(context.database);
}

export async function deleteFirstReplyEvent(context: Context, eventId: string): Promise<void> {
  await deleteRowById(context, 'domainEvents', eventId);
}
