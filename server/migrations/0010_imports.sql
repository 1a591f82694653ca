create table feeds (
  id uuid primary key,
  name text not null,
  sealed_url bytea not null,
  host text not null,
  every_minutes integer not null,
  is_full boolean not null,
  active boolean not null,
  next_run_at timestamptz not null
);

create table imports (
  id uuid primary key,
  filename text not null,
  feed_id uuid references feeds on delete set null,
  is_full boolean not null,
  status text not null,
  error text,
  held_for text,
  -- Names the file's set of columns, which is how its mapping is found again.
  shape_key text not null default '',
  -- Whose items these are: 'feed ID', or 'upload ID' with the id of that supplier's first upload.
  source text not null default '',
  layout jsonb,
  counts jsonb not null default '{}',
  progress_pct integer not null default 0,
  read_attempts integer not null default 0,
  -- The last of its rows' batches that has been applied.
  applied_through integer not null default 0,
  has_rows boolean not null default true,
  created_at timestamptz not null
);
create index on imports (shape_key, id) where status = 'done';
create index on imports (feed_id, id) where feed_id is not null;
create index on imports (id) where status in ('reading', 'ready', 'held', 'applying');
create index on imports (created_at) where has_rows;

-- One row for each variant that an import adds, changes, keeps, skips or zeroes.
create table import_rows (
  import_id uuid not null,
  outcome text collate "C" not null,
  position integer not null,
  -- A product's rows share a batch, which is applied in one transaction.
  batch integer,
  line integer,
  product_key text,
  sku text not null,
  name text not null,
  -- On one row of each product.
  product json,
  variant jsonb,
  changes jsonb not null default '[]',
  reason text,
  detail text,
  primary key (import_id, outcome, position)
);
create index on import_rows (import_id, batch);

-- The source that last supplied each variant. Only its full files can zero it.
create table supplied_variants (
  variant_id uuid primary key,
  source text not null
);

-- What a file last said of each product. Staff's edits stand until a file says something else.
create table supplied_products (
  product_id uuid primary key,
  digests jsonb not null,
  image_urls text[] not null,
  pictures_due_at timestamptz,
  picture_attempts integer not null default 0
);
create index on supplied_products (pictures_due_at) where pictures_due_at is not null;

-- Each address is fetched once. `image_id` is null when it holds no usable picture.
create table fetched_pictures (
  url text primary key,
  image_id uuid
);
