import type { Context, PendingEffects } from '../context.ts';
import type { DomainEvent, DomainEventType } from './domain-event.ts';

export async function insertDomainEvents(context: Context, events: PendingEffects['domainEvents']): Promise<void> {
  await context.database.insertInto('domainEvents').values(events).execute();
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
