alter table customer_messages
  add column quoted_sequence integer,
  -- A deleted reply keeps its row, with an empty body, so that sequences stay gapless.
  add column deleted_at timestamptz(3),
  add foreign key (conversation_id, quoted_sequence) references customer_messages (conversation_id, sequence);
create index on customer_messages (conversation_id, quoted_sequence) where quoted_sequence is not null;

create table conversation_ratings (
  id uuid primary key,
  company_id uuid not null,
  conversation_id uuid not null,
  -- The conversation's last customer message when it was rated. A customer who writes again can rate again.
  last_inbound_sequence integer not null,
  score integer not null check (score between 1 and 5),
  comment text not null,
  created_at timestamptz(3) not null,
  unique (conversation_id, last_inbound_sequence),
  foreign key (company_id, conversation_id) references conversations (company_id, id) on delete cascade
);
