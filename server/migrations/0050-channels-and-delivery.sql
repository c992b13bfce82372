create type channel_fault as enum (
  'credentials_rejected', 'invalid_settings', 'host_unreachable', 'private_address', 'insecure_connection',
  'account_restricted', 'payment_required'
);

create type delivery_failure_reason as enum (
  'unconfirmed', 'service_unavailable', 'channel_broken', 'channel_disconnected', 'recipient_unreachable',
  'recipient_opted_out', 'mailbox_full', 'message_too_large', 'attachment_rejected', 'window_closed',
  'template_rejected', 'withheld', 'rejected'
);

-- Receiving and sending fail independently: a mailbox can accept SMTP while it refuses IMAP.
alter table channels
  add column settings jsonb not null default '{}',
  add column encrypted_credentials text,
  add column inbound_fault channel_fault,
  add column outbound_fault channel_fault,
  add column disconnected_at timestamptz(3);

alter table customer_messages
  add column details jsonb not null default '{}',
  add column is_automatic boolean not null default false,
  add column failure_reason delivery_failure_reason,
  -- Never reset, so that a late report can be matched to the attempt that it describes.
  add column attempt_count integer not null default 0,
  -- Temporary refusals since the message last became pending.
  add column deferral_count integer not null default 0,
  -- On a pending message, marks an attempt that has no recorded outcome.
  add column attempt_started_at timestamptz(3),
  add column next_attempt_at timestamptz(3);

create index on customer_messages (conversation_id, sequence) where delivery_state = 'pending';
