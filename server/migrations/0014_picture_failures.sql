-- Staff see, on a source's runs, which of its pictures are still to come and which could not be fetched.
alter table supplied_products add pictures_source text, add picture_failures jsonb;
create index on supplied_products (pictures_source, product_id)
  where pictures_due_at is not null or picture_failures is not null;

-- Why the address holds no usable picture.
alter table fetched_pictures add failure text;

-- These rows are read once or twice, so compressing their descriptions costs more than it saves.
alter table import_rows alter product set storage external;

-- Batches are applied side by side, so they may commit out of order.
alter table imports add applied_batches integer[] not null default '{}';
update imports set applied_batches = array(select generate_series(1, applied_through)) where status = 'applying';
alter table imports drop applied_through;
