-- Jobs for the subscribers of committed domain events, until a worker moves them to the job queue.
create table subscriber_outbox (
  id bigint generated always as identity primary key,
  job_spec json not null
);
