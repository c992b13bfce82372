-- WhatsApp delivers free-form replies only until 24 hours after the customer's last message.
alter table conversations add column reply_window_ends_at timestamptz(3);

-- The current ids of a WhatsApp identity. Either may be unknown, and both change with the customer's number.
create table whatsapp_users (
  identity_id uuid primary key,
  company_id uuid not null,
  user_id text,
  wa_id text,
  foreign key (company_id, identity_id) references contact_identities (company_id, id) on delete cascade
);
create index on whatsapp_users (company_id, user_id);
create index on whatsapp_users (company_id, wa_id);

-- A copy of the approved templates, so that a reply is validated without calling Meta inside its transaction.
create table whatsapp_template_lists (
  channel_id uuid primary key,
  company_id uuid not null,
  templates jsonb not null,
  fetched_at timestamptz(3) not null,
  foreign key (company_id, channel_id) references channels (company_id, id) on delete cascade
);
