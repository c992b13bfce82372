import { type Insertable, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { InboundEmails, MessageDirection } from '../../infrastructure/database/schema.generated.ts';
import type { EmailDetails } from './email.schemas.ts';

const THREAD_LOOKBACK_COUNT = 20;

export interface ThreadEmail {
  direction: MessageDirection;
  /** Null for a mail without the header, and for a reply that was never accepted. */
  headerMessageId: string | null;
  referenceIds: string[] | null;
}

export async function insertInboundEmail(
  context: Context,
  values: Omit<Insertable<InboundEmails>, 'companyId' | 'receivedAt'>,
): Promise<void> {
  await context.database
    .insertInto('inboundEmails')
    .values({ ...values, companyId: context.companyId, receivedAt: context.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function hasInboundEmail(context: Context, channelId: string, fingerprint: string): Promise<boolean> {
  const row = await context.database
    .selectFrom('inboundEmails')
    .select('messageId')
    .where('companyId', '=', context.companyId)
    .where('channelId', '=', channelId)
    .where('fingerprint', '=', fingerprint)
    .executeTakeFirst();
  return row !== undefined;
}

/** Maps each known Message-ID of a customer's mail, and each known id of a reply, to its conversation. */
export async function selectConversationIdsByReference(
  context: Context,
  channelId: string,
  references: { headerMessageIds: string[]; replyIds: string[] },
): Promise<Map<string, string>> {
  const { rows } = await sql<{ reference: string; conversationId: string }>`
    select header_message_id as reference, (array_agg(conversation_id))[1] as conversation_id from inbound_emails
    where company_id = ${context.companyId} and channel_id = ${channelId}
      and header_message_id = any(${references.headerMessageIds})
    -- An id that a contact form reused for several customers identifies no conversation.
    group by header_message_id having count(distinct conversation_id) = 1
    union all
    select id::text, conversation_id from customer_messages
    where company_id = ${context.companyId} and channel_id = ${channelId} and id = any(${references.replyIds}::uuid[])
  `.execute(context.database);
  return new Map(rows.map(({ reference, conversationId }) => [reference, conversationId]));
}

/** Returns the latest messages before `sequence`, newest first. */
export async function selectPrecedingEmails(
  context: Context,
  conversationId: string,
  sequence: number,
): Promise<ThreadEmail[]> {
  const { rows } = await sql<ThreadEmail>`
    select messages.direction, emails.reference_ids,
      case messages.direction when 'in' then emails.header_message_id else messages.external_id end as header_message_id
    from customer_messages messages
    left join inbound_emails emails on emails.message_id = messages.id and messages.direction = 'in'
    where messages.company_id = ${context.companyId} and messages.conversation_id = ${conversationId}
      and messages.sequence < ${sequence}
    order by messages.sequence desc limit ${sql.lit(THREAD_LOOKBACK_COUNT)}
  `.execute(context.database);
  return rows;
}

/** Returns the details of the latest email before `sequence`, preferring one that a person wrote. */
export async function findLatestEmailDetails(
  context: Context,
  conversationId: string,
  sequence: number,
): Promise<EmailDetails | undefined> {
  const emailDetails = sql<EmailDetails>`(details -> 'email') - 'sections'`;
  const row = await context.database
    .selectFrom('customerMessages')
    .select(emailDetails.as('emailDetails'))
    .where('companyId', '=', context.companyId)
    .where('conversationId', '=', conversationId)
    .where('sequence', '<', sequence)
    .where(emailDetails, 'is not', null)
    .orderBy('isAutomatic')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.emailDetails;
}
