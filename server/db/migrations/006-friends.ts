export default `
create table friendships (
  id uuid primary key default gen_random_uuid(),
  requester_id uuid not null references users,
  addressee_id uuid not null references users,
  status text not null check (status in ('pending', 'accepted', 'declined')),
  created_at timestamptz not null,
  check (requester_id <> addressee_id)
);
create unique index friendships_one_per_pair
  on friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
create index friendships_requester on friendships (requester_id);
create index friendships_addressee on friendships (addressee_id);

create table invites (
  id uuid primary key default gen_random_uuid(),
  from_user_id uuid not null references users,
  to_user_id uuid not null references users,
  class_id uuid not null references classes,
  status text not null default 'sent' check (status in ('sent', 'booked', 'expired')),
  created_at timestamptz not null,
  unique (from_user_id, class_id, to_user_id)
);
create index invites_recipient on invites (to_user_id, class_id);
create index invites_open on invites (class_id) where status = 'sent';
`
