-- Set for the events of a bulk write, such as an import. They appear in timelines but start no automation.
alter table domain_events add column is_history_only boolean not null default false;

create or replace function enqueue_automation_dispatch() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job(
    'automations.dispatch',
    json_build_object('companyId', company_id, 'data', json_build_object('eventIds', array_agg(id))),
    run_at => min(occurred_at)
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
