export default `
create table users (
  id uuid primary key default gen_random_uuid(),
  auth_id uuid not null unique default gen_random_uuid(),
  purchase_tag uuid not null unique default gen_random_uuid(),
  role text not null default 'rider' check (role in ('rider', 'staff', 'instructor')),
  email text unique check (email = lower(email)),
  first_name text,
  last_name text,
  phone text check (phone ~ '^[+][1-9][0-9]{4,18}$'),
  dob date,
  emergency_contact text,
  woman_confirmed boolean not null default false,
  set_up_at timestamptz,
  waiver_version integer,
  waiver_accepted_at timestamptz,
  trial_used boolean not null default false,
  friend_code text unique check (length(friend_code) = 8),
  share_bookings boolean not null default false,
  language text not null default 'en' check (language in ('en', 'ar')),
  favourite_bike_ids uuid[] not null default '{}',
  own_shoes boolean not null default false,
  shoe_size integer,
  saddle_height text not null default '',
  saddle_distance text not null default '',
  handlebar_height text not null default '',
  created_at timestamptz not null,
  deactivated_at timestamptz,
  deactivation_reason text,
  deleted_at timestamptz,
  check ((waiver_version is null) = (waiver_accepted_at is null)),
  check ((email is null) = (deleted_at is not null)),
  check ((friend_code is null) = (deleted_at is not null)),
  constraint users_deleted_are_anonymous check (
    deleted_at is null
    or num_nonnulls(first_name, last_name, phone, dob, emergency_contact, deactivation_reason) = 0
  )
);
create index users_phone on users (phone);
create index users_team on users (role) where role <> 'rider';

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  user_id uuid not null references users,
  push_token text,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index sessions_user on sessions (user_id);

create table one_time_codes (
  email_hash bytea not null,
  purpose text not null check (purpose in ('sign_in', 'deletion')),
  code_hash bytea not null,
  tries integer not null default 0,
  expires_at timestamptz not null,
  primary key (email_hash, purpose)
);

-- All that outlives a deleted account, under a keyed hash of its address.
create table departed_addresses (
  email_hash bytea primary key,
  trial_used boolean not null,
  deactivated boolean not null
);

create table stored_replies (
  user_id uuid not null references users,
  request_hash bytea not null,
  reply json,
  created_at timestamptz not null,
  primary key (user_id, request_hash)
);

-- The shape that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
`
