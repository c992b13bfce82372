-- Each index lets a list filter, sort or count its rows without reading the table.

drop index conversations_company_id_status_last_message_at_id_tag_ids_idx;
create index conversations_tag_filter_idx on conversations (company_id, status, last_message_at desc, id desc)
  include (tag_ids, is_contact_deleted) where tag_ids <> '{}';

drop index documents_company_id_directory_id_search_text_id_idx;
create index documents_directory_idx on documents (company_id, directory_id, search_text, id)
  include (visible_to_team_ids);

create index enrollments_course_counts_idx on enrollments (course_id) include (member_id, completed_at, due_at);

create index members_name_idx on members (company_id, name, id);
