-- A new connection's terms are stated in the code alone.
alter table integrations alter stock_cap drop default, alter price_rule drop default;

create index on integrations (id) where status = 'failed' and removed_at is null;

-- Gives a statement its totals. An order's debit does not enter it.
create index ledger_credits on ledger_entries (user_id, position) include (amount) where amount > 0;

-- The products on sale, counted by all that decides where they can be published.
create table census (
  category_id uuid not null,
  brand text not null,
  brand_key text not null,
  has_image boolean not null,
  has_valid_barcodes boolean not null,
  -- The platforms whose mapping of the category requires an attribute that these products lack.
  unanswered_on text[] not null,
  products integer not null
);
create index on census (category_id);

-- The names of the options and attributes that a category's products have, commonest first.
create table census_sources (
  category_id uuid primary key,
  names text[] not null
);

-- What to count again before the census is next read; a row of nulls means everything. A variant names its product,
-- because that may be moving to another category at the same moment. Neither price nor stock ever writes here.
create table census_changes (
  category_ids uuid[],
  product_ids uuid[]
);
insert into census_changes default values;

create function note_census_change() returns trigger language plpgsql as $$
begin
  if tg_table_name = 'settings' then
    insert into census_changes select where old.value is distinct from new.value;
  elsif tg_table_name <> 'variants' then
    insert into census_changes (category_ids) values (array[old.category_id, new.category_id]);
  elsif tg_op = 'UPDATE' then
    insert into census_changes (product_ids) values (array[new.product_id]);
  else
    insert into census_changes (product_ids) values (array(select product_id from added));
  end if;
  return null;
end $$;

create trigger census_follows_new_variants after insert on variants
  referencing new table as added for each statement execute function note_census_change();

create trigger census_follows_variants after update of barcode, options, active on variants for each row
  when ((old.barcode, old.options, old.active) <> (new.barcode, new.options, new.active))
  execute function note_census_change();

create trigger census_follows_products after update on products for each row
  when ((old.category_id, old.brand, old.attributes, old.image_ids = '{}', old.active)
    is distinct from (new.category_id, new.brand, new.attributes, new.image_ids = '{}', new.active))
  execute function note_census_change();

create trigger census_follows_mappings after insert or update or delete on category_mappings for each row
  execute function note_census_change();

create trigger census_follows_default_brand after insert or update on settings for each row
  when (new.name = 'defaultBrand') execute function note_census_change();
