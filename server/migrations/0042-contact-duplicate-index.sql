-- The duplicate search and the list's counts read every contact of a company. This index covers both,
-- and gives the duplicate search its window order.
create index contacts_duplicate_search_idx on contacts (company_id, sort_name, lower(org) collate "C", id)
  include (org, stage, owner_id) where deleted_at is null;
