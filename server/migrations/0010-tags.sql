create type tag_tone as enum ('neutral', 'primary', 'teal', 'success', 'warning', 'danger', 'violet');

create table tags (
  id uuid primary key,
  company_id uuid not null references companies on delete cascade,
  name text not null,
  tone tag_tone not null,
  unique (company_id, id)
);
create unique index tags_name_key on tags (company_id, lower(name));

create table conversation_tags (
  company_id uuid not null,
  conversation_id uuid not null,
  tag_id uuid not null,
  primary key (conversation_id, tag_id),
  foreign key (company_id, conversation_id) references conversations (company_id, id) on delete cascade,
  foreign key (company_id, tag_id) references tags (company_id, id) on delete cascade
);
create index on conversation_tags (tag_id, conversation_id);
