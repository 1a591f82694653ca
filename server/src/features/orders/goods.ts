import { highestOf, type Minor } from '@reseller/core';
import { sql } from 'kysely';
import { rowsOf, type Tx } from '../../infra/context.ts';
import { fewIds } from '../../infra/db.ts';

/** A variant as it is sold to one member. */
export interface Goods {
  variantId: string;
  productId: string;
  name: string;
  sku: string;
  stock: number;
  isActive: boolean;
  unitCost: Minor;
  shippingCost: Minor;
  storePrice: Minor | null;
}

/** Takes the same locks as `lockStock`, in the same order, and reads prices in the one round trip. */
export async function lockGoods(tx: Tx, userId: string, variantIds: string[]): Promise<Map<string, Goods>> {
  const rows = await rowsOf(
    tx,
    sql<Goods>`
      select v.id as variant_id, v.product_id, p.name, v.sku, v.stock, v.active and p.active as is_active, p.shipping_cost,
        coalesce(case when u.role = 'customer' then v.customer_price end, v.reseller_price) as unit_cost,
        (select sale_price from store_prices s where s.user_id = u.id and s.product_id = p.id and s.variant_id = v.id) as store_price
      from variants v
      join products p on p.id = v.product_id
      join users u on u.id = ${userId}
      where v.id = any(${fewIds(variantIds)})
      order by v.id
      for no key update of v`,
  );
  return new Map(rows.map((goods) => [goods.variantId, goods]));
}

/** One parcel, so the dearest of its lines. */
export const shippingFor = (lines: Pick<Goods, 'shippingCost'>[]): Minor =>
  highestOf(0n, ...lines.map(({ shippingCost }) => shippingCost));
