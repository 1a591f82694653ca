import { sql } from 'kysely';
import type { Context } from '../../infra/context.ts';
import { selectLines } from './detail.ts';

/** What goes in and on the parcel. The buyer sees it, so the reseller is the sender and no amount is read. */
export async function slipsFor(ctx: Context, ids: string[]) {
  const orders = await ctx.db
    .selectFrom('orders as o')
    .innerJoin('users as u', 'u.id', 'userId')
    .select(['o.id', sql<string>`o.number::text`.as('number'), 'platform', 'platformNumber', 'username as sender'])
    .select(['recipient', 'carrier', 'trackingNo'])
    .where(sql<boolean>`o.id = any(${ids})`)
    .orderBy('o.number')
    .execute();
  const linesByOrder = Map.groupBy(await selectLines(ctx, ids), ({ orderId }) => orderId);
  return orders.map((order) => ({
    ...order,
    lines: (linesByOrder.get(order.id) ?? [])
      .filter(({ qty }) => qty > 0)
      .map(({ name, sku, barcode, options, qty }) => ({ name, sku, barcode, options, qty })),
  }));
}
