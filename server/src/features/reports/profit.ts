import type { Minor, Period } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, rowOf } from '../../infra/context.ts';
import { spanOf } from '../statement/index.ts';

/**
 * The line `l`'s part of its parcel's cost. Most orders have one line, which takes it all. Otherwise it goes by revenue:
 * each part is a step between two rounded running totals, so the parts add up exactly. An order without revenue leaves
 * it all to its first line.
 */
const SHARE_OF_PARCEL = sql`
  case when l.qty * l.unit_cost = o.goods then o.parcel_cost else (
    select case when sum(revenue) = 0 then o.parcel_cost * bool_and(id >= l.id)::int
      else div(o.parcel_cost * sum(revenue * (id <= l.id)::int), sum(revenue))
        - div(o.parcel_cost * sum(revenue * (id < l.id)::int), sum(revenue)) end
    from order_lines where order_id = o.id and qty > 0
  )::bigint end`;

/** Profit, over any group of `profitLines`. */
export const NET = sql`sum(revenue - cost - commission - shipping)::bigint`;

/** A row for each line sold in the period, and a negative one for each line returned. */
export function profitLines(userId: string, period: Period) {
  const { start, end } = spanOf(period);
  return sql`(
    select o.created_at as at, o.platform, l.product_id, l.qty as units, l.revenue, l.qty * l.unit_cost as cost,
      l.commission, ${SHARE_OF_PARCEL} as shipping
    from orders o join order_lines l on l.order_id = o.id and l.qty > 0
    where o.user_id = ${userId} and o.created_at >= ${start} and o.created_at < ${end}
      and o.status not in ('awaiting_balance', 'cancelled')
    union all
    select r.decided_at, o.platform, l.product_id, -back.qty, -back.revenue, -back.qty * l.unit_cost, -back.commission, 0
    from order_returns r
    join orders o on o.id = r.order_id
    join return_lines back on back.return_id = r.id
    join order_lines l on l.id = back.line_id
    where r.user_id = ${userId} and r.status = 'confirmed' and r.decided_at >= ${start} and r.decided_at < ${end}
  )`;
}

export async function netProfit(ctx: Context, userId: string, period: Period): Promise<Minor> {
  const { net } = await rowOf(
    ctx,
    sql<{ net: Minor }>`select coalesce(${NET}, 0) as net from ${profitLines(userId, period)} lines`,
  );
  return net;
}
