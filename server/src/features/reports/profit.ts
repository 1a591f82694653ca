import type { Minor, Period } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, rowOf } from '../../infra/context.ts';
import { spanOf } from '../statement/index.ts';

/**
 * A line's part of its parcel's cost, by revenue. Each part is a step between two rounded running totals, so the parts
 * add up exactly. An order without revenue leaves it all to its first line.
 */
const SHARE_OF_PARCEL = sql`
  case
    when sum(revenue) over () = 0 then o.parcel_cost * (row_number() over by_id = 1)::int
    else div(o.parcel_cost * sum(revenue) over by_id, sum(revenue) over ())
      - div(o.parcel_cost * (sum(revenue) over by_id - revenue), sum(revenue) over ())
  end`;

/** The one calculation of profit: a row for each line sold in the period, and a negative one for each line returned. */
export function profitLines(userId: string, period: Period) {
  const { start, end } = spanOf(period);
  return sql`(
    select *, revenue - cost - commission - shipping as net from (
      select o.created_at as at, o.platform, sold.*
      from orders o, lateral (
        select product_id, qty as units, revenue, qty * unit_cost as cost, commission, ${SHARE_OF_PARCEL} as shipping
        from order_lines where order_id = o.id
        window by_id as (order by id)
      ) sold
      where o.user_id = ${userId} and o.created_at >= ${start} and o.created_at < ${end}
        and o.status not in ('awaiting_balance', 'cancelled')
      union all
      select r.decided_at, o.platform, l.product_id, -back.qty, -back.revenue, -back.qty * l.unit_cost, -back.commission, 0
      from order_returns r
      join orders o on o.id = r.order_id
      join return_lines back on back.return_id = r.id
      join order_lines l on l.id = back.line_id
      where r.user_id = ${userId} and r.status = 'confirmed' and r.decided_at >= ${start} and r.decided_at < ${end}
    ) lines
  )`;
}

export async function netProfit(ctx: Context, userId: string, period: Period): Promise<Minor> {
  const { net } = await rowOf(
    ctx,
    sql<{ net: Minor }>`select coalesce(sum(net), 0)::bigint as net from ${profitLines(userId, period)} lines`,
  );
  return net;
}
