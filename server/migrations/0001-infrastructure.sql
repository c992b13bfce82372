create extension if not exists pg_trgm;
create extension if not exists unaccent;
create extension if not exists btree_gin;

-- unaccent() is only STABLE; naming the dictionary makes it safe for generated columns and indexes.
create function normalize_search_text(input text) returns text
language sql immutable strict parallel safe
return lower(public.unaccent('public.unaccent', input));

-- The Socket.IO adapter relays events larger than NOTIFY's 8,000 bytes through this table.
create unlogged table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz not null default now(),
  payload bytea
);

-- rate-limiter-flexible defines these columns and their order.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table worker_heartbeats (
  worker_pool_id text primary key,
  last_seen_at timestamptz(3) not null
);
