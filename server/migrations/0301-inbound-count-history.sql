update conversations set inbound_count = (
  select count(*) from customer_messages where conversation_id = conversations.id and direction = 'in'
);

update conversation_reads state set read_inbound_count = (
  select count(*) from customer_messages
  where conversation_id = state.conversation_id and sequence <= state.last_read_sequence and direction = 'in'
);
