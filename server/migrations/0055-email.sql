-- Each mail as it arrived. The row of a bounce refers to the reply that bounced.
create table inbound_emails (
  company_id uuid not null,
  channel_id uuid not null,
  fingerprint text not null,
  conversation_id uuid not null,
  message_id uuid not null references customer_messages on delete cascade,
  header_message_id text,
  reference_ids text[] not null default '{}',
  raw bytea not null,
  received_at timestamptz(3) not null,
  primary key (channel_id, fingerprint),
  foreign key (company_id, channel_id) references channels (company_id, id) on delete cascade,
  foreign key (company_id, conversation_id) references conversations (company_id, id) on delete cascade
);
create index on inbound_emails (channel_id, header_message_id);
create index on inbound_emails (conversation_id);
create index on inbound_emails (message_id);

-- The instance that reads a channel's mailbox, until it stops renewing the row.
create table mailbox_leases (
  company_id uuid not null,
  channel_id uuid primary key,
  instance_id uuid not null,
  expires_at timestamptz(3) not null,
  foreign key (company_id, channel_id) references channels (company_id, id) on delete cascade
);

create table mailbox_cursors (
  company_id uuid not null,
  channel_id uuid primary key,
  -- The account and its UIDVALIDITY; last_uid means nothing under another key.
  mailbox_key text not null,
  last_uid bigint not null,
  last_received_at timestamptz(3) not null,
  foreign key (company_id, channel_id) references channels (company_id, id) on delete cascade
);
