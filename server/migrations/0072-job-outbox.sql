-- The jobs of frequent writes, until a worker moves them to the job queue.
create table job_outbox (
  id bigint generated always as identity primary key,
  job_spec json not null
);
