import { sql } from 'kysely';
import type { Context, PendingDomainEvent, PendingJob } from '../context.ts';
import type { JobPayload } from '../jobs/job.ts';
import { buildOutboxInsert } from '../jobs/jobs.repository.ts';
import type { DomainEvent, DomainEventType } from './domain-event.ts';

function listSubscriberJobs(context: Context, event: PendingDomainEvent): PendingJob[] {
  if (event.isHistoryOnly) return [];
  const payload: JobPayload = { companyId: event.companyId, causeId: event.causeId, data: { eventId: event.id } };
  return context.listSubscriberNames(event.type).map((name) => ({ name, payload, runAt: event.occurredAt }));
}

/** Inserts the events, and in the same statement one job for each of their subscribers. */
export async function insertDomainEvents(context: Context, events: PendingDomainEvent[]): Promise<void> {
  const subscriberJobs = events.flatMap((event) => listSubscriberJobs(context, event));
  await sql`
    with subscriber_jobs as (${buildOutboxInsert(subscriberJobs)})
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
