import type { Context } from '../context.ts';
import { defineJob, handleJob, type JobHandler, type JobOptions } from '../jobs/job.ts';
import type { DomainEvent, DomainEventType } from './domain-event.ts';
import { findDomainEvent } from './domain-events.repository.ts';

interface SubscriberDefinition<TType extends DomainEventType> extends Partial<Pick<JobOptions, 'isBatchable'>> {
  name: string;
  eventTypes: readonly TType[];
  handler: (context: Context, event: DomainEvent<TType>) => Promise<void>;
}

export interface Subscriber extends JobHandler {
  eventTypes: readonly string[];
}

/** A subscriber is a job: it runs in a transaction after the event's, at least once. */
export function defineSubscriber<TType extends DomainEventType>({
  name,
  eventTypes,
  handler,
  isBatchable,
}: SubscriberDefinition<TType>): Subscriber {
  async function handleEvent(context: Context, { eventId }: { eventId: string }): Promise<void> {
    const event = await findDomainEvent<TType>(context, eventId);
    // The event is gone when its entity was erased before the job ran.
    if (event) await handler(context, event);
  }
  const job = defineJob<{ eventId: string }>(name);
  return { ...handleJob(job, handleEvent, { isBatchable }), eventTypes };
}
