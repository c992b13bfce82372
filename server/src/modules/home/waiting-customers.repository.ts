import { type NotNull, sql } from 'kysely';
import type { RequestContext } from '../../infrastructure/context.ts';

interface WaitingCustomer {
  conversationId: string;
  contactId: string;
  contactName: string;
  waitingSince: Date;
  hasMemberReply: boolean;
}

const contactName = sql<string>`(select name from contacts where contacts.id = conversations.contact_id)`;

const hasMemberReply = sql<boolean>`exists (
  select from customer_messages where conversation_id = conversations.id and author_id is not null
)`;

/** Selects the open conversations, the actor's or unassigned, that have awaited a reply for longest. */
export function selectWaitingCustomers(context: RequestContext, limit: number): Promise<WaitingCustomer[]> {
  return context.database
    .selectFrom('conversations')
    .select(['id as conversationId', 'contactId', 'waitingSince'])
    .select([contactName.as('contactName'), hasMemberReply.as('hasMemberReply')])
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`status = 'open' and (assignee_id is null or assignee_id = ${context.actor.id})`)
    .where('waitingSince', 'is not', null)
    .orderBy('waitingSince')
    .orderBy('id')
    .limit(sql.lit(limit))
    .$narrowType<{ waitingSince: NotNull }>()
    .execute();
}
