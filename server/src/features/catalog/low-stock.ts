import { sql } from 'kysely';

/** A query for the `id` of each product on sale that has a variant on sale at this stock or less. */
export const lowStockIds = (lowStockAt: number) => sql`
  select distinct product_id as id from variants
  where active and stock_digits <= ${sql.lit(String(lowStockAt).length)} and stock <= ${lowStockAt}
    and not exists (select from products where id = product_id and not active)`;
