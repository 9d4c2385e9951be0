export default `
create table notice_outbox (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  -- Another rider whom the notice names, so that it goes when she deletes her account.
  about_user_id uuid references users,
  event jsonb not null,
  created_at timestamptz not null
);
`
