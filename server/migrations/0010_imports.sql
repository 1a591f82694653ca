create table imports (
  id uuid primary key,
  filename text not null,
  status text not null,
  -- Names the file's set of columns, which is how a source is known again.
  shape_key text not null default '',
  layout jsonb,
  counts jsonb not null default '{}',
  -- The last product key that has been applied.
  applied_through text not null default '',
  created_at timestamptz not null
);
create index on imports (shape_key, id) where status = 'done';
create index on imports (id) where status in ('held', 'applying');

-- A row without `variant` or `reason` only describes its product.
create table import_rows (
  import_id uuid not null,
  position integer not null,
  line integer not null,
  product_key text not null,
  sku text not null,
  product jsonb,
  variant jsonb,
  outcome text,
  changes jsonb not null default '[]',
  reason text,
  detail text,
  primary key (import_id, position)
);
create index on import_rows (import_id, product_key);
create index on import_rows (import_id, outcome, position);
