-- A company without a row has the defaults of the business-hours module.
create table business_hours (
  company_id uuid primary key references companies on delete cascade,
  is_always_open boolean not null,
  intervals jsonb not null,
  holidays jsonb not null,
  reply_target_minutes integer not null check (reply_target_minutes > 0)
);
