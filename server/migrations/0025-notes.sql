-- A note has one parent. A conversation's note has no contact_id, so it follows the conversation when contacts merge.
create table notes (
  id uuid primary key,
  company_id uuid not null,
  contact_id uuid,
  conversation_id uuid,
  -- Null when an automation wrote the note.
  author_id uuid,
  body text not null,
  mentions jsonb not null default '[]',
  is_pinned boolean not null default false,
  created_at timestamptz(3) not null,
  edited_at timestamptz(3),
  search_text text not null generated always as (normalize_search_text(body)) stored,
  unique (company_id, id),
  check (num_nonnulls(contact_id, conversation_id) = 1),
  foreign key (company_id, contact_id) references contacts (company_id, id) on delete cascade,
  foreign key (company_id, conversation_id) references conversations (company_id, id) on delete cascade,
  foreign key (company_id, author_id) references members (company_id, id)
);
create index on notes (contact_id, created_at desc, id desc) where contact_id is not null;
create index on notes (conversation_id, created_at desc, id desc) where conversation_id is not null;
create index on notes (company_id, created_at desc, id desc);
create index on notes using gin (company_id, search_text gin_trgm_ops);
