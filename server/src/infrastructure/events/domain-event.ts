import { type Context, getPendingEffects } from '../context.ts';
import type { ActorType } from '../database/schema.generated.ts';
import { createTimeOrderedId } from '../database/time-ordered-id.ts';
import { enqueueJob } from '../jobs/job.ts';

/**
 * Maps each event type to its data. A module adds its own types by declaration merging in its
 * `.events.ts` file. Data holds ids and changed values, never message text.
 */
export interface DomainEventData {
  'company.created': { plan: string };
}

export type DomainEventType = keyof DomainEventData;

/** The prefix of `type` names the entity that `entityId` refers to. */
type NewDomainEvent<TType extends DomainEventType = DomainEventType> = {
  [Type in TType]: { type: Type; entityId: string; data: DomainEventData[Type] };
}[TType];

export type DomainEvent<TType extends DomainEventType = DomainEventType> = NewDomainEvent<TType> & {
  id: string;
  actorType: ActorType;
  actorId: string | null;
  occurredAt: Date;
};

/** Appends the event and enqueues one job per subscriber, when the transaction commits. */
export function recordDomainEvent(context: Context, event: NewDomainEvent): void {
  const eventId = createTimeOrderedId();
  getPendingEffects(context).domainEvents.push({
    id: eventId,
    companyId: context.companyId,
    type: event.type,
    entityId: event.entityId,
    actorType: context.actor.type,
    actorId: context.actor.id,
    causeId: context.causeId,
    isHistoryOnly: context.isHistoryOnly ?? false,
    data: event.data,
    occurredAt: context.clock.now(),
  });
  if (context.isHistoryOnly) return;
  for (const name of context.listSubscriberNames(event.type)) {
    enqueueJob(context, { name }, { eventId }, { isBuffered: true });
  }
}
