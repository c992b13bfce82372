create table contact_tags (
  company_id uuid not null,
  contact_id uuid not null,
  tag_id uuid not null,
  primary key (contact_id, tag_id),
  foreign key (company_id, contact_id) references contacts (company_id, id) on delete cascade,
  foreign key (company_id, tag_id) references tags (company_id, id) on delete cascade
);
create index on contact_tags (tag_id, contact_id);

-- What undoing a merge needs. The undo deletes the row.
create table contact_merges (
  id uuid primary key,
  sequence bigint generated always as identity,
  company_id uuid not null,
  target_id uuid not null,
  source_id uuid not null unique,
  snapshot jsonb not null,
  created_at timestamptz(3) not null,
  foreign key (company_id, target_id) references contacts (company_id, id) on delete cascade,
  foreign key (company_id, source_id) references contacts (company_id, id) on delete cascade
);
create index on contact_merges (target_id, sequence);

-- Pairs that an agent marked as different people.
create table contact_duplicate_dismissals (
  company_id uuid not null,
  lower_contact_id uuid not null,
  upper_contact_id uuid not null,
  primary key (lower_contact_id, upper_contact_id),
  check (lower_contact_id < upper_contact_id),
  foreign key (company_id, lower_contact_id) references contacts (company_id, id) on delete cascade,
  foreign key (company_id, upper_contact_id) references contacts (company_id, id) on delete cascade
);
create index on contact_duplicate_dismissals (upper_contact_id);

create index on contact_identities (company_id, unverified_email) where unverified_email is not null;

-- A deleted contact's conversations are closed, which keeps them out of counts and timers, and hidden.
alter table conversations
  add column is_contact_deleted boolean not null default false,
  add column status_before_deletion conversation_status;

-- A trigger adds no round trip to a message. SKIP LOCKED prevents a deadlock with a transaction that locks the
-- contact before its conversations; that transaction sets last_activity_at itself.
create function update_contact_activity() returns trigger language plpgsql as $$
begin
  update contacts set last_activity_at = new.last_message_at
  where id = (
    select id from contacts
    where id = new.contact_id and last_activity_at < new.last_message_at - interval '1 minute'
    for no key update skip locked
  );
  return null;
end $$;

create trigger update_contact_activity after update of last_message_at on conversations
for each row execute function update_contact_activity();
