export default String.raw`
create extension if not exists pg_trgm;

-- One spelling for everything that people type as the same name. Decomposing first turns accents
-- and hamzas into marks; those go, with tatweel, apostrophes, hyphens and spaces, so that
-- "Al-Thani" is "althani" and a name written as two words equals the same written as one.
create function fold_for_search(typed text) returns text
language sql immutable parallel safe
return translate(
  lower(regexp_replace(
    normalize(coalesce(typed, ''), nfkd),
    '[\u0300-\u036f\u064b-\u065f\u0670\u0640\u200b-\u200f\u2018\u2019''\s-]', '', 'g')),
  'ٱىیةک',
  'اييهك');

alter table users
  -- Rides that she took before the studio's clients were imported.
  add earlier_rides integer not null default 0 check (earlier_rides >= 0),
  add search_text text not null generated always as (
    ' ' || fold_for_search(first_name) || ' ' || fold_for_search(last_name)
    || ' ' || fold_for_search(email) || ' ' || coalesce(phone, '')
  ) stored;

create index users_search on users using gin (search_text gin_trgm_ops);
`
