-- One variant on one connection. docs/listings.md explains how these columns move.
create table listings (
  id uuid primary key default new_id(),
  integration_id uuid not null references integrations,
  variant_id uuid not null references variants,
  user_id uuid not null,
  platform text not null,
  product_id uuid not null,
  -- The names that the platform knows it by, whatever the catalog calls it later.
  sku text not null,
  barcode text not null,
  ids jsonb not null default '{}',

  state text not null default 'unsent'
    check (state in ('unsent', 'unconfirmed', 'in_review', 'live', 'paused', 'rejected', 'gone')),
  reason text,
  detail text,
  submitted_at timestamptz,

  -- The offer's inputs that belong to this listing alone.
  commission_bps integer,
  undercut_price bigint,
  has_wrong_price boolean not null default false,

  -- The offer that it should have.
  price bigint not null check (price > 0),
  stock integer not null check (stock >= 0),
  priced_by text not null,
  withheld text,
  break_even bigint not null,
  is_losing boolean not null,
  goods text not null,

  -- The offer last sent or read back, null when unknown; and the last price that the platform confirmed.
  sent_price bigint,
  sent_stock integer,
  held_price bigint,
  synced_at timestamptz,

  batch_id uuid,
  is_sending_stock boolean not null default false,
  zero_batch_id uuid,
  is_overtaken boolean not null default false,
  revision integer not null default 0,

  attempts integer not null default 0,
  doubt text check (doubt in ('price', 'put_off', 'arrival')),
  retry_at timestamptz not null default 'epoch',
  zero_retry_at timestamptz not null default 'epoch',
  read_at timestamptz not null default now(),

  -- What a publish job waits to hear, and the answer when it was no.
  awaited text check (awaited in ('create', 'update')),
  failure text,
  failure_detail text,

  -- When each kind of work is due; null when there is none.
  zero_due_at timestamptz generated always as (
    case when state in ('in_review', 'live', 'paused') and zero_batch_id is null
      and stock = 0 and sent_stock is distinct from 0 then zero_retry_at end) stored,
  write_due_at timestamptz generated always as (
    case when batch_id is null and zero_batch_id is null and (state = 'unsent' or state in ('in_review', 'live', 'paused')
      and (sent_price is distinct from price or stock > 0 and sent_stock is distinct from stock)) then retry_at end) stored,
  read_due_at timestamptz generated always as (
    case when batch_id is null and zero_batch_id is null and state <> 'unsent' then read_at end) stored,

  shown_state text not null generated always as (
    case when state in ('unsent', 'unconfirmed') then 'in_review'
      when state = 'gone' or state = 'live' and withheld <> 'out_of_stock' then 'paused'
      else state end) stored,

  unique (integration_id, variant_id)
);
create index on listings (variant_id, user_id);
create index on listings (user_id, shown_state, platform, id);
create index on listings (integration_id, zero_due_at) where zero_due_at is not null;
create index on listings (integration_id, write_due_at) where write_due_at is not null and state <> 'unsent';
create index on listings (integration_id, write_due_at, product_id) where write_due_at is not null and state = 'unsent';
create index on listings (integration_id, read_due_at) where read_due_at is not null;
create index on listings (integration_id, product_id) where awaited is not null;

-- A write in flight. Without a ticket its call is still open, and its sender keeps moving `check_at` on.
create table listing_batches (
  id uuid primary key,
  integration_id uuid not null,
  kind text not null check (kind in ('create', 'update', 'zero')),
  listing_ids uuid[] not null,
  ticket jsonb,
  check_at timestamptz not null,
  sent_at timestamptz not null default now()
);
create index on listing_batches (integration_id);

-- When a connection next has work, and which process is doing it.
create table listing_turns (
  integration_id uuid not null,
  duty text not null check (duty in ('write', 'read')),
  due_at timestamptz,
  failures integer not null default 0,
  resting_until timestamptz not null default 'epoch',
  lease uuid,
  leased_until timestamptz,
  primary key (integration_id, duty)
) with (fillfactor = 50);

-- Offer changes that have been sorted and wait their turn: those of one variant, and those of a whole connection.
create table offer_backlog (
  id bigint generated always as identity primary key,
  variant_id uuid not null,
  user_id uuid,
  platform text,
  listing_count integer not null default 1,
  is_urgent boolean not null,
  forgets_stock boolean not null default false
);
create index on offer_backlog (is_urgent desc, id);

create table offer_rescans (
  integration_id uuid primary key,
  after_variant_id uuid,
  queued_at timestamptz not null default clock_timestamp()
);

-- Counts that gather while costs move, and are then told as one notification.
create table price_notices (
  user_id uuid not null,
  kind text not null,
  -- Empty for a notice that concerns every platform.
  platform text not null,
  listings integer not null,
  first_at timestamptz not null default now(),
  last_at timestamptz not null default now(),
  primary key (user_id, kind, platform)
);

create table publish_jobs (
  id uuid primary key,
  user_id uuid not null references users,
  mode text not null check (mode in ('create', 'update')),
  created_at timestamptz not null
);
create index on publish_jobs (user_id, id);
create index on publish_jobs (created_at);

-- A job's share on one connection. The first `staged` of its products have become items.
create table publish_parts (
  job_id uuid not null references publish_jobs on delete cascade,
  platform text not null,
  integration_id uuid not null,
  product_ids uuid[] not null,
  total integer not null,
  staged integer not null default 0,
  done integer not null default 0,
  failed integer not null default 0,
  skipped integer not null default 0,
  started_at timestamptz not null default now(),
  primary key (job_id, platform),
  check (done + failed + skipped <= staged and staged <= total)
);
create index on publish_parts (integration_id) where done + failed + skipped < total;

create table publish_items (
  job_id uuid not null,
  platform text not null,
  product_id uuid not null,
  outcome text not null check (outcome in ('pending', 'done', 'failed', 'skipped')),
  reason text,
  detail text,
  primary key (job_id, platform, product_id),
  foreign key (job_id, platform) references publish_parts on delete cascade
);
create index on publish_items (job_id, platform) where outcome = 'pending';
create index on publish_items (job_id, platform, product_id) where reason is not null;

create table buybox_checks (
  listing_id uuid not null references listings on delete cascade,
  id uuid not null,
  our_price bigint not null,
  best_price bigint,
  has_buybox boolean,
  new_price bigint,
  floor bigint not null,
  decision text not null,
  checked_at timestamptz not null,
  primary key (listing_id, id)
);
create index on buybox_checks (checked_at);
