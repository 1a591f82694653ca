import { sql } from 'kysely';

/** A query for the `id` of each product with a variant on sale at this stock or less, once for each such variant. */
export const lowStockIds = (lowStockAt: number) => sql`
  select product_id as id from variants
  where active and stock_digits <= ${sql.lit(String(lowStockAt).length)} and stock <= ${lowStockAt}`;
