create type device_platform as enum ('ios', 'android');

create table notifications (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  member_id uuid not null,
  type text not null,
  -- The record that a tap opens. conversation_id and contact_id repeat it, so that erasure cascades.
  entity_id uuid not null,
  conversation_id uuid,
  contact_id uuid,
  actor_id uuid,
  subject text,
  preview text,
  -- The message, note or comment that preview was copied from.
  source_id uuid,
  is_collapsible boolean not null,
  event_count integer not null default 1,
  created_at timestamptz(3) not null,
  read_at timestamptz(3),
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade,
  foreign key (company_id, actor_id) references members (company_id, id) on delete cascade,
  foreign key (company_id, conversation_id) references conversations (company_id, id) on delete cascade,
  foreign key (company_id, contact_id) references contacts (company_id, id) on delete cascade
);
create index on notifications (member_id, created_at desc, id desc);
create index on notifications (member_id, type) where read_at is null;
create unique index on notifications (entity_id, member_id, type) where is_collapsible and read_at is null;
create index on notifications (entity_id);
create index on notifications (conversation_id) where conversation_id is not null;
create index on notifications (contact_id) where contact_id is not null;
create index on notifications (actor_id) where actor_id is not null;
create index on notifications (source_id) where source_id is not null;

-- A collapsed notification stands for several events, so the handled events are recorded apart from it.
create table notification_keys (
  company_id uuid not null references companies on delete cascade,
  key text not null,
  created_at timestamptz(3) not null,
  primary key (company_id, key)
);

-- A member without a row has every category on.
create table notification_prefs (
  member_id uuid primary key,
  company_id uuid not null,
  inbox boolean not null default true,
  chat boolean not null default true,
  calls boolean not null default true,
  attendance boolean not null default true,
  learning boolean not null default true,
  helpdesk boolean not null default true,
  calendar boolean not null default true,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);

create table device_tokens (
  session_id uuid primary key references auth_sessions on delete cascade,
  company_id uuid not null,
  member_id uuid not null,
  platform device_platform not null,
  token text not null unique,
  updated_at timestamptz(3) not null,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on device_tokens (member_id);
