export default `
create table credit_lots (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  order_id uuid unique references orders,
  reason text not null check (reason in ('purchase', 'staff', 'import', 'complimentary')),
  unlimited boolean not null,
  total integer not null,
  remaining integer not null default 0,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  voided_at timestamptz,
  check (remaining between 0 and total),
  check (unlimited = (total = 0)),
  check ((reason = 'purchase') = (order_id is not null)),
  unique (id, user_id)
) with (fillfactor = 90);
create index credit_lots_user on credit_lots (user_id, expires_at);
create index credit_lots_expiry on credit_lots (expires_at);

create table bookings (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  class_id uuid not null,
  -- The class's times, kept in step by the foreign key, so that her diary is one index range.
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  bike_id uuid not null references bikes,
  paid_with text not null check (paid_with in ('credit', 'membership', 'trial')),
  credit_lot_id uuid,
  status text not null default 'booked'
    check (status in ('booked', 'cancelled', 'late_cancelled', 'moved', 'attended', 'no_show')),
  -- The window she booked under. It is 0 once the studio has changed the class's time.
  cancel_window_hours integer not null check (cancel_window_hours >= 0),
  from_waitlist boolean not null default false,
  moved_from_id uuid references bookings,
  created_at timestamptz not null,
  cancelled_at timestamptz,
  cancel_reason text check (cancel_reason in ('rider', 'staff', 'class_cancelled',
    'bike_unavailable', 'order_refunded', 'deactivated', 'account_deleted')),
  forfeit_returned boolean not null default false,
  foreign key (class_id, starts_at, ends_at) references classes (id, starts_at, ends_at)
    on update cascade,
  foreign key (credit_lot_id, user_id) references credit_lots (id, user_id),
  check ((paid_with = 'trial') = (credit_lot_id is null)),
  check ((cancelled_at is not null) = (status in ('cancelled', 'late_cancelled', 'moved'))),
  check (not forfeit_returned or status in ('late_cancelled', 'no_show'))
);
create unique index bookings_one_per_bike on bookings (class_id, bike_id)
  where status in ('booked', 'attended');
create unique index bookings_one_per_rider on bookings (class_id, user_id)
  where status in ('booked', 'attended');
create index bookings_class on bookings (class_id);
create index bookings_diary on bookings (user_id, ends_at, id);

create table ledger (
  id bigint primary key generated always as identity,
  user_id uuid not null,
  lot_id uuid not null,
  kind text not null,
  delta integer not null,
  -- Who did it. Null is the server itself, or a store.
  actor_id uuid references users,
  booking_id uuid references bookings,
  order_id uuid references orders,
  note text,
  created_at timestamptz not null,
  foreign key (lot_id, user_id) references credit_lots (id, user_id),
  check (case
    when kind in ('added', 'reinstated') then delta >= 0
    when kind = 'returned' then delta = 1 and booking_id is not null
    when kind = 'spent' then delta = -1 and booking_id is not null
    else kind in ('deducted', 'expired', 'voided', 'written_off') and delta <= 0
  end)
);
create index ledger_user on ledger (user_id, id);
create unique index ledger_one_return on ledger (booking_id) where kind = 'returned';

-- The only way that a lot's remaining credits change, so they always equal the sum of its rows.
create function apply_ledger_row() returns trigger language plpgsql as $$
begin
  update credit_lots set remaining = remaining + new.delta where id = new.lot_id;
  return null;
end $$;
create trigger ledger_applies after insert on ledger
  for each row execute function apply_ledger_row();

-- A staff note may name her, so deleting her account blanks it. Nothing else ever changes.
create function guard_ledger() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' and new.note is null and to_jsonb(new) - 'note' = to_jsonb(old) - 'note' then
    return new;
  end if;
  raise exception 'The ledger is append-only';
end $$;
create trigger ledger_append_only before update or delete on ledger
  for each row execute function guard_ledger();
create trigger ledger_never_emptied before truncate on ledger
  for each statement execute function guard_ledger();

create table waitlist_entries (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  class_id uuid not null references classes,
  -- Orders the queue and may have gaps. The position that she sees is her rank.
  position integer not null,
  only_while_refundable boolean not null,
  -- The window of a booking that she lost to a broken bike, which she keeps.
  cancel_window_hours integer,
  skipped_for text,
  created_at timestamptz not null,
  unique (class_id, position),
  unique (user_id, class_id)
);
`
