-- Expands the temporary table `exchanges` into the rows that the inbox would have written.

insert into contacts (id, company_id, name, email, phone, stage, created_at, updated_at, last_activity_at)
select "contactId", company_id, name, email, phone, 'customer', created_at, created_at, "repliedAt"
from exchanges where is_latest;

insert into contact_addresses (company_id, contact_id, type, value, sort_index)
select company_id, "contactId", type::contact_address_type, value, 0
from exchanges, lateral (values ('email', email), ('phone', phone)) addresses (type, value) where is_latest;

insert into contact_identities (id, company_id, contact_id, channel, external_id, created_at)
select "identityId", company_id, "contactId", channel,
  case channel when 'email' then email when 'whatsapp' then ltrim(phone, '+') else gen_random_uuid()::text end, created_at
from exchanges where is_latest;

insert into conversations (id, company_id, contact_id, identity_id, channel_id, channel, assignee_id, status,
  last_sequence, last_inbound_sequence, inbound_count, last_message_at, created_at, has_first_reply, reply_window_ends_at)
select "conversationId", company_id, "contactId", "identityId", channel_id, channel, "agentId", 'closed',
  sequence + 1, sequence, (sequence + 1) / 2, "repliedAt", created_at, true,
  case channel when 'whatsapp' then "receivedAt" + interval '24 hours' end
from exchanges where is_latest;

insert into conversation_reads (company_id, conversation_id, member_id, last_read_sequence, read_inbound_count)
select company_id, "conversationId", members.id, sequence + 1, (sequence + 1) / 2
from exchanges join members using (company_id) where is_latest and role <> 'member';

insert into customer_messages (id, company_id, conversation_id, channel_id, sequence, direction, author_id, body,
  delivery_state, sent_at, details)
select gen_random_uuid(), company_id, "conversationId", channel_id, message_sequence, direction::message_direction,
  author_id, body, 'sent', sent_at,
  case channel
    when 'whatsapp' then '{"whatsapp": {"content": {"type": "text"}}}'
    when 'email' then '{"email": {"subject": "Our order", "cc": []}}'
    else '{}'
  end::jsonb
from exchanges, lateral (values
  (sequence, 'in', null, question, "receivedAt"),
  (sequence + 1, 'out', "agentId", answer, "repliedAt")
) messages (message_sequence, direction, author_id, body, sent_at);

insert into domain_events (id, company_id, type, entity_id, actor_type, actor_id, data, occurred_at, is_history_only)
select gen_random_uuid(), company_id, 'conversation.' || action, "conversationId", actor_type::actor_type, actor_id,
  data, occurred_at, true
from exchanges, lateral (values
  (sequence = 1, 'created', 'contact', "contactId", "receivedAt", jsonb_build_object('channel', channel)),
  (sequence > 1, 'status_changed', 'contact', "contactId", "receivedAt", '{"status": "open", "previousStatus": "closed"}'),
  (true, 'first_replied', 'member', "agentId", "repliedAt",
    jsonb_build_object('channelId', channel_id, 'waitMs', (extract(epoch from "repliedAt" - "receivedAt") * 1000)::bigint)),
  (true, 'status_changed', 'member', "agentId", "closedAt", '{"status": "closed", "previousStatus": "open"}')
) events (has_occurred, action, actor_type, actor_id, occurred_at, data)
where has_occurred
order by occurred_at;

with ratings as (
  insert into conversation_ratings (id, company_id, conversation_id, last_inbound_sequence, score, comment, created_at)
  select gen_random_uuid(), company_id, "conversationId", sequence, score, '', "closedAt" + interval '3 minutes'
  from exchanges where channel = 'webchat'
  returning id, conversation_id, last_inbound_sequence, created_at as rated_at
)
insert into domain_events (id, company_id, type, entity_id, actor_type, actor_id, data, occurred_at, is_history_only)
select gen_random_uuid(), company_id, 'conversation.rated', conversation_id, 'contact', "contactId",
  jsonb_build_object('ratingId', id, 'score', score, 'assigneeId', "agentId"), rated_at, true
from ratings join exchanges on "conversationId" = conversation_id and sequence = last_inbound_sequence;
