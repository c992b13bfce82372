alter table customer_messages
  add column search_text text not null generated always as (normalize_search_text(body)) stored;

create index on customer_messages (company_id, sent_at desc, id desc);
create index on customer_messages using gin (company_id, search_text gin_trgm_ops);
