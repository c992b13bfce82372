create type ticket_priority as enum ('low', 'normal', 'high', 'urgent');
create type ticket_status as enum ('new', 'in_progress', 'waiting', 'resolved', 'closed');
create type ticket_close_reason as enum ('completed', 'withdrawn', 'unanswered', 'duplicate');
create type comment_visibility as enum ('public', 'internal');

create table ticket_categories (
  id uuid primary key,
  sequence bigint generated always as identity,
  company_id uuid not null references companies on delete cascade,
  name text not null,
  icon text not null,
  description_hint text not null,
  default_assignee_id uuid,
  -- A deleted category stays on its tickets.
  deleted_at timestamptz(3),
  unique (company_id, id),
  foreign key (company_id, default_assignee_id) references members (company_id, id)
    on delete set null (default_assignee_id)
);

-- A priority without a row has the defaults of the sla-policies module.
create table sla_policies (
  company_id uuid not null references companies on delete cascade,
  priority ticket_priority not null,
  first_response_target_minutes integer not null,
  resolution_target_minutes integer not null,
  primary key (company_id, priority),
  check (first_response_target_minutes between 1 and resolution_target_minutes)
);

create table ticket_counters (
  company_id uuid primary key references companies on delete cascade,
  last_number integer not null
);

create table tickets (
  id uuid primary key,
  company_id uuid not null references companies on delete cascade,
  number integer not null,
  title text not null,
  description text not null,
  attachments jsonb not null default '[]',
  category_id uuid not null,
  priority ticket_priority not null,
  status ticket_status not null default 'new',
  -- Null when an automation raised the ticket.
  raised_by uuid,
  assignee_id uuid,
  previous_ticket_id uuid,
  duplicate_of_id uuid,
  close_reason ticket_close_reason,
  rating_score smallint check (rating_score between 1 and 5),
  rating_comment text,
  -- Each visibility has its own sequence, so that an internal note leaves no gap among the public comments.
  last_public_sequence integer not null default 0,
  last_internal_sequence integer not null default 0,
  created_at timestamptz(3) not null,
  -- Internal notes do not update it, because the raiser sees it.
  last_activity_at timestamptz(3) not null,
  first_responded_at timestamptz(3),
  resolved_at timestamptz(3),

  -- Copied from the policy when the priority is set.
  first_response_target_minutes integer not null,
  resolution_target_minutes integer not null,
  pauses jsonb not null default '[]',
  -- Null while a pause postpones the time indefinitely.
  first_response_warning_at timestamptz(3),
  first_response_due_at timestamptz(3),
  resolution_warning_at timestamptz(3),
  resolution_due_at timestamptz(3),
  -- The business time that each step took, without pauses.
  first_response_minutes integer,
  resolution_minutes integer,
  recorded_alert_keys text[] not null default '{}',
  -- Of the next deadline whose timer is running.
  warning_at timestamptz(3) generated always as (case
    when status <> 'new' and status <> 'in_progress' then null
    when first_responded_at is null then first_response_warning_at
    else resolution_warning_at
  end) stored,
  due_at timestamptz(3) generated always as (case
    when status <> 'new' and status <> 'in_progress' then null
    when first_responded_at is null then first_response_due_at
    else resolution_due_at
  end) stored,

  search_text text not null generated always as (normalize_search_text(title || E'\n' || description)) stored,
  unique (company_id, id),
  unique (company_id, number),
  check ((status = 'closed') = (close_reason is not null)),
  foreign key (company_id, category_id) references ticket_categories (company_id, id),
  foreign key (company_id, raised_by) references members (company_id, id),
  foreign key (company_id, assignee_id) references members (company_id, id) on delete set null (assignee_id),
  foreign key (company_id, previous_ticket_id) references tickets (company_id, id)
    on delete set null (previous_ticket_id),
  foreign key (company_id, duplicate_of_id) references tickets (company_id, id) on delete set null (duplicate_of_id)
);
create index on tickets (company_id, last_activity_at desc, id desc);
create index on tickets (company_id, last_activity_at desc, id desc) where status <> 'closed';
create index on tickets (company_id, raised_by, last_activity_at desc, id desc);
create index on tickets (company_id, raised_by, last_activity_at desc, id desc) where status <> 'closed';
create index on tickets (company_id, assignee_id, last_activity_at desc, id desc);
create index on tickets (company_id, assignee_id, last_activity_at desc, id desc) where status <> 'closed';
create index on tickets (company_id, coalesce(due_at, '9999-01-01T00:00:00.000Z'), id) where status <> 'closed';
create index on tickets (company_id, created_at desc, id desc);
create index on tickets using gin (company_id, search_text gin_trgm_ops);
create index on tickets (duplicate_of_id) where duplicate_of_id is not null;
create index on tickets (previous_ticket_id) where previous_ticket_id is not null;

create trigger delete_detached_files after delete or update of attachments on tickets
for each row when (old.attachments <> '[]') execute function delete_detached_files('ticket', 'attachments');

-- Holds everything that a ticket copies from a customer, so that erasing the contact cascades to it.
-- A conversation's link has no contact_id, so it follows the conversation when contacts merge.
create table ticket_links (
  id uuid primary key,
  company_id uuid not null,
  ticket_id uuid not null unique,
  contact_id uuid,
  conversation_id uuid,
  excerpt text not null,
  attachments jsonb not null default '[]',
  check (num_nonnulls(contact_id, conversation_id) = 1),
  foreign key (company_id, ticket_id) references tickets (company_id, id) on delete cascade,
  foreign key (company_id, contact_id) references contacts (company_id, id) on delete cascade,
  foreign key (company_id, conversation_id) references conversations (company_id, id) on delete cascade
);
create index on ticket_links (contact_id) where contact_id is not null;
create index on ticket_links (conversation_id) where conversation_id is not null;

create trigger delete_detached_files after delete or update of attachments on ticket_links
for each row when (old.attachments <> '[]') execute function delete_detached_files('ticket_link', 'attachments');

create table ticket_comments (
  id uuid primary key,
  company_id uuid not null,
  ticket_id uuid not null,
  visibility comment_visibility not null,
  sequence integer not null,
  version integer not null default 1,
  -- Null when an automation wrote the comment.
  author_id uuid,
  body text not null,
  mentions jsonb not null default '[]',
  attachments jsonb not null default '[]',
  created_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  search_text text not null generated always as (normalize_search_text(body)) stored,
  unique (ticket_id, visibility, sequence),
  foreign key (company_id, ticket_id) references tickets (company_id, id) on delete cascade,
  foreign key (company_id, author_id) references members (company_id, id)
);
create index on ticket_comments (company_id, created_at desc, id desc);
create index on ticket_comments using gin (company_id, search_text gin_trgm_ops);

create trigger delete_detached_files after delete or update of attachments on ticket_comments
for each row when (old.attachments <> '[]') execute function delete_detached_files('ticket_comment', 'attachments');

create table ticket_reads (
  company_id uuid not null,
  ticket_id uuid not null,
  member_id uuid not null,
  last_read_public_sequence integer not null default 0,
  last_read_internal_sequence integer not null default 0,
  -- Someone else changed the status or the assignee since the member last opened the ticket.
  has_unseen_change boolean not null default false,
  primary key (ticket_id, member_id),
  foreign key (company_id, ticket_id) references tickets (company_id, id) on delete cascade,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
