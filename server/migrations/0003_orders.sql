create table wallets (
  user_id uuid primary key references users,
  balance bigint not null default 0 check (balance >= 0),
  last_position integer not null default 0,
  last_entry_at timestamptz not null default 'epoch'
) with (fillfactor = 50);

-- The words that find an order, folded as core folds them.
create function order_words(number integer, recipient jsonb, goods_text text, platform_number text, tracking_no text)
returns tsvector language plpgsql immutable as $$
declare
  words text := concat_ws(' ', number, recipient ->> 'name', goods_text, platform_number, tracking_no);
begin
  words := translate(lower(regexp_replace(normalize(words, nfd), '[\u0300-\u036f]', '', 'g')), 'ı', 'i');
  return array_to_tsvector(array_remove(regexp_split_to_array(words, '[[:space:][:punct:]]+'), ''));
end $$;

create table orders (
  id uuid primary key,
  number integer generated always as identity (start with 100001) unique,
  user_id uuid not null references users,
  request_key text,
  request_hash text,
  platform text,
  platform_number text,
  status text not null
    check (status in ('awaiting_balance', 'new', 'preparing', 'shipped', 'delivered', 'returned', 'cancelled')),
  flag text,
  cancelling boolean not null default false,
  was_overdue boolean not null default false,
  -- The order has moved since its platform was last told.
  unsent_to_platform boolean not null default false,
  -- What the member pays: the live lines' cost, and shipping unless the platform bills the parcel.
  goods bigint not null check (goods >= 0),
  shipping bigint not null check (shipping >= 0),
  -- What the parcel costs the reseller, whoever bills it, with the platform's fee.
  parcel_cost bigint not null check (parcel_cost >= 0),
  debited bigint not null default 0,
  refunded bigint not null default 0 check (refunded between 0 and debited),
  recipient jsonb not null,
  -- Its products' names and skus, for search.
  goods_text text not null,
  carrier text,
  tracking_no text,
  tracking_url text,
  ship_by timestamptz,
  created_at timestamptz not null,
  moved_at timestamptz not null,
  words tsvector generated always as (order_words(number, recipient, goods_text, platform_number, tracking_no)) stored
);
create unique index on orders (user_id, request_key) where request_key is not null;
create index on orders (user_id, number);
create index on orders (user_id, status, number);
create index on orders (user_id, created_at);
create index on orders (status, number);
create index on orders (coalesce(ship_by, created_at), number) where status in ('new', 'preparing');
create index on orders (number) where flag is not null;
create index on orders (user_id) where unsent_to_platform;
create index on orders using gin (words) with (gin_pending_list_limit = 512);

-- Amounts are frozen when the order is placed. A partial cancellation takes its share out of them.
create table order_lines (
  id uuid primary key,
  order_id uuid not null references orders,
  variant_id uuid not null references variants,
  product_id uuid not null,
  name text not null,
  qty integer not null check (qty >= 0),
  cancelled_qty integer not null default 0,
  -- In returns that are requested or confirmed.
  claimed_qty integer not null default 0 check (claimed_qty between 0 and qty),
  unit_cost bigint not null,
  revenue bigint not null,
  commission bigint not null,
  unique (order_id, variant_id)
);

create table order_events (
  order_id uuid not null references orders,
  position bigint generated always as identity,
  kind text not null,
  status text not null,
  note text,
  at timestamptz not null,
  primary key (order_id, position)
);

create table tracking_events (
  order_id uuid not null references orders,
  at timestamptz not null,
  text text not null,
  primary key (order_id, at, text)
);

create table order_returns (
  id uuid primary key,
  order_id uuid not null references orders,
  user_id uuid not null references users,
  -- The platform's id for it, when it began there.
  platform_id text,
  status text not null default 'requested' check (status in ('requested', 'confirmed', 'rejected')),
  reason text not null,
  note text,
  created_at timestamptz not null,
  decided_at timestamptz,
  unique (order_id, platform_id)
);
create index on order_returns (status, id);
create index on order_returns (user_id, decided_at) where status = 'confirmed';

-- Revenue and commission are set on confirmation: they are what the reports reverse.
create table return_lines (
  return_id uuid not null references order_returns,
  line_id uuid not null references order_lines,
  qty integer not null check (qty > 0),
  revenue bigint not null default 0,
  commission bigint not null default 0,
  primary key (return_id, line_id)
);

create table ledger_entries (
  user_id uuid not null references wallets,
  -- Entries sort by this, and their times never run backwards along it.
  position integer not null,
  id uuid not null,
  type text not null check (type in ('topup', 'order_debit', 'refund', 'adjustment')),
  amount bigint not null check (amount <> 0),
  balance_after bigint not null check (balance_after >= 0),
  -- Names the one event that this entry answers, so that it cannot be answered twice.
  cause text not null unique,
  ref text not null,
  order_id uuid references orders,
  at timestamptz not null,
  primary key (user_id, position),
  check (type = 'adjustment' or (amount < 0) = (type = 'order_debit'))
);
create index on ledger_entries (user_id, at, position);

create function refuse_ledger_edit() returns trigger language plpgsql as $$
begin
  raise exception 'Ledger entries are never changed; answer a wrong one with an adjustment';
end $$;
create trigger ledger_is_append_only before update or delete or truncate on ledger_entries
  for each statement execute function refuse_ledger_edit();
