-- The ticket lists filter on these columns without reading the table.
drop index tickets_company_id_last_activity_at_id_idx, tickets_company_id_last_activity_at_id_idx1;

create index on tickets (company_id, last_activity_at desc, id desc)
include (status, raised_by, assignee_id, priority, category_id);

create index on tickets (company_id, last_activity_at desc, id desc)
include (status, raised_by, assignee_id, priority, category_id, due_at) where status <> 'closed';

-- A contact's timeline shows only these events of its conversations.
create index on domain_events (entity_id) where type in (
  'conversation.follow_up_set',
  'conversation.follow_up_completed',
  'conversation.follow_up_cancelled'
);
