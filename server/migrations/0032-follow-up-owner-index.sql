-- Home and the reminder list read one member's follow-ups in time order.
create index on conversations (company_id, coalesce(assignee_id, follow_up_set_by), follow_up_at)
  where follow_up_at is not null and status <> 'closed';
