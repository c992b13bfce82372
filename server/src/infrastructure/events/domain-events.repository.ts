import { sql } from 'kysely';
import type { Context, PendingDomainEvent, PendingJob } from '../context.ts';
import { buildOutboxInsert } from '../jobs/jobs.repository.ts';
import type { DomainEvent, DomainEventType } from './domain-event.ts';

/** Also inserts `batchedJobs`, which saves most writes a statement. */
export async function insertDomainEvents(
  context: Context,
  events: PendingDomainEvent[],
  batchedJobs: PendingJob[],
): Promise<void> {
  await sql`
    with outbox_jobs as (${buildOutboxInsert(batchedJobs)})
    insert into domain_events
      (id, company_id, type, entity_id, actor_type, actor_id, cause_id, is_history_only, data, occurred_at)
    select * from json_to_recordset(${JSON.stringify(events)}) as (
      id uuid, "companyId" uuid, type text, "entityId" uuid, "actorType" actor_type, "actorId" uuid, "causeId" uuid,
      "isHistoryOnly" boolean, data jsonb, "occurredAt" timestamptz
    )`.execute(context.database);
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
