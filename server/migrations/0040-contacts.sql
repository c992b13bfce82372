create type contact_stage as enum ('lead', 'customer');
create type contact_address_type as enum ('phone', 'email');
create type contact_address_label as enum ('mobile', 'work', 'home');
create type contact_field_type as enum ('text', 'number', 'date', 'choice');

-- phone, email and secondary_addresses are copies of contact_addresses, for lists and search.
alter table contacts
  add column secondary_addresses text not null default '',
  add column stage contact_stage not null default 'lead',
  add column owner_id uuid,
  -- Maps contact_fields.id to a string or a number.
  add column custom_fields jsonb not null default '{}',
  add column version integer not null default 1,
  add column last_activity_at timestamptz(3) not null default now(),
  add column blocked_at timestamptz(3),
  -- Also set on a merged contact, so that `deleted_at is null` selects the visible contacts.
  add column deleted_at timestamptz(3),
  add column merged_into_id uuid,
  add foreign key (company_id, owner_id) references members (company_id, id) on delete set null (owner_id),
  add foreign key (company_id, merged_into_id) references contacts (company_id, id) on delete cascade,
  add check (merged_into_id is null or deleted_at is not null);

alter table contacts
  add column sort_name text collate "C" not null generated always as (normalize_search_text(name)) stored,
  add column search_text text not null generated always as (normalize_search_text(
    name || ' ' || coalesce(org, '') || ' ' || coalesce(email, '') || ' ' || coalesce(phone, '') || ' ' || secondary_addresses
  )) stored;

create index on contacts (company_id, sort_name, id) where deleted_at is null;
create index on contacts (company_id, last_activity_at desc, id desc) where deleted_at is null;
create index on contacts (company_id, owner_id, sort_name, id) where deleted_at is null and owner_id is not null;
create index on contacts (company_id, normalize_search_text(org)) where deleted_at is null and org is not null;
create index on contacts (company_id, deleted_at desc, id desc) where deleted_at is not null;
create index on contacts (merged_into_id) where merged_into_id is not null;
create index on contacts using gin (company_id, search_text gin_trgm_ops);

-- A phone in E.164 or a lowercase email. The address with sort_index 0 is the primary one of its type.
create table contact_addresses (
  company_id uuid not null,
  contact_id uuid not null,
  type contact_address_type not null,
  value text not null,
  label contact_address_label,
  sort_index integer not null,
  primary key (company_id, value),
  foreign key (company_id, contact_id) references contacts (company_id, id) on delete cascade
);
create index on contact_addresses (contact_id);

create table contact_fields (
  id uuid primary key,
  company_id uuid not null references companies on delete cascade,
  sequence bigint generated always as identity,
  name text not null,
  type contact_field_type not null,
  choices text[] not null
);
create unique index on contact_fields (company_id, lower(name));
