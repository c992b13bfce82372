-- The contact that an automation's message is about. Erasing the contact removes the message's content.
alter table chat_messages
  add column contact_id uuid,
  add foreign key (company_id, contact_id) references contacts (company_id, id) on delete set null (contact_id);
create index on chat_messages (contact_id) where contact_id is not null;
