import { type Insertable, sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { TicketLinks } from '../../infrastructure/database/schema.generated.ts';
import { attachmentsColumn } from '../files/files.repository.ts';
import type { TicketLink } from './tickets.schemas.ts';

const linkedCustomer = sql<TicketLink['customer']>`json_build_object(
  'contactId', contacts.id, 'contactName', contacts.name,
  'conversationId', conversations.id, 'channel', conversations.channel
)`;

/** A link to a deleted contact is hidden until the contact is restored or erased. */
export function findTicketLink(context: Context, ticketId: string): Promise<TicketLink | undefined> {
  return context.database
    .selectFrom('ticketLinks')
    .leftJoin('conversations', 'conversations.id', 'ticketLinks.conversationId')
    .innerJoin('contacts', (join) =>
      join.on(sql<boolean>`contacts.id = coalesce(ticket_links.contact_id, conversations.contact_id)`),
    )
    .select(['excerpt', attachmentsColumn, linkedCustomer.as('customer')])
    .where('ticketLinks.companyId', '=', context.companyId)
    .where('ticketLinks.ticketId', '=', ticketId)
    .where('contacts.deletedAt', 'is', null)
    .executeTakeFirst();
}

export async function findLinkedTicketId(context: Context, linkId: string): Promise<string | undefined> {
  const link = await context.database
    .selectFrom('ticketLinks')
    .select('ticketId')
    .where('companyId', '=', context.companyId)
    .where('id', '=', linkId)
    .executeTakeFirst();
  return link?.ticketId;
}

export async function insertTicketLink(
  context: Context,
  values: Omit<Insertable<TicketLinks>, 'companyId'>,
): Promise<void> {
  await context.database
    .insertInto('ticketLinks')
    .values({ ...values, companyId: context.companyId })
    .execute();
}
