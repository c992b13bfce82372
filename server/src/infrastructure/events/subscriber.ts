import type { Context } from '../context.ts';
import { defineJob, handleJob, type JobHandler } from '../jobs/job.ts';
import type { DomainEvent, DomainEventType } from './domain-event.ts';
import { findDomainEvent } from './domain-events.repository.ts';

interface SubscriberDefinition<TType extends DomainEventType> {
  name: string;
  eventTypes: readonly TType[];
  handler: (context: Context, event: DomainEvent<TType>) => Promise<void>;
}

export interface Subscriber extends JobHandler {
  eventTypes: readonly string[];
}

/** A subscriber is a job: it runs in its own transaction after the event's, at least once. */
export function defineSubscriber<TType extends DomainEventType>(definition: SubscriberDefinition<TType>): Subscriber {
  const job = defineJob<{ eventId: string }>(definition.name);
  const jobHandler = handleJob(job, async (context, { eventId }) => {
    const event = await findDomainEvent<TType>(context, eventId);
    // The event is gone when its entity was erased before the job ran.
    if (event) await definition.handler(context, event);
  });
  return { ...jobHandler, eventTypes: definition.eventTypes };
}
