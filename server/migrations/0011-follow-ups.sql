alter table conversations
  add column follow_up_set_by uuid,
  add column is_follow_up_conditional boolean not null default false,
  -- The follow_up_at for which conversation.follow_up_due was last recorded.
  add column notified_follow_up_at timestamptz(3),
  -- When the first customer message without a member's reply arrived. A closed conversation awaits no reply,
  -- but keeps the value so that undoing the close restores it.
  add column waiting_since timestamptz(3),
  add foreign key (company_id, follow_up_set_by) references members (company_id, id)
    on delete set null (follow_up_set_by);

create index on conversations (company_id, waiting_since, id) where waiting_since is not null and status <> 'closed';
create index on conversations (company_id, assignee_id, last_message_at desc, id desc) where status = 'closed';
create index on conversations (company_id, channel, last_message_at desc, id desc) where status = 'closed';

-- A separate flag, because last_read_sequence only increases.
alter table conversation_reads add column is_marked_unread boolean not null default false;
