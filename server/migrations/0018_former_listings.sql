-- What a connection listed when it was removed. Its shop may be connected again, and still sell those goods.
create table former_listings (
  variant_id uuid not null references variants,
  integration_id uuid not null references integrations,
  primary key (variant_id, integration_id)
);

-- What earlier removals forgot is unknown, so all of the member's store stands in for it.
insert into former_listings
select v.id, c.id
from (
  select distinct on (user_id, platform) id, user_id from integrations
  where claimed and removed_at is not null order by user_id, platform, removed_at desc) c
join store_items i using (user_id) join variants v using (product_id);

update listings set ids = ids || '{"skuTaken": "yes"}'
where state = 'rejected'
  and (detail like 'Another product in the store has the SKU %' or detail like 'The SKU % is in use for another item (%');
