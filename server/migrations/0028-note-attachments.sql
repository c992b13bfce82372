alter table notes add column attachments jsonb not null default '[]';

create trigger delete_detached_files after delete or update of attachments on notes
  for each row when (old.attachments <> '[]') execute function delete_detached_files('note', 'attachments');
