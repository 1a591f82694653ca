-- A removed connection keeps its row, for the orders and jobs that name it, and loses its keys.
create table integrations (
  id uuid primary key default new_id(),
  user_id uuid not null references users,
  platform text not null,
  shop_id text not null,
  -- Keys of this connection have opened the shop, which makes it this member's.
  claimed boolean not null default false,
  -- Rises with each new set of keys, so that a late verdict on the old set is dropped.
  keys_version integer not null default 1,
  status text not null default 'untested' check (status in ('untested', 'ok', 'failed')),
  -- The reseller's own terms. Null where the platform's apply.
  commission_bps integer check (commission_bps between 0 and 9999),
  parcel_fee bigint check (parcel_fee >= 0),
  cargo_cost bigint check (cargo_cost >= 0),
  stock_cap integer not null default 100 check (stock_cap > 0),
  price_rule jsonb not null default '{
    "adjustType": "percent", "value": "0.00", "lossProtection": true,
    "minMarginPct": "0", "undercut": false, "undercutStep": "1.00"
  }',
  last_error text,
  last_test_at timestamptz,
  last_sync_at timestamptz,
  syncing_since timestamptz,
  removing_since timestamptz,
  removed_at timestamptz,
  created_at timestamptz not null default now()
);
create unique index one_connection_per_platform on integrations (user_id, platform) where removed_at is null;
create unique index one_member_per_shop on integrations (platform, shop_id) where claimed and removed_at is null;

-- Sealed under the master key, and bound to the integration's id.
create table integration_keys (
  integration_id uuid primary key references integrations,
  sealed bytea not null
);

-- The calls lately made, or about to be made, under one of a platform's quotas.
create unlogged table quota_bookings (
  name text primary key,
  bookings jsonb not null default '[]'
);

create table fee_schedules (
  platform text not null,
  valid_from date not null,
  schedule jsonb not null,
  -- Listings have been repriced for it.
  applied boolean not null default false,
  primary key (platform, valid_from)
);
