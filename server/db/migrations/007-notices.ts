export default `
create table notice_outbox (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  user_id uuid not null references users,
  -- Another rider whom the notice names, so that it goes when she deletes her account.
  about_user_id uuid references users,
  event jsonb not null,
  created_at timestamptz not null,
  taken_until timestamptz
);
create index notice_outbox_order on notice_outbox (serial);

-- Her inbox. A notice keeps the id and serial that it had in the outbox, so it can arrive only once.
create table notifications (
  id uuid primary key,
  serial bigint not null,
  user_id uuid not null references users,
  about_user_id uuid references users,
  kind text not null,
  -- A title and body for each language, since she may switch.
  texts jsonb not null,
  link jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index notifications_inbox on notifications (user_id, serial);
create index notifications_about on notifications (about_user_id) where about_user_id is not null;
create index notifications_age on notifications (created_at);

-- A rider with no row has the defaults.
create table notice_settings (
  user_id uuid primary key references users,
  reminders boolean not null,
  expiry boolean not null,
  friends boolean not null
);

-- What the sweeps have already said: of a booking for one start time, or of a lot for one expiry.
create table notice_marks (
  subject_id uuid not null,
  due_at timestamptz not null,
  primary key (subject_id, due_at)
);

create table mail_outbox (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  user_id uuid not null references users,
  language text not null,
  letter jsonb not null,
  tries integer not null default 0,
  -- The SMTP server rejected its content, so the rider's later mail does not wait for it.
  is_rejected boolean not null default false,
  created_at timestamptz not null,
  next_try_at timestamptz not null
);
create index mail_outbox_due on mail_outbox (next_try_at, serial);
create index mail_outbox_rider on mail_outbox (user_id, serial);
`
