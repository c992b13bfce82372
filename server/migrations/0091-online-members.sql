-- Each instance stores who is connected to it. The rows of an instance that stopped expire.
create unlogged table online_members (
  company_id uuid not null references companies on delete cascade,
  instance_id uuid not null,
  member_ids uuid[] not null,
  expires_at timestamptz(3) not null,
  primary key (company_id, instance_id)
);
