import { sql } from 'kysely';
import type { Context, PendingDomainEvent } from '../context.ts';
import { type Placeholders, PreparedQuery } from '../database/prepared-query.ts';
import type { DomainEvent, DomainEventType } from './domain-event.ts';

const eventsInsert = new PreparedQuery(
  (_context, { eventsJson }: Placeholders<{ eventsJson: string }>) => sql`
    insert into domain_events
      (id, company_id, type, entity_id, actor_type, actor_id, cause_id, is_history_only, data, occurred_at)
    select * from json_to_recordset(${eventsJson}) as (
      id uuid, "companyId" uuid, type text, "entityId" uuid, "actorType" actor_type, "actorId" uuid, "causeId" uuid,
      "isHistoryOnly" boolean, data jsonb, "occurredAt" timestamptz
    )`,
);

const eventQuery = new PreparedQuery(({ database, companyId }, { eventId }: Placeholders<{ eventId: string }>) =>
  database
    .selectFrom('domainEvents')
    .select(['id', 'type', 'entityId', 'actorType', 'actorId', 'data', 'occurredAt'])
    .where('companyId', '=', companyId)
    .where('id', '=', eventId),
);

export function insertDomainEvents(context: Context, events: PendingDomainEvent[]): void {
  eventsInsert.executeDeferred(context, { eventsJson: JSON.stringify(events) });
}

export async function findDomainEvent<TType extends DomainEventType>(
  context: Context,
  eventId: string,
): Promise<DomainEvent<TType> | undefined> {
  const row = await eventQuery.executeTakeFirst(context, { eventId });
  // recordDomainEvent is the only writer, and its parameter type pairs `type` with `data`.
  return row as DomainEvent<TType> | undefined;
}
