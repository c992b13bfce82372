import { sql } from 'kysely';

/** The current name of the actor of a `domain_events` row. Null for the system and for a deleted actor. */
export const domainEventActorName = sql<string | null>`case domain_events.actor_type
  when 'member' then (select name from members where members.id = domain_events.actor_id)
  when 'contact' then (select name from contacts where contacts.id = domain_events.actor_id)
  when 'automation' then (select name from automations where automations.id = domain_events.actor_id)
end`;
