alter table members add column avatar_key uuid unique;

create trigger delete_detached_files after delete or update of avatar_key on members
for each row when (old.avatar_key is not null) execute function delete_detached_files('member_avatar', 'avatar_key');

-- The app reports both after it signs in. They stay null for a session of the website.
alter table auth_sessions
  add column device_name text,
  add column device_platform device_platform;

-- The time of the first event that no digest has covered; null for a type that digests omit. Unlike created_at,
-- it does not advance when events collapse, so a busy conversation cannot postpone its own digest.
alter table notifications add column digest_pending_since timestamptz(3);
create index on notifications (digest_pending_since) where digest_pending_since is not null and read_at is null;

-- A member without a row has the digest on.
create table digest_settings (
  member_id uuid primary key,
  company_id uuid not null,
  is_enabled boolean not null default true,
  last_sent_at timestamptz(3),
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);

create type deletion_request_status as enum ('pending', 'done');

create table deletion_requests (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  member_id uuid not null unique,
  status deletion_request_status not null default 'pending',
  requested_at timestamptz(3) not null,
  completed_at timestamptz(3),
  check ((status = 'done') = (completed_at is not null)),
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on deletion_requests (company_id, status, requested_at desc, id desc);
