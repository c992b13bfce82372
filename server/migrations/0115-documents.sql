create table document_directories (
  id uuid primary key,
  company_id uuid not null references companies on delete cascade,
  -- Null for a child of the root, which has no row.
  parent_id uuid,
  name text not null,
  search_text text not null generated always as (normalize_search_text(name)) stored,
  -- From the topmost ancestor down to this directory. They derive from parent_id and name.
  path_ids uuid[] not null default '{}',
  path_names text[] not null default '{}',
  creator_id uuid,
  unique (company_id, id),
  foreign key (company_id, parent_id) references document_directories (company_id, id) on delete cascade,
  foreign key (company_id, creator_id) references members (company_id, id) on delete set null (creator_id)
);
create index on document_directories (company_id, parent_id, search_text, id);
create index on document_directories using gin (path_ids) with (fastupdate = off);

create table documents (
  id uuid primary key,
  company_id uuid not null references companies on delete cascade,
  directory_id uuid,
  name text not null,
  search_text text not null generated always as (normalize_search_text(name)) stored,
  storage_key uuid not null,
  -- Empty means everyone. It has no foreign key, so deleting a document's only team does not publish the document.
  visible_to_team_ids uuid[] not null,
  creator_id uuid,
  -- When the content was uploaded or last replaced.
  updated_at timestamptz(3) not null,
  unique (company_id, id),
  foreign key (company_id, directory_id) references document_directories (company_id, id) on delete cascade,
  foreign key (company_id, creator_id) references members (company_id, id) on delete set null (creator_id)
);
create index on documents (company_id, directory_id, search_text, id);
create index on documents (company_id, updated_at, id);

create trigger delete_detached_files after delete or update of storage_key on documents
for each row execute function delete_detached_files('document', 'storage_key');

create table document_views (
  company_id uuid not null,
  member_id uuid not null,
  document_id uuid not null,
  viewed_at timestamptz(3) not null,
  primary key (document_id, member_id),
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade,
  foreign key (company_id, document_id) references documents (company_id, id) on delete cascade
);
create index on document_views (member_id, viewed_at, document_id);
