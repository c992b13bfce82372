-- Phones compare the count to learn of an erasure. No id of the erased contact is kept.
create table contact_erasure_counts (
  company_id uuid primary key references companies on delete cascade,
  erasure_count integer not null
);
