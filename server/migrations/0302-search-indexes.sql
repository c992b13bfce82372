-- pg_trgm has no trigram that spans a space. With a rare letter for each space it does, also between short words.
create function encode_spaces(input text) returns text
language sql immutable strict parallel safe
return replace(input, ' ', 'q');

-- One hash for each pair of adjacent words, of the three characters before the space and the one after it.
-- A text has every hash of any part of it.
create function hash_word_pairs(input text) returns integer[]
language plpgsql immutable strict parallel safe as $$
declare
  word text;
  previous_word text := '';
  hashes integer[] := '{}';
begin
  foreach word in array string_to_array(input, ' ') loop
    if length(previous_word) >= 3 and word <> '' then
      hashes := hashes || hashtext(right(previous_word, 3) || left(word, 1));
    end if;
    previous_word := word;
  end loop;
  return hashes;
end $$;

-- The date lets a search leave out the older matches of a common term.
create index customer_messages_search_idx on customer_messages using gin (
  company_id, date(sent_at at time zone 'UTC'), encode_spaces(search_text) gin_trgm_ops, hash_word_pairs(search_text)
);
create index notes_search_idx on notes using gin (
  company_id, date(created_at at time zone 'UTC'), encode_spaces(search_text) gin_trgm_ops, hash_word_pairs(search_text)
);
create index chat_messages_search_idx on chat_messages using gin (
  company_id, date(created_at at time zone 'UTC'), encode_spaces(search_text) gin_trgm_ops, hash_word_pairs(search_text)
);
-- Every update of a ticket adds its index entries again, and the table is small enough to do without word pairs.
create index tickets_search_idx on tickets using gin (
  company_id, date(created_at at time zone 'UTC'), encode_spaces(search_text) gin_trgm_ops
);
create index ticket_comments_search_idx on ticket_comments using gin (
  company_id, date(created_at at time zone 'UTC'), encode_spaces(search_text) gin_trgm_ops, hash_word_pairs(search_text)
);

-- Last, because dropping an index blocks reads of its table until the commit.
drop index
  customer_messages_company_id_search_text_idx,
  notes_company_id_search_text_idx,
  chat_messages_company_id_search_text_idx,
  tickets_company_id_search_text_idx,
  ticket_comments_company_id_search_text_idx;
