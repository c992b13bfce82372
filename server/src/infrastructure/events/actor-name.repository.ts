import { type RawBuilder, sql } from 'kysely';

/** The current name of the actor of a `domain_events` row. Null for the system and for a deleted actor. */
export const domainEventActorName = sql<string | null>`case domain_events.actor_type
  when 'member' then (select name from members where members.id = domain_events.actor_id)
  when 'contact' then (select name from contacts where contacts.id = domain_events.actor_id)
  when 'automation' then (select name from automations where automations.id = domain_events.actor_id)
end`;

/** The name of the member `authorId`. A record without one was written by the actor of the event `eventFilter` selects. */
export function buildAuthorName(
  authorId: RawBuilder<unknown>,
  eventFilter: RawBuilder<unknown>,
): RawBuilder<string | null> {
  return sql`coalesce(
    (select name from members where members.id = ${authorId}),
    (select ${domainEventActorName} from domain_events where ${eventFilter} limit 1)
  )`;
}
