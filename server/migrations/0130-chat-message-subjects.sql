-- The record that an automation's message is about. A member's erasure finds copies of their data through it.
alter table chat_messages add column subject_id uuid;
create index on chat_messages (subject_id) where subject_id is not null;
