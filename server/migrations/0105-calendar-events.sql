create table calendar_events (
  id uuid primary key,
  company_id uuid not null,
  owner_id uuid not null,
  title text not null,
  location text,
  -- An all-day event runs between midnights in UTC, which stand for the same days in every time zone.
  is_all_day boolean not null,
  start_at timestamptz(3) not null,
  end_at timestamptz(3) not null check (end_at > start_at),
  reminder_minutes integer,
  created_at timestamptz(3) not null,
  unique (company_id, id, start_at, end_at),
  foreign key (company_id, owner_id) references members (company_id, id) on delete cascade
);
create index on calendar_events (owner_id);

-- The owner and the attendees. The foreign key keeps the copied times current, so that one index
-- finds a member's events in a range however long their history is.
create table calendar_event_members (
  company_id uuid not null,
  event_id uuid not null,
  member_id uuid not null,
  start_at timestamptz(3) not null,
  end_at timestamptz(3) not null,
  primary key (event_id, member_id),
  foreign key (company_id, event_id, start_at, end_at)
    references calendar_events (company_id, id, start_at, end_at) on update cascade on delete cascade,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on calendar_event_members (member_id, end_at, start_at);
