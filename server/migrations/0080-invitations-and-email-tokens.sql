-- A revoked invitation is deleted. An accepted one stays, with the member that it created.
create table invitations (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  email text not null,
  name text,
  role member_role not null,
  -- It has no foreign key: a team that was deleted meanwhile is ignored.
  team_ids uuid[] not null,
  inviter_id uuid not null,
  token_hash text not null unique,
  expires_at timestamptz(3) not null,
  accepted_at timestamptz(3),
  member_id uuid,
  foreign key (company_id, inviter_id) references members (company_id, id) on delete cascade,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create unique index on invitations (company_id, email) where accepted_at is null;
create index on invitations (member_id);

create type email_token_purpose as enum ('sign_up', 'password_reset');

-- The single-use tokens of emailed links. user_id is null at sign-up, when no account exists yet.
create table email_tokens (
  token_hash text primary key,
  purpose email_token_purpose not null,
  email text not null,
  user_id uuid references users on delete cascade,
  expires_at timestamptz(3) not null
);
create index on email_tokens (email);
create index on email_tokens (user_id);
create index on email_tokens (expires_at);
