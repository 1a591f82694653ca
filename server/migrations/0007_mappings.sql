-- `rules` holds all that a listing needs of the platform's attributes and their values, so publishing asks it nothing.
create table category_mappings (
  platform text not null,
  category_id uuid not null references categories,
  remote_id text not null,
  remote_name text not null,
  rules jsonb not null,
  primary key (platform, category_id)
);

create table brand_mappings (
  platform text not null,
  brand_key text not null,
  remote_id text not null,
  remote_name text not null,
  primary key (platform, brand_key)
);

-- A platform's categories, a category's attributes or a search of its brands, as last read.
create table platform_lists (
  platform text not null,
  name text not null,
  items json not null,
  read_at timestamptz not null default now(),
  primary key (platform, name)
);
