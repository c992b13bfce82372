-- One row for each run of a timer. It holds only ids and outlives the run, which retention deletes after 90 days: a
-- timer's period can last longer, and erasing a member finds the tickets that the run raised by cause_id.
create table automation_timer_keys (
  company_id uuid not null references companies on delete cascade,
  -- Not a foreign key, because those tickets also outlive the automation.
  automation_id uuid not null,
  idempotency_key text not null,
  subject_id uuid not null,
  conversation_id uuid,
  cause_id uuid not null,
  primary key (automation_id, idempotency_key),
  foreign key (company_id, conversation_id) references conversations (company_id, id) on delete cascade
);
create index on automation_timer_keys (subject_id);
create index on automation_timer_keys (conversation_id) where conversation_id is not null;

insert into automation_timer_keys
select company_id, automation_id, idempotency_key, subject_id, conversation_id, cause_id
from automation_runs where event_id is null and subject_type <> 'company';
