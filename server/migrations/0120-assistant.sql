create type assistant_role as enum ('user', 'assistant');
create type assistant_proposal_status as enum ('pending', 'confirmed', 'dismissed');
create type assistant_usage_kind as enum ('request', 'transcription');

create table assistant_messages (
  id uuid primary key,
  company_id uuid not null,
  member_id uuid not null,
  -- The id of the member's message. That message and its answer are stored and deleted together.
  exchange_id uuid not null,
  sequence integer generated always as identity,
  role assistant_role not null,
  text text not null,
  is_dictated boolean not null default false,
  cards jsonb not null default '[]',
  -- The contacts and colleagues whose data the model received. Erasing one of them deletes the exchange.
  subject_ids uuid[] not null default '{}',
  created_at timestamptz not null,
  unique (company_id, id),
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);

create index on assistant_messages (member_id, sequence);
create index on assistant_messages (exchange_id);

-- The id of a confirmed proposal is also the id of the event, ticket, note or chat message that it created.
create table assistant_proposals (
  id uuid primary key,
  company_id uuid not null,
  member_id uuid not null,
  message_id uuid not null,
  sort_index integer not null,
  action jsonb not null,
  status assistant_proposal_status not null default 'pending',
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade,
  foreign key (company_id, message_id) references assistant_messages (company_id, id) on delete cascade
);

create index on assistant_proposals (message_id);

-- Separate from the messages, so that clearing the history restores no requests.
create table assistant_usage (
  company_id uuid not null,
  member_id uuid not null,
  date date not null,
  kind assistant_usage_kind not null,
  used_count integer not null check (used_count >= 0),
  primary key (member_id, date, kind),
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
