create table categories (
  id uuid primary key default new_id(),
  name text not null,
  name_key text not null,
  parent_id uuid references categories,
  unique nulls not distinct (parent_id, name_key)
);

create table products (
  id uuid primary key default new_id(),
  name text not null,
  description text not null default '',
  -- Empty when the description came without markup.
  description_html text not null default '',
  category_id uuid not null references categories,
  brand text,
  vat_pct integer not null default 20,
  desi double precision not null default 1,
  weight_kg double precision not null default 0,
  shipping_cost bigint not null check (shipping_cost >= 0),
  attributes jsonb not null default '{}',
  image_ids uuid[] not null default '{}',
  active boolean not null default true,
  -- The folded words of the name and brand, sorted, with a space on both sides of each.
  words text collate "C" not null default ''
);
create index on products (category_id, id);
create index on products (id) where not active;

-- The search index. Its key is the order of the results: a whole word before its completions, then the shorter name.
create table product_words (
  word text collate "C" not null,
  name_length integer not null,
  product_id uuid not null,
  primary key (word, name_length, product_id)
);

-- A sku or barcode without its case, in Turkish too, whatever the database's locale.
create function code_key(code text) returns text language sql immutable parallel safe
return lower(translate(code, 'İıÇĞÖŞÜ', 'iiçğöşü') collate "C");

create table variants (
  id uuid primary key default new_id(),
  product_id uuid not null references products,
  sku text not null,
  barcode text not null,
  options jsonb not null default '{}',
  reseller_price bigint not null check (reseller_price > 0),
  customer_price bigint check (customer_price > 0),
  -- What is on the shelf, and how much of it open orders hold. A marketplace can sell more than is there.
  on_hand integer not null default 0 check (on_hand >= 0),
  reserved integer not null default 0 check (reserved >= 0),
  stock integer not null generated always as (greatest(on_hand - reserved, 0)) stored,
  -- Finds low stock. An index on the stock itself would have to be written at every sale.
  stock_digits integer not null generated always as (length(greatest(on_hand - reserved, 0)::text)) stored,
  active boolean not null default true
) with (fillfactor = 85);
create index on variants (product_id);
create index on variants (stock_digits) where active;
create unique index variants_sku_key on variants (code_key(sku) text_pattern_ops);
create unique index variants_barcode_key on variants (code_key(barcode) text_pattern_ops);

create sequence in_house_barcodes maxvalue 999999999;

create table favorites (
  user_id uuid not null references users,
  product_id uuid not null references products,
  created_at timestamptz not null default now(),
  primary key (user_id, product_id)
);

create table store_items (
  user_id uuid not null references users,
  product_id uuid not null references products,
  sale_price bigint not null check (sale_price > 0),
  added_at timestamptz not null default now(),
  primary key (user_id, product_id)
);

create table store_variant_prices (
  user_id uuid not null,
  product_id uuid not null,
  variant_id uuid not null references variants,
  sale_price bigint not null check (sale_price > 0),
  primary key (user_id, product_id, variant_id),
  foreign key (user_id, product_id) references store_items on delete cascade
);

-- Each reseller's price for each variant in their store.
create view store_prices as
select i.user_id, i.product_id, v.id as variant_id, coalesce(single.sale_price, i.sale_price) as sale_price
from store_items i
join variants v on v.product_id = i.product_id
left join store_variant_prices single
  on single.user_id = i.user_id and single.product_id = i.product_id and single.variant_id = v.id;

-- Something that offers depend on has changed. A null column matches every listing.
-- There are no foreign keys, because a row is written inside each order and lives for moments.
create table offer_changes (
  id bigint generated always as identity primary key,
  variant_id uuid,
  user_id uuid,
  platform text
);
