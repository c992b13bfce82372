-- Many statements end a session or a membership, some of them by cascade, so triggers enqueue the removal from calls.
-- The trigger's argument names the column that holds the member's id.
create function enqueue_call_participant_removal() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job(
    'calls.remove_unavailable_participants',
    json_build_object('companyId', calls.company_id, 'data', json_build_object('id', calls.id, 'threadId', thread_id)),
    run_at => calls.started_at
  )
  from calls join call_participants on call_participants.call_id = calls.id
  where calls.company_id = old.company_id and calls.ended_at is null
    and call_participants.member_id = (to_jsonb(old) ->> tg_argv[0])::uuid;
  return null;
end $$;

create trigger enqueue_call_participant_removal after update of session_id on call_participants
for each row when (old.session_id is not null and new.session_id is null and new.state = 'joined')
execute function enqueue_call_participant_removal('member_id');

create trigger enqueue_call_participant_removal after delete on chat_thread_members
for each row execute function enqueue_call_participant_removal('member_id');

create trigger enqueue_call_participant_removal after update of status on members
for each row when (old.status = 'active' and new.status <> 'active')
execute function enqueue_call_participant_removal('id');
