create type contact_import_status as enum ('mapping', 'previewing', 'ready', 'importing', 'completed');
create type contact_import_outcome as enum ('created', 'updated', 'unchanged', 'rejected');

create table contact_imports (
  id uuid primary key,
  company_id uuid not null references companies on delete cascade,
  created_by uuid not null,
  file_name text not null,
  status contact_import_status not null default 'mapping',
  columns jsonb not null,
  mapping jsonb not null,
  row_count integer not null,
  -- The progress of the running preview or import.
  processed_row_count integer not null default 0,
  last_imported_row_number integer not null default 0,
  outcome_counts jsonb not null default '{"created": 0, "updated": 0, "unchanged": 0, "rejected": 0}',
  created_at timestamptz(3) not null,
  unique (company_id, id),
  foreign key (company_id, created_by) references members (company_id, id) on delete cascade
);

create table contact_import_rows (
  company_id uuid not null,
  import_id uuid not null,
  -- As a spreadsheet shows it; for a vCard file, the position of the card.
  row_number integer not null,
  -- Emptied when the row has been imported.
  cells text[] not null,
  outcome contact_import_outcome,
  name text,
  address text,
  rejection jsonb,
  -- No foreign key: in a preview, a new contact does not exist yet.
  contact_id uuid,
  primary key (import_id, row_number),
  foreign key (company_id, import_id) references contact_imports (company_id, id) on delete cascade
);
