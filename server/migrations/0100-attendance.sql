create extension if not exists btree_gist;

create type attendance_source as enum ('app');
create type attendance_flag as enum ('night_shift', 'missing_check_out');
create type attendance_correction_status as enum ('pending', 'approved', 'rejected');

create table shifts (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  member_id uuid not null,
  -- Shared by the shifts that one repetition created.
  series_id uuid,
  start_at timestamptz(3) not null,
  end_at timestamptz(3) not null,
  -- The check-in of the first session that overlaps the shift. Every write to either table recalculates it.
  arrived_at timestamptz(3),
  -- Null before the arrival, and 0 for an arrival within the tolerance.
  late_minutes integer generated always as (
    case
      when arrived_at - start_at > interval '5 minutes' then floor(extract(epoch from arrived_at - start_at) / 60)
      when arrived_at is not null then 0
    end
  ) stored,
  is_late_event_recorded boolean not null default false,
  -- 24 wall-clock hours and a daylight saving change. Range queries rely on this bound.
  check (end_at > start_at and end_at - start_at <= interval '26 hours'),
  exclude using gist (member_id with =, tstzrange(start_at, end_at) with &&),
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on shifts (member_id, start_at);
create index on shifts (company_id, start_at);

create table attendance_sessions (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  member_id uuid not null,
  -- The day of the check-in in the company's time zone. The session counts on this day.
  date date not null,
  check_in_at timestamptz(3) not null,
  check_out_at timestamptz(3) check (check_out_at >= check_in_at),
  source attendance_source not null default 'app',
  minutes integer generated always as (floor(extract(epoch from check_out_at - check_in_at) / 60)) stored,
  -- The first 23:59 after the check-in, company time. A session that is still open then gets a flag.
  cutoff_at timestamptz(3) not null,
  -- Totals include only the sessions without a flag.
  flag attendance_flag,
  unique (company_id, id),
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create unique index attendance_sessions_open on attendance_sessions (company_id, member_id) where check_out_at is null;
create index on attendance_sessions (member_id, date);
create index on attendance_sessions (company_id, date);
create index on attendance_sessions (company_id, check_in_at) where flag = 'missing_check_out';

create table attendance_corrections (
  id uuid primary key,
  company_id uuid not null,
  member_id uuid not null,
  -- Null for a session that was never recorded, until the approval creates it.
  session_id uuid,
  author_id uuid not null,
  reason text not null,
  original_check_in_at timestamptz(3),
  original_check_out_at timestamptz(3),
  check_in_at timestamptz(3) not null,
  -- Null when only the check-in of an open session is corrected.
  check_out_at timestamptz(3) check (check_out_at > check_in_at),
  status attendance_correction_status not null,
  created_at timestamptz(3) not null,
  reviewer_id uuid,
  review_note text,
  reviewed_at timestamptz(3),
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade,
  foreign key (company_id, author_id) references members (company_id, id),
  foreign key (company_id, reviewer_id) references members (company_id, id),
  foreign key (company_id, session_id) references attendance_sessions (company_id, id) on delete cascade
);
create index on attendance_corrections (session_id);
create unique index on attendance_corrections (company_id, session_id) where status = 'pending';
create index on attendance_corrections (member_id, check_in_at);
