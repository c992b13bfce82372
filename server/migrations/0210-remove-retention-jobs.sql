-- The retention module replaces these jobs, which no longer have a handler.
delete from job_outbox
where job_spec ->> 'identifier' in
  ('notifications.start_retention', 'notifications.delete_expired', 'automations.run_retention');

select from graphile_worker.complete_jobs(array(
  select id from graphile_worker.jobs
  where task_identifier in ('notifications.start_retention', 'notifications.delete_expired', 'automations.run_retention')
));
