-- A conversation's readers and a notification's recipients are the few members with the role agent or above.
create index members_role_idx on members (company_id, role) include (id, status);
