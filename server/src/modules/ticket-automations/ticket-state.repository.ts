import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import { selectNewestMatchIds } from '../../infrastructure/search/newest-matches.repository.ts';

/** What conditions and variables read besides the ticket's row. */
export interface TicketPeople {
  raiserName: string | null;
  raiserTeamIds: string[];
}

export const openTicketCount = sql<number>`(
  select count(*) from tickets
  where company_id = members.company_id and assignee_id = members.id and status <> 'closed' and status <> 'resolved'
)`;

export function findTicketPeople(context: Context, ticketId: string): Promise<TicketPeople | undefined> {
  return context.database
    .selectFrom('tickets')
    .select([
      sql<string | null>`(select name from members where id = raised_by)`.as('raiserName'),
      sql<string[]>`array(select team_id from team_members where member_id = raised_by)`.as('raiserTeamIds'),
    ])
    .where('companyId', '=', context.companyId)
    .where('id', '=', ticketId)
    .executeTakeFirst();
}

export function selectTicketTitles(
  context: Context,
  ticketIds: string[],
): Promise<{ id: string; number: number; title: string }[]> {
  return context.database
    .selectFrom('tickets')
    .select(['id', 'number', 'title'])
    .where('companyId', '=', context.companyId)
    .where(sql<boolean>`id = any(${ticketIds})`)
    .execute();
}

/** `term` is a ticket's number, or part of its title or description. Newest first. */
export async function searchTicketIds(context: Context, term: string, limit: number): Promise<string[]> {
  const ticketNumber = /^#?(\d{1,9})$/.exec(term)?.[1];
  if (!ticketNumber) {
    return (await selectNewestMatchIds(context, { table: 'tickets', timeColumn: 'createdAt', term, limit })).items;
  }
  const tickets = await context.database
    .selectFrom('tickets')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('number', '=', Number(ticketNumber))
    .execute();
  return tickets.map(({ id }) => id);
}
