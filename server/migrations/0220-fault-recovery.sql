-- add_jobs silently skips a keyed job when a worker is fetching the job that it replaces. The next call finds that
-- job locked, and adds the new one beside it.
create function enqueue_jobs(job_specs json) returns void language plpgsql as $$
declare
  specs graphile_worker.job_spec[] := array(select json_populate_recordset(null::graphile_worker.job_spec, job_specs));
  added_keys text[];
begin
  while cardinality(specs) > 0 loop
    added_keys := array(select key from graphile_worker.add_jobs(specs) where key is not null);
    specs := array(select spec from unnest(specs) spec where spec.job_key is not null and spec.job_key <> all(added_keys));
  end loop;
end $$;

alter type channel_fault add value 'storage_full';

-- The expiry time of each request in progress, by reservation id. A killed process cannot release its own.
alter table assistant_usage add column reservations jsonb not null default '{}';
