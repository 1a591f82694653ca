import { ApiError, toDecimal } from '@reseller/core';
import type { QueryOf } from '@reseller/core/api';
import { sql } from 'kysely';
import type { Context } from '../../infra/context.ts';
import { getSettings } from '../settings/index.ts';
import { browse, type Shelf } from './browsing.ts';
import { lowStockIds } from './low-stock.ts';
import { priceFor, type Viewer } from './viewer.ts';

function memberShelf({ id, role }: Viewer, tab: QueryOf<'GET /products'>['tab'] = 'all'): Shelf {
  const everything = {
    totals: sql`select min(${priceFor(role)}) as price, sum(stock) as stock from variants v where product_id = p.id and active`,
    extra: sql`null`,
    conditions: [sql`p.active and t.price is not null`],
  };
  if (tab === 'all') return everything;
  if (tab === 'store' && role !== 'reseller') throw new ApiError('forbidden', `A ${role} account has no store`);
  const own = sql`${sql.table(tab === 'store' ? 'storeItems' : 'favorites')} where user_id = ${id}`;
  const lowestSalePrice = sql`(
    select min(sale_price)::text from store_prices s join variants v on v.id = s.variant_id and v.active
    where s.user_id = ${id} and s.product_id = p.id)`;
  return {
    totals: everything.totals,
    extra: tab === 'store' ? lowestSalePrice : everything.extra,
    conditions: [...everything.conditions, sql`exists (select from ${own} and product_id = p.id)`],
    ids: sql`select product_id as id from ${own}`,
  };
}

export const listProducts = (ctx: Context, viewer: Viewer, query: QueryOf<'GET /products'>) =>
  browse(ctx, memberShelf(viewer, query.tab), query, (salePrice: string | null) =>
    salePrice ? { salePrice: toDecimal(BigInt(salePrice)) } : undefined,
  );

export async function listProductsForStaff(ctx: Context, query: QueryOf<'GET /admin/products'>) {
  const { lowStockAt } = await getSettings(ctx);
  const condition = {
    all: sql`true`,
    inactive: sql`not p.active`,
    low_stock: sql`p.active and t.scarcest <= ${lowStockAt}`,
  };
  const shelf = {
    totals: sql`
      select coalesce(min(reseller_price) filter (where active), min(reseller_price)) as price,
        coalesce(sum(stock) filter (where active), 0) as stock, min(stock) filter (where active) as scarcest,
        (array_agg(sku order by id))[1] as sku, count(*) as variant_count
      from variants where product_id = p.id`,
    extra: sql`json_build_object('sku', t.sku, 'variantCount', t.variant_count, 'active', p.active)`,
    conditions: [sql`t.variant_count > 0`, condition[query.show ?? 'all']],
    ids: query.show === 'low_stock' ? sql`${lowStockIds(lowStockAt)} order by id desc` : undefined,
  };
  return browse(ctx, shelf, query, (rest: { sku: string; variantCount: number; active: boolean }) => rest);
}
