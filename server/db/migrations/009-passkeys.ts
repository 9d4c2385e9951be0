export default `
create table passkeys (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  credential_id text not null constraint passkeys_one_per_credential unique,
  public_key bytea not null,
  counter bigint not null,
  aaguid text not null,
  created_at timestamptz not null,
  last_used_at timestamptz
);
create index passkeys_user on passkeys (user_id);

create table passkey_challenges (
  challenge_hash bytea primary key,
  -- Who is adding a passkey. Null for a sign-in, which starts before anyone is known.
  user_id uuid references users,
  expires_at timestamptz not null
);
create unique index passkey_challenges_user on passkey_challenges (user_id);
`
