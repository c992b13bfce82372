import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { domainEventActorName } from '../../infrastructure/events/actor-name.repository.ts';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../infrastructure/http/pagination.ts';
import type { TicketRow } from './tickets.repository.ts';
import { type TicketActivity, ticketActivitySchema } from './tickets.schemas.ts';

const ACTIVITY_EVENT_TYPES = ticketActivitySchema.shape.type.options.map((type) => `ticket.${type}`);

const subjectName = sql<string | null>`case type
  when 'ticket.assigned' then (select name from members where id = (data ->> 'assigneeId')::uuid)
  when 'ticket.category_changed' then (select name from ticket_categories where id = (data ->> 'categoryId')::uuid)
end`;

/** Newest first. The cursor is an event's id, because gaps in `sequence` would reveal internal notes. */
export async function selectTicketActivityPage(
  context: Context,
  ticket: TicketRow,
  { cursor, limit }: PageQuery,
): Promise<Page<TicketActivity>> {
  const [lastEventId] = cursor ? decodeCursor(cursor, z.tuple([z.uuid()])) : [];
  const rows = await context.database
    .selectFrom('domainEvents')
    .select(['id', 'actorType', 'actorId', 'occurredAt'])
    .select([
      sql<TicketActivity['type']>`split_part(type, '.', 2)`.as('type'),
      sql<TicketActivity['data']>`data`.as('data'),
      domainEventActorName.as('actorName'),
      subjectName.as('subjectName'),
    ])
    .where('companyId', '=', context.companyId)
    .where('entityId', '=', ticket.id)
    .where(sql<boolean>`type = any(${ACTIVITY_EVENT_TYPES})`)
    .$if(lastEventId !== undefined, (query) =>
      query.where(sql<boolean>`sequence < (select sequence from domain_events where id = ${lastEventId})`),
    )
    .orderBy('sequence', 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, ({ id }) => [id]);
}

/** The current name of the automation that raised the ticket. Null once that automation is deleted. */
export async function selectRaisingAutomationName(context: Context, ticketId: string): Promise<string | null> {
  const event = await context.database
    .selectFrom('domainEvents')
    .select(domainEventActorName.as('actorName'))
    .where('companyId', '=', context.companyId)
    .where('entityId', '=', ticketId)
    .where('type', '=', 'ticket.created')
    .executeTakeFirst();
  return event?.actorName ?? null;
}
