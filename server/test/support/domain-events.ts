import { server } from './test-server.ts';

export function listDomainEvents(entityId) {
  return server.runtime.database
    .selectFrom('domainEvents')
    .select(['type', 'actorType', 'actorId', 'data'])
    .where('entityId', '=', entityId)
    .orderBy('sequence')
    .execute();
}
