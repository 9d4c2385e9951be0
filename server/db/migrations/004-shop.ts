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
  store_id text constraint products_one_per_store_id unique,
  check (case kind when 'membership' then credits = -1 else credits > 0 end)
);

-- What a product was before each edit, for a receipt that arrives after it.
create table former_terms (
  id integer primary key generated always as identity,
  product_id uuid not null references products,
  store_id text not null,
  name text not null,
  name_ar text not null,
  credits integer not null,
  price_qar numeric(10, 2) not null,
  validity_days integer not null,
  ended_at timestamptz not null
);

create table orders (
  id uuid primary key default gen_random_uuid(),
  number bigint not null generated always as identity (start with 1001),
  user_id uuid not null references users,
  product_id uuid not null references products,
  -- The terms that it was sold with, whatever becomes of the product.
  product_name text not null,
  product_name_ar text not null default '',
  credits integer not null,
  validity_days integer not null,
  amount_qar numeric(12, 2) not null check (amount_qar >= 0),
  charged_amount numeric check (charged_amount >= 0),
  charged_currency text,
  provider text,
  provider_payment_id text,
  sandbox boolean not null default false,
  status text not null check (status in ('pending', 'paid', 'failed', 'refunded')),
  failure text,
  message text,
  receipt_hash bytea,
  -- Kept only until its store has given an answer.
  held_receipt text check (held_receipt is null or status = 'pending'),
  -- The store has yet to be told that the credits were delivered.
  delivery_unreported boolean not null default false,
  created_at timestamptz not null,
  paid_at timestamptz,
  refunded_at timestamptz,
  -- Null is the store.
  refunded_by uuid references users,
  check ((charged_amount is null) = (charged_currency is null)),
  unique (provider, provider_payment_id)
);
create index orders_user on orders (user_id, created_at, number);
create index orders_pending on orders (created_at) where status = 'pending';
create index orders_unreported on orders (paid_at) where delivery_unreported;

-- Each store's last word on a payment. An old receipt still verifies after a refund, so this
-- includes payments that no order has yet.
create table store_refunds (
  provider text not null,
  payment_id text not null,
  refunded boolean not null,
  as_of timestamptz not null,
  primary key (provider, payment_id)
);
`
