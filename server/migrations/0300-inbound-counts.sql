-- The difference of these two counts is a member's unread count, so that a list counts no messages.
alter table conversations add inbound_count integer not null default 0;
alter table conversation_reads add read_inbound_count integer not null default 0;
