import { type RawBuilder, sql } from 'kysely';
import type { Operand } from '../../infrastructure/database/prepared-query.ts';
import type { ContactDataSource } from '../contacts/contact-data-source.ts';

/** A contact's links include those of its conversations. */
function buildContactFilter(contactId: Operand<string>): RawBuilder<boolean> {
  return sql`(ticket_links.contact_id = ${contactId}
    or ticket_links.conversation_id = any(array(select id from conversations where contact_id = ${contactId})))`;
}

/** Erasure needs no step: it cascades to ticket_links, and from there to the copied files. */
export const ticketDataSource: ContactDataSource = {
  name: 'requests',

  buildTimelineQuery: (contactId) => sql`
    select tickets.id, tickets.created_at,
      jsonb_build_object('kind', 'ticket', 'number', number, 'title', title, 'status', status)
    from ticket_links join tickets on tickets.id = ticket_links.ticket_id
    where ${buildContactFilter(contactId)}
  `,

  moveRecords: async ({ database, companyId }, { fromContactId, toContactId, recordIds }) => {
    const { rows } = await sql<{ id: string }>`
      update ticket_links set contact_id = ${toContactId}
      where company_id = ${companyId} and contact_id = ${fromContactId}
        and ${recordIds === null ? sql`true` : sql`id = any(${recordIds})`}
      returning id
    `.execute(database);
    return rows.map(({ id }) => id);
  },

  exportRecords: (context, contactId) =>
    context.database
      .selectFrom('ticketLinks')
      .innerJoin('tickets', 'tickets.id', 'ticketLinks.ticketId')
      .select(['number', 'title', 'status', 'createdAt', 'excerpt', 'ticketLinks.attachments'])
      .where('ticketLinks.companyId', '=', context.companyId)
      .where(buildContactFilter(contactId))
      .orderBy('number')
      .execute(),
};
