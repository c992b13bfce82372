create table canned_responses (
  id uuid primary key,
  company_id uuid not null references companies on delete cascade,
  -- The only member who sees the response unless it is shared.
  author_id uuid not null,
  is_shared boolean not null,
  shortcut text not null,
  body text not null,
  created_at timestamptz(3) not null,
  foreign key (company_id, author_id) references members (company_id, id) on delete cascade
);
create index on canned_responses (company_id, shortcut, id);
create unique index on canned_responses (company_id, shortcut) where is_shared;
create unique index on canned_responses (author_id, shortcut) where not is_shared;
