-- Derives conversation.first_replied from the stored message events.
-- A cycle starts with the conversation, and again whenever the customer reopens it.
with cycle_events as (
  select company_id, entity_id, sequence, type, actor_type, actor_id, occurred_at,
    count(*) filter (where actor_type = 'contact' and data ->> 'previousStatus' = 'closed')
      over (partition by entity_id order by sequence) as cycle_index
  from domain_events
  where type in ('conversation.status_changed', 'conversation.message_received', 'conversation.reply_sent')
), timed_events as (
  select *,
    min(occurred_at) filter (where type = 'conversation.message_received')
      over (partition by entity_id, cycle_index order by sequence) as waiting_since,
    cycle_index = max(cycle_index) over (partition by entity_id) as is_current_cycle
  from cycle_events
), first_replies as (
  select distinct on (entity_id, cycle_index) *
  from timed_events
  where type = 'conversation.reply_sent' and actor_type = 'member' and waiting_since is not null
  order by entity_id, cycle_index, sequence
), inserted_events as (
  insert into domain_events (id, company_id, type, entity_id, actor_type, actor_id, data, occurred_at, is_history_only)
  select gen_random_uuid(), company_id, 'conversation.first_replied', entity_id, actor_type, actor_id,
    jsonb_build_object(
      'channelId', (select channel_id from conversations where id = entity_id),
      'waitMs', (extract(epoch from occurred_at - waiting_since) * 1000)::bigint
    ), occurred_at, true
  from first_replies
)
update conversations set has_first_reply = true
where id in (select entity_id from first_replies where is_current_cycle);
