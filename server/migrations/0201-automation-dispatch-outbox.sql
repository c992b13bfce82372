-- add_job() sends NOTIFY, and PostgreSQL commits such transactions one at a time. The outbox does not.
create or replace function enqueue_automation_dispatch() returns trigger language plpgsql as $$
begin
  insert into job_outbox (job_spec)
  select json_build_object(
    'identifier', 'automations.dispatch',
    'payload', json_build_object('companyId', company_id, 'data', json_build_object('eventIds', array_agg(id))),
    'run_at', min(occurred_at)
  )
  from new_events
  where not is_history_only and exists (
    select from automations
    where automations.company_id = new_events.company_id
      and automations.enabled_at <= new_events.occurred_at
      and new_events.type = any(automations.event_types)
  )
  group by company_id, entity_id;
  return null;
end $$;
