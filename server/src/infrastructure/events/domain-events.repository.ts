import type { Context, PendingDomainEvent } from '../context.ts';
import type { Statement } from '../database/database.ts';
import type { DomainEvent, DomainEventType } from './domain-event.ts';

const EVENTS_INSERT = `
  insert into domain_events
    (id, company_id, type, entity_id, actor_type, actor_id, cause_id, is_history_only, data, occurred_at)
  select * from json_to_recordset($1) as (
    id uuid, "companyId" uuid, type text, "entityId" uuid, "actorType" actor_type, "actorId" uuid, "causeId" uuid,
    "isHistoryOnly" boolean, data jsonb, "occurredAt" timestamptz
  )`;

export function buildDomainEventsInsert(events: PendingDomainEvent[]): Statement {
  return { sql: EVENTS_INSERT, parameters: [JSON.stringify(events)] };
}

export async function findDomainEvent<TType extends DomainEventType>(
  context: Context,
  eventId: string,
): Promise<DomainEvent<TType> | undefined> {
  const row = await context.database
    .selectFrom('domainEvents')
    .select(['id', 'type', 'entityId', 'actorType', 'actorId', 'data', 'occurredAt'])
    .where('companyId', '=', context.companyId)
    .where('id', '=', eventId)
    .executeTakeFirst();
  // recordDomainEvent is the only writer, and its parameter type pairs `type` with `data`.
  return row as DomainEvent<TType> | undefined;
}
