-- Whoever holds a row's lease reads that connection's orders and reports back to its platform.
create table order_polls (
  integration_id uuid primary key references integrations,
  leased_until timestamptz not null,
  lease uuid not null,
  due_at timestamptz not null default now(),
  -- New keys are tried at once, however long the old ones had been told to wait.
  keys_version integer not null default 0,
  -- When the last read that reached its last page began.
  read_up_to timestamptz,
  returns_read_up_to timestamptz,
  deep_read_at timestamptz not null default now()
) with (fillfactor = 50);

-- One order number of one shop, as its platform last showed it. It outlives the connection.
create table platform_orders (
  id uuid primary key default new_id(),
  platform text not null,
  shop_id text not null,
  number text not null,
  user_id uuid not null references users,
  -- In V8's serialization format, which keeps dates and big integers. It holds no recipient.
  parts bytea not null,
  -- Kept only from being read until it is copied to our order.
  recipient jsonb,
  is_open boolean not null,
  -- The platform has changed its own count of these, and the listings have yet to be told.
  moved_variant_ids uuid[] not null default '{}',
  -- Set while our orders have yet to follow the parts.
  changed_at timestamptz,
  -- The end of a grace period.
  recheck_at timestamptz,
  placed_at timestamptz not null,
  unique (platform, shop_id, number)
);
create index on platform_orders (platform, shop_id, placed_at) where is_open;
create index on platform_orders (platform, shop_id) where changed_at is not null or recheck_at is not null;

-- A platform's order has one order of ours, and another only for goods that turn up after it was cut or cancelled.
create table order_links (
  order_id uuid primary key references orders,
  platform_order_id uuid not null references platform_orders,
  -- Packing has stopped until it is known what a cancellation or a split has left.
  is_held boolean not null default false,
  cancelled_by_platform boolean not null default false,
  -- Each is raised once, so that one which staff have dealt with stays down.
  raised_flags text[] not null default '{}',
  -- Names the last thing that the platform was told.
  told text,
  attempts integer not null default 0,
  retry_at timestamptz not null default 'epoch',
  awaits_erasure boolean not null
);
create index on order_links (platform_order_id);
create index on order_links (order_id) where awaits_erasure;

create table platform_returns (
  platform_order_id uuid not null references platform_orders,
  claim_id text not null,
  platform text not null,
  shop_id text not null,
  claim jsonb not null,
  return_id uuid unique references order_returns,
  is_done boolean not null default false,
  attempts integer not null default 0,
  retry_at timestamptz not null default 'epoch',
  primary key (platform_order_id, claim_id)
);
create index on platform_returns (platform, shop_id) where not is_done;

-- A row that was dealt with stays, because the platform goes on serving the same order.
create table unreadable_orders (
  id uuid primary key default new_id(),
  integration_id uuid not null references integrations,
  platform_number text,
  problem text not null,
  dealt_with boolean not null default false,
  at timestamptz not null
);
create unique index on unreadable_orders (integration_id, coalesce(platform_number, problem));
create index on unreadable_orders (id) where not dealt_with;
