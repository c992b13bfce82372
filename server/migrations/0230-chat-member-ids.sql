-- A volatile function takes a new snapshot. A statement that waited for a thread's row lock therefore lists the
-- members as they are after the wait, where a subquery would list them as they were before it.
create function list_chat_member_ids(target_thread_id uuid) returns uuid[] volatile language plpgsql as $$
begin
  return array(select member_id from chat_thread_members where thread_id = target_thread_id);
end
$$;
