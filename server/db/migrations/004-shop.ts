export default `
create table products (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  name_ar text not null default '',
  kind text not null check (kind in ('single', 'pack', 'membership')),
  credits integer not null,
  price_qar numeric(10, 2) not null check (price_qar >= 0),
  validity_days integer not null check (validity_days > 0),
  active boolean not null default true,
  check (case kind when 'membership' then credits = -1 else credits > 0 end)
);

create table orders (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  product_id uuid not null references products,
  -- The terms that it was sold with, whatever becomes of the product.
  credits integer not null,
  validity_days integer not null,
  amount_qar numeric(10, 2) not null check (amount_qar >= 0),
  provider text not null,
  provider_payment_id text,
  sandbox boolean not null default false,
  status text not null check (status in ('pending', 'paid', 'failed', 'refunded')),
  created_at timestamptz not null,
  paid_at timestamptz,
  refunded_at timestamptz,
  unique (provider, provider_payment_id)
);
create index orders_user on orders (user_id, created_at);
`
