-- A picture that may belong to no product: it was just stored, or a product has let it go.
create table loose_pictures (
  id uuid primary key,
  since timestamptz not null default now()
);

create function loosen_pictures() returns trigger language plpgsql as $$
begin
  insert into loose_pictures (id)
  select unnest(old.image_ids) except select unnest(new.image_ids) order by 1
  on conflict (id) do update set since = now();
  return null;
end $$;

create trigger loosen_pictures after update of image_ids on products
for each row when (not new.image_ids @> old.image_ids) execute function loosen_pictures();

create index on fetched_pictures (image_id);
