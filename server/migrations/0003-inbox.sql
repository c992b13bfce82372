create type channel_type as enum ('webchat', 'email', 'whatsapp');
create type conversation_status as enum ('open', 'snoozed', 'closed');
create type message_direction as enum ('in', 'out');
create type delivery_state as enum ('pending', 'sent', 'failed');

create table channels (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  type channel_type not null,
  name text not null,
  widget_key text unique,
  created_at timestamptz(3) not null,
  unique (company_id, id),
  check ((type = 'webchat') = (widget_key is not null))
);

create table contacts (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  name text not null,
  phone text,
  email text,
  org text,
  created_by uuid,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  unique (company_id, id),
  foreign key (company_id, created_by) references members (company_id, id)
);

-- How a channel identifies a customer: a web chat session id, an email address or a WhatsApp user id.
create table contact_identities (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  contact_id uuid not null,
  channel channel_type not null,
  external_id text not null,
  -- Typed by a web chat visitor. Never used to look up a contact.
  unverified_email text,
  created_at timestamptz(3) not null,
  unique (company_id, id),
  unique (company_id, channel, external_id),
  foreign key (company_id, contact_id) references contacts (company_id, id) on delete cascade
);
create index on contact_identities (contact_id);

create table webchat_sessions (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  channel_id uuid not null,
  token_hash text not null unique,
  name text not null,
  email text,
  created_at timestamptz(3) not null,
  foreign key (company_id, channel_id) references channels (company_id, id) on delete cascade
);

create table conversations (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  contact_id uuid not null,
  identity_id uuid not null,
  channel_id uuid not null,
  channel channel_type not null,
  assignee_id uuid,
  status conversation_status not null default 'open',
  follow_up_at timestamptz(3),
  last_sequence integer not null default 0,
  last_inbound_sequence integer not null default 0,
  last_message_at timestamptz(3) not null,
  created_at timestamptz(3) not null,
  unique (company_id, id),
  foreign key (company_id, contact_id) references contacts (company_id, id) on delete cascade,
  foreign key (company_id, identity_id) references contact_identities (company_id, id) on delete cascade,
  foreign key (company_id, channel_id) references channels (company_id, id) on delete cascade,
  foreign key (company_id, assignee_id) references members (company_id, id)
);
create index on conversations (company_id, status, last_message_at desc, id desc);
create index on conversations (company_id, assignee_id, last_message_at desc, id desc) where status = 'open';
create index on conversations (company_id, last_message_at desc, id desc) where status = 'open' and assignee_id is null;
create index on conversations (company_id, last_message_at desc, id desc, follow_up_at)
  where follow_up_at is not null and status <> 'closed';
create index on conversations (identity_id, last_message_at desc);
create index on conversations (contact_id);

create table customer_messages (
  id uuid primary key,
  company_id uuid not null,
  conversation_id uuid not null,
  channel_id uuid not null,
  sequence integer not null,
  version integer not null default 1,
  direction message_direction not null,
  author_id uuid,
  body text not null,
  -- The channel's own id for the message; it makes a repeated delivery detectable.
  external_id text,
  delivery_state delivery_state not null,
  sent_at timestamptz(3) not null,
  delivered_at timestamptz(3),
  read_at timestamptz(3),
  unique (conversation_id, sequence),
  foreign key (company_id, conversation_id) references conversations (company_id, id) on delete cascade,
  foreign key (company_id, author_id) references members (company_id, id)
);
create unique index on customer_messages (channel_id, external_id) where external_id is not null;

create table conversation_reads (
  company_id uuid not null,
  conversation_id uuid not null,
  member_id uuid not null,
  last_read_sequence integer not null,
  primary key (conversation_id, member_id),
  foreign key (company_id, conversation_id) references conversations (company_id, id) on delete cascade,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
