export default `
-- Whether she has ever said yes or no to sharing her bookings.
alter table users add sharing_decided boolean not null default false;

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

-- What outlives a request. After a decline or a block, the other's requests never reach her. After
-- a withdrawal they come with no notice, so that asking and withdrawing cannot be used to pester.
create table friend_barriers (
  user_id uuid not null references users,
  other_id uuid not null references users,
  kind text not null check (kind in ('declined', 'blocked', 'withdrawn')),
  primary key (user_id, other_id, kind),
  check (user_id <> other_id)
);
create index friend_barriers_other on friend_barriers (other_id);

create table invites (
  id uuid primary key default gen_random_uuid(),
  from_user_id uuid not null references users,
  to_user_id uuid not null references users,
  class_id uuid not null references classes,
  status text not null default 'sent' check (status in ('sent', 'booked', 'expired')),
  -- Hidden from the invitee, by her own choice or because the friendship ended.
  dismissed boolean not null default false,
  created_at timestamptz not null,
  unique (from_user_id, class_id, to_user_id)
);
create index invites_recipient on invites (to_user_id, class_id);
create index invites_open on invites (class_id) where status = 'sent';
`
