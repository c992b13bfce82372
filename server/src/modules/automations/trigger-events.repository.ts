import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context.ts';
import type { DomainEvent } from '../../infrastructure/events/domain-event.ts';

type TriggerEvent = DomainEvent & { causeId: string | null };

/** Oldest first. */
export async function selectEventsById(context: Context, eventIds: string[]): Promise<TriggerEvent[]> {
  const { rows } = await sql<TriggerEvent>`
    select * from domain_events where company_id = ${context.companyId} and id = any(${eventIds}) order by sequence
  `.execute(context.database);
  return rows;
}

/** Newest first. */
export async function selectEntityEvents(
  context: Context,
  eventTypes: string[],
  entityIds: string[],
): Promise<DomainEvent[]> {
  const { rows } = await sql<DomainEvent>`
    select * from domain_events
    where company_id = ${context.companyId} and entity_id = any(${entityIds}) and type = any(${eventTypes})
    order by sequence desc
  `.execute(context.database);
  return rows;
}

/** Newest first, from `until` back. Each type is read from the index in order, which `type = any()` would prevent. */
export async function selectLatestEvents(
  context: Context,
  eventTypes: string[],
  until: Date,
  limit: number,
): Promise<DomainEvent[]> {
  const { rows } = await sql<DomainEvent>`
    select events.* from unnest(${eventTypes}::text[]) event_type, lateral (
      select * from domain_events
      where company_id = ${context.companyId} and type = event_type and occurred_at <= ${until}
      order by occurred_at desc limit ${limit}
    ) events
    order by occurred_at desc, sequence desc limit ${limit}
  `.execute(context.database);
  return rows;
}
