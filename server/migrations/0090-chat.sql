create type chat_thread_kind as enum ('direct', 'group');
create type chat_message_type as enum ('text', 'voice', 'image', 'file', 'call', 'activity');

-- No index contains last_sequence or last_message_at, so the update that every message makes stays within its page.
create table chat_threads (
  id uuid primary key,
  company_id uuid not null references companies on delete cascade,
  kind chat_thread_kind not null,
  name text,
  -- The two member ids in ascending order, which gives a pair one direct thread.
  direct_member_ids uuid[] unique,
  created_by uuid,
  last_sequence integer not null default 0,
  -- Less than last_sequence exactly while a notification job is pending.
  last_notified_sequence integer not null default 0,
  last_message_at timestamptz(3) not null,
  created_at timestamptz(3) not null,
  unique (company_id, id),
  check ((kind = 'group') = (name is not null)),
  check ((kind = 'direct') = (direct_member_ids is not null)),
  foreign key (company_id, created_by) references members (company_id, id) on delete set null (created_by)
) with (fillfactor = 70);

create table chat_thread_members (
  company_id uuid not null,
  thread_id uuid not null,
  member_id uuid not null,
  -- The thread's last_sequence when the member joined. Read ticks of earlier messages do not wait for the member.
  joined_sequence integer not null,
  last_read_sequence integer not null,
  is_muted boolean not null default false,
  primary key (thread_id, member_id),
  foreign key (company_id, thread_id) references chat_threads (company_id, id) on delete cascade,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
) with (fillfactor = 70);
create index on chat_thread_members (member_id);

create table chat_messages (
  id uuid primary key,
  company_id uuid not null,
  thread_id uuid not null,
  sequence integer not null,
  version integer not null default 1,
  type chat_message_type not null,
  author_id uuid,
  automation_id uuid,
  body text not null,
  attachments jsonb not null default '[]',
  mentions jsonb not null default '[]',
  details jsonb not null default '{}',
  quoted_sequence integer,
  search_text text not null generated always as (
    normalize_search_text(case when type = 'file' then trim(body || ' ' || coalesce(attachments -> 0 ->> 'name', '')) else body end)
  ) stored,
  created_at timestamptz(3) not null,
  -- A deleted message keeps its row, without content, so that sequences stay gapless.
  deleted_at timestamptz(3),
  -- The included columns let an unread count read only the index.
  unique (thread_id, sequence) include (author_id, type, deleted_at),
  foreign key (company_id, thread_id) references chat_threads (company_id, id) on delete cascade,
  foreign key (company_id, author_id) references members (company_id, id) on delete set null (author_id),
  foreign key (company_id, automation_id) references automations (company_id, id) on delete set null (automation_id)
);
create index on chat_messages (author_id);
create index on chat_messages (automation_id) where automation_id is not null;
create index on chat_messages (thread_id, quoted_sequence) where quoted_sequence is not null;
create index on chat_messages (thread_id, sequence) where type in ('image', 'file') and attachments <> '[]';
create index on chat_messages (company_id, created_at desc, id desc);
create index on chat_messages using gin (company_id, search_text gin_trgm_ops);

create trigger delete_detached_files after delete or update of attachments on chat_messages
for each row when (old.attachments <> '[]') execute function delete_detached_files('chat_message', 'attachments');

create table chat_reactions (
  company_id uuid not null,
  thread_id uuid not null,
  sequence integer not null,
  member_id uuid not null,
  emoji text not null,
  created_at timestamptz(3) not null,
  primary key (thread_id, sequence, member_id),
  foreign key (company_id, thread_id) references chat_threads (company_id, id) on delete cascade,
  foreign key (thread_id, sequence) references chat_messages (thread_id, sequence) on delete cascade,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on chat_reactions (member_id);
