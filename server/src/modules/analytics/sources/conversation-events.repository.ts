import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context.ts';
import type { DomainEventType } from '../../../infrastructure/events/domain-event.ts';
import type { SqlFragment } from '../metric-source.repository.ts';

export const conversationDetails = sql`
  select contacts.name as title, json_build_object('id', contacts.id, 'channel', conversations.channel) as contact
  from conversations join contacts on contacts.id = conversations.contact_id
  where conversations.id = samples.target_id`;

/** The table `events`: the company's events of one type, except those of deleted contacts. */
export function buildEventTable({ companyId }: Context, type: DomainEventType): SqlFragment {
  // The type is a literal, so that a generic plan can use the partial index.
  return sql`(
    select id, entity_id, actor_id, data, occurred_at from domain_events
    where company_id = ${companyId} and type = ${sql.lit(type)} and entity_id not in (
      select conversations.id from contacts join conversations on conversations.contact_id = contacts.id
      where contacts.company_id = ${companyId} and contacts.deleted_at is not null
    )
  ) events`;
}
