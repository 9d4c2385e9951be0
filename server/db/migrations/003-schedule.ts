export default `
create extension if not exists btree_gist;

create table rooms (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  cols integer not null check (cols > 0),
  rows integer not null check (rows > 0),
  markers jsonb not null default '[]',
  revision integer not null default 1,
  retired_at timestamptz
);

create table bikes (
  id uuid primary key default gen_random_uuid(),
  room_id uuid not null references rooms,
  number integer not null check (number > 0),
  x integer not null check (x >= 0),
  y integer not null check (y >= 0),
  feature text not null default 'none' check (feature in ('none', 'fan', 'door', 'front')),
  in_service boolean not null default true,
  out_until timestamptz check (out_until is null or not in_service),
  retired_at timestamptz,
  -- Deferred, so that one edit can swap two bikes' numbers or places.
  constraint bikes_one_per_number exclude (room_id with =, number with =)
    where (retired_at is null) deferrable initially deferred,
  constraint bikes_one_per_cell exclude (room_id with =, x with =, y with =)
    where (retired_at is null) deferrable initially deferred
);

create table instructors (
  id uuid primary key default gen_random_uuid(),
  user_id uuid unique references users,
  name text not null,
  name_ar text not null default '',
  bio text not null default '',
  bio_ar text not null default '',
  photo_url text,
  retired_at timestamptz
);

-- Each upload gets a new id, so that its address can be cached for good.
create table instructor_photos (
  id uuid primary key default gen_random_uuid(),
  instructor_id uuid not null unique references instructors,
  jpeg bytea not null
);

create table classes (
  id uuid primary key default gen_random_uuid(),
  room_id uuid not null references rooms,
  instructor_id uuid not null references instructors,
  type text not null,
  type_ar text not null default '',
  description text not null default '',
  description_ar text not null default '',
  starts_at timestamptz not null,
  duration_min integer not null check (duration_min > 0),
  ends_at timestamptz not null,
  playlist_title text not null default '',
  playlist_tags text[] not null default '{}',
  status text not null default 'scheduled' check (status in ('scheduled', 'cancelled', 'completed')),
  -- Until the class is completed, its capacity follows the bikes in service.
  final_capacity integer,
  check (ends_at - starts_at = duration_min * interval '1 minute'),
  check ((final_capacity is not null) = (status = 'completed')),
  unique (id, starts_at, ends_at),
  constraint classes_one_per_room exclude using gist
    (room_id with =, tstzrange(starts_at, ends_at) with &&) where (status <> 'cancelled'),
  constraint classes_one_per_instructor exclude using gist
    (instructor_id with =, tstzrange(starts_at, ends_at) with &&) where (status <> 'cancelled')
);
create index classes_start on classes (starts_at);
create index classes_to_complete on classes (ends_at) where status = 'scheduled';

-- Repeating and copying put no class on these days.
create table closed_days (date date primary key);
`
