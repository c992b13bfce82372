create type call_kind as enum ('audio', 'video');
create type call_state as enum ('ringing', 'active', 'ended', 'missed');
create type call_end_reason as enum ('completed', 'no_answer', 'cancelled', 'declined', 'busy');
-- 'silenced' is 'ringing' for a member whose calls category is off.
create type call_participant_state as enum ('ringing', 'silenced', 'joined', 'left', 'declined', 'missed');

create table calls (
  id uuid primary key,
  company_id uuid not null,
  thread_id uuid not null,
  room_name text not null unique generated always as ('call:' || id::text) stored,
  kind call_kind not null,
  started_by uuid not null,
  state call_state not null default 'ringing',
  end_reason call_end_reason,
  version integer not null default 0,
  started_at timestamptz(3) not null,
  answered_at timestamptz(3),
  ended_at timestamptz(3),
  unique (company_id, id),
  check ((ended_at is null) = (state in ('ringing', 'active'))),
  check ((ended_at is null) = (end_reason is null)),
  foreign key (company_id, thread_id) references chat_threads (company_id, id) on delete cascade,
  foreign key (company_id, started_by) references members (company_id, id) on delete cascade
);
create unique index calls_live_thread_key on calls (company_id, thread_id) where ended_at is null;
create index on calls (thread_id);
create index on calls (started_by);

create table call_participants (
  company_id uuid not null,
  call_id uuid not null,
  member_id uuid not null,
  state call_participant_state not null,
  -- A device chooses a new peer_id each time that it joins.
  peer_id uuid,
  -- The device that is in the call. A joined row without it has signed out, or has moved to another call.
  session_id uuid references auth_sessions on delete set null,
  is_muted boolean not null default false,
  is_camera_on boolean not null default false,
  -- A count rather than a time, so that an outage of the server ends no call.
  missed_ping_count integer not null default 0,
  joined_at timestamptz(3),
  primary key (call_id, member_id),
  foreign key (company_id, call_id) references calls (company_id, id) on delete cascade,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create unique index call_participants_one_call_key on call_participants (member_id) where session_id is not null;
create index on call_participants (session_id) where session_id is not null;
create index on call_participants (member_id);
