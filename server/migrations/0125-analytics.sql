-- A member has answered the customer's first message, or the one that last reopened the conversation.
alter table conversations add column has_first_reply boolean not null default false;

-- Covers the inbox metrics, whose events are scattered among the far more numerous message events.
create index on domain_events (company_id, type, occurred_at) include (id, entity_id, actor_id, data)
where type in ('conversation.created', 'conversation.status_changed', 'conversation.first_replied', 'conversation.rated');
create index on domain_events (company_id, ((data -> 'waitMs')::bigint)) where type = 'conversation.first_replied';

create index on tickets (company_id, resolved_at) where resolved_at is not null;
create index on enrollments (company_id, assigned_at) include (id, member_id, course_id, completed_at);
create index on enrollments (company_id, completed_at) include (member_id) where completed_at is not null;
