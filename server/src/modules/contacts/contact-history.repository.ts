import { sql } from 'kysely';
import { domainEventActorName } from '../../infrastructure/events/actor-name.repository.ts';
import { CONTACT_CHANGE_ACTIONS, FOLLOW_UP_ACTIONS } from './contact-activity.schemas.ts';
import type { ContactDataSource } from './contact-data-source.ts';

const CHANGE_EVENT_TYPES = CONTACT_CHANGE_ACTIONS.map((action) => sql.lit(`contact.${action}`));
const FOLLOW_UP_EVENT_TYPES = FOLLOW_UP_ACTIONS.map((action) => sql.lit(`conversation.follow_up_${action}`));

const subjectName = sql`case
  when data ? 'ownerId' then (select name from members where id = (data ->> 'ownerId')::uuid)
  when data ? 'tagId' then (select name from tags where id = (data ->> 'tagId')::uuid)
  when data ? 'sourceId' then (select name from contacts where id = (data ->> 'sourceId')::uuid)
end`;

export const domainEventDataSource: ContactDataSource = {
  name: 'history',

  buildTimelineQuery: (contactId) => sql`
    select id, occurred_at, jsonb_build_object(
      'kind', 'change', 'action', replace(type, 'contact.', ''),
      'actorType', actor_type, 'actorName', ${domainEventActorName},
      'changedFields', coalesce(data -> 'changedFields', '[]'), 'stage', data -> 'stage', 'subjectName', ${subjectName}
    )
    from domain_events where entity_id = ${contactId} and type in (${sql.join(CHANGE_EVENT_TYPES)})
    union all
    select id, occurred_at, jsonb_build_object(
      'kind', 'follow_up', 'action', replace(type, 'conversation.follow_up_', ''), 'actorName', ${domainEventActorName},
      'conversationId', entity_id, 'followUpAt', data -> 'followUpAt'
    )
    from domain_events
    where entity_id = any(array(select id from conversations where contact_id = ${contactId}))
      and type in (${sql.join(FOLLOW_UP_EVENT_TYPES)})
  `,

  exportRecords: (context, contactId) =>
    context.database
      .selectFrom('domainEvents')
      .select(['type', 'data', 'occurredAt'])
      .where('companyId', '=', context.companyId)
      .where('entityId', '=', contactId)
      .orderBy('sequence')
      .execute(),

  eraseRecords: async (context, { contactIds, conversationIds }) => {
    await context.database
      .deleteFrom('domainEvents')
      .where('companyId', '=', context.companyId)
      .where(sql<boolean>`entity_id = any(${[...contactIds, ...conversationIds]})`)
      .execute();
  },
};
