create table files (
  storage_key uuid primary key,
  company_id uuid not null references companies on delete cascade,
  -- A member or a web chat session; null for a file that the server stored itself.
  uploader_id uuid,
  -- The record that authorizes downloads and whose deletion deletes the file; null until attached.
  holder_type text,
  holder_id uuid,
  name text not null,
  mime text not null,
  size_bytes integer not null,
  width integer,
  height integer,
  duration_sec integer,
  waveform smallint[],
  -- The content's key in FileStorage; null until the upload completes.
  object_key text,
  created_at timestamptz(3) not null,
  check ((holder_type is null) = (holder_id is null))
);
create index on files (holder_id);

-- Triggers also fire for rows that a cascade deletes, which no service sees.
create function enqueue_object_deletion() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job(
    'files.delete_objects',
    json_build_object('companyId', old.company_id, 'data', json_build_object('objectKey', old.object_key)),
    -- Due at once, whatever the difference between the database's clock and the worker's.
    run_at => 'epoch'
  );
  return null;
end $$;

create trigger enqueue_object_deletion after delete on files
for each row when (old.object_key is not null) execute function enqueue_object_deletion();

-- For a table whose rows hold files. Arguments: the holder type, and the column that contains the storage keys.
-- Deletes the row's files that the column no longer mentions, which after a DELETE is all of them.
create function delete_detached_files() returns trigger language plpgsql as $$
begin
  delete from files
  where holder_id = old.id and holder_type = tg_argv[0]
    and strpos(coalesce(to_jsonb(new) ->> tg_argv[1], ''), storage_key::text) = 0;
  return null;
end $$;

alter table customer_messages add column attachments jsonb not null default '[]';

create trigger delete_detached_files after delete or update of attachments on customer_messages
for each row when (old.attachments <> '[]') execute function delete_detached_files('customer_message', 'attachments');
