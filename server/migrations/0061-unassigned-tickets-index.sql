-- IS NULL does not fix a leading index column, so the index on assignee_id cannot return this list in order.
create index on tickets (company_id, last_activity_at desc, id desc) where status <> 'closed' and assignee_id is null;
