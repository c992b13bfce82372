-- A copy of conversation_tags, so that the inbox filters by tag within the index that gives its order.
alter table conversations add column tag_ids uuid[] not null default '{}';

update conversations set tag_ids = tagged.tag_ids
from (select conversation_id, array_agg(tag_id) as tag_ids from conversation_tags group by conversation_id) tagged
where tagged.conversation_id = conversations.id;

create function copy_conversation_tag() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    update conversations set tag_ids = tag_ids || new.tag_id where id = new.conversation_id;
  else
    update conversations set tag_ids = array_remove(tag_ids, old.tag_id) where id = old.conversation_id;
  end if;
  return null;
end $$;

create trigger copy_conversation_tag after insert or delete on conversation_tags
for each row execute function copy_conversation_tag();

create index on conversations (company_id, status, last_message_at desc, id desc) include (tag_ids)
where tag_ids <> '{}';
