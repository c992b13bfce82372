-- pg_trgm has no trigram that spans a space. With a rare letter for each space it does, so that a phrase does not
-- select every row that has its words apart.
create function encode_spaces(input text) returns text
language sql immutable strict parallel safe
return replace(input, ' ', 'q');

-- The date in a trigram index lets a search leave out the older matches of a common term.
create index customer_messages_search_idx on customer_messages
  using gin (company_id, date(sent_at at time zone 'UTC'), encode_spaces(search_text) gin_trgm_ops);
create index notes_search_idx on notes
  using gin (company_id, date(created_at at time zone 'UTC'), encode_spaces(search_text) gin_trgm_ops);
create index chat_messages_search_idx on chat_messages
  using gin (company_id, date(created_at at time zone 'UTC'), encode_spaces(search_text) gin_trgm_ops);
create index tickets_search_idx on tickets
  using gin (company_id, date(created_at at time zone 'UTC'), encode_spaces(search_text) gin_trgm_ops);
create index ticket_comments_search_idx on ticket_comments
  using gin (company_id, date(created_at at time zone 'UTC'), encode_spaces(search_text) gin_trgm_ops);

-- Last, because dropping an index blocks reads of its table until the commit.
drop index
  customer_messages_company_id_search_text_idx,
  notes_company_id_search_text_idx,
  chat_messages_company_id_search_text_idx,
  tickets_company_id_search_text_idx,
  ticket_comments_company_id_search_text_idx;
