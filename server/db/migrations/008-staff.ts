export default `
create table staff_log (
  id bigint primary key generated always as identity,
  -- Null is the command line.
  actor_id uuid references users,
  action text not null,
  rider_id uuid references users,
  class_id uuid references classes,
  subject text,
  amount integer,
  note text,
  created_at timestamptz not null
);
create index staff_log_rider on staff_log (rider_id) where rider_id is not null;
`
