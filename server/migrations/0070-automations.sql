create type automation_match_mode as enum ('all', 'any');
create type automation_run_status as enum ('ok', 'skipped', 'pending', 'error');

create table automations (
  id uuid primary key,
  company_id uuid not null references companies on delete cascade,
  name text not null,
  sort_index integer not null,
  template_key text,
  trigger jsonb not null,
  match_mode automation_match_mode not null,
  conditions jsonb not null,
  actions jsonb not null,
  -- The domain event types that the trigger's definition subscribes to.
  event_types text[] not null,
  -- Null while the automation is off. It ignores whatever happened before this time.
  enabled_at timestamptz(3),
  unique (company_id, id)
);
create index on automations (company_id, sort_index) where enabled_at is not null;

create table automation_runs (
  id uuid primary key,
  sequence bigint generated always as identity,
  company_id uuid not null,
  automation_id uuid not null,
  -- Identifies the event, the elapsed period or the scheduled time that caused the run.
  idempotency_key text not null,
  subject_type text not null,
  subject_id uuid not null,
  event_id uuid,
  -- The event or the run that began the causal chain.
  cause_id uuid not null,
  -- report copies values of these records, so erasing one deletes the run.
  contact_id uuid,
  conversation_id uuid,
  status automation_run_status not null,
  report jsonb not null,
  ran_at timestamptz(3) not null,
  retried_at timestamptz(3),
  unique (automation_id, idempotency_key),
  unique (automation_id, cause_id),
  foreign key (company_id, automation_id) references automations (company_id, id) on delete cascade,
  foreign key (company_id, contact_id) references contacts (company_id, id) on delete cascade,
  foreign key (company_id, conversation_id) references conversations (company_id, id) on delete cascade
);
create index on automation_runs (company_id, sequence);
create index on automation_runs (company_id, sequence) where status = 'error';
create index on automation_runs (automation_id, sequence);
create index on automation_runs (automation_id, ran_at);
create index on automation_runs (contact_id) where contact_id is not null;
create index on automation_runs (conversation_id) where conversation_id is not null;

-- Within a pool, round robin picks the member with the lowest sequence.
create table automatic_assignments (
  company_id uuid not null,
  member_id uuid not null,
  pool_key text not null,
  sequence bigserial,
  primary key (member_id, pool_key),
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);

-- Set when an automation's action led to the event, directly or through jobs: the cause_id of that run.
alter table domain_events add column cause_id uuid;

-- A trigger, not a subscriber: an event that no enabled automation subscribes to costs one index lookup, with no
-- job and no round trip. One job takes all of a transaction's events for a record, so automations run in order.
create function enqueue_automation_dispatch() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job(
    'automations.dispatch',
    json_build_object('companyId', company_id, 'data', json_build_object('eventIds', array_agg(id))),
    run_at => min(occurred_at)
  )
  from new_events
  where exists (
    select from automations
    where automations.company_id = new_events.company_id
      and automations.enabled_at <= new_events.occurred_at
      and new_events.type = any(automations.event_types)
  )
  group by company_id, entity_id;
  return null;
end $$;

create trigger enqueue_automation_dispatch after insert on domain_events
referencing new table as new_events
for each statement execute function enqueue_automation_dispatch();
