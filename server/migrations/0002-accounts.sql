create type member_role as enum ('member', 'agent', 'manager', 'admin');
create type member_status as enum ('invited', 'active', 'disabled');
create type actor_type as enum ('member', 'contact', 'automation', 'system');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text not null,
  created_at timestamptz(3) not null
);

create table companies (
  id uuid primary key,
  name text not null,
  plan text not null,
  country text not null,
  time_zone text not null,
  created_at timestamptz(3) not null
);

create table members (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  auth_user_id uuid references users on delete set null,
  name text not null,
  email text not null,
  role member_role not null,
  status member_status not null,
  created_at timestamptz(3) not null,
  unique (company_id, id),
  unique (auth_user_id, company_id)
);

create table teams (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  name text not null,
  unique (company_id, id)
);

create table team_members (
  company_id uuid not null,
  member_id uuid not null,
  team_id uuid not null,
  primary key (member_id, team_id),
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade,
  foreign key (company_id, team_id) references teams (company_id, id) on delete cascade
);
create index on team_members (team_id);

-- member_id is null only between sign-in and the choice of a company.
create table auth_sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  member_id uuid references members on delete cascade,
  refresh_token_hash text not null unique,
  previous_refresh_token_hash text unique,
  created_at timestamptz(3) not null,
  refreshed_at timestamptz(3) not null,
  expires_at timestamptz(3) not null
);
create index on auth_sessions (user_id);

create table domain_events (
  id uuid primary key,
  sequence bigint generated always as identity,
  company_id uuid not null references companies on delete cascade,
  type text not null,
  entity_id uuid not null,
  actor_type actor_type not null,
  actor_id uuid,
  data jsonb not null,
  occurred_at timestamptz(3) not null
);
create index on domain_events (entity_id, sequence);
create index on domain_events (company_id, type, occurred_at);
