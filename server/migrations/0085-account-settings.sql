create type language as enum ('en', 'es');

-- The language of the mail that the account receives.
alter table users add column language language not null default 'en';

-- An erased member's row remains, without personal data, because business records refer to it.
alter table members
  add column erased_at timestamptz(3),
  add check (erased_at is null or (status = 'disabled' and auth_user_id is null));
