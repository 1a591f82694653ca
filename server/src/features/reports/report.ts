import {
  addDays,
  BUSINESS_TIME_ZONE,
  type Day,
  daysBetween,
  invalidField,
  LIMITS,
  type Minor,
  type Period,
  type PlatformId,
  toDecimal,
} from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import { type Context, rowsOf } from '../../infra/context.ts';
import { NET, profitLines } from './profit.ts';

const TOP_PRODUCTS = 50;

type Sums = Record<'revenue' | 'cost' | 'commission' | 'shipping' | 'net', Minor>;

type Group = Sums &
  (
    | { axis: 'period' }
    | { axis: 'day'; day: Day }
    | { axis: 'platform'; platform: PlatformId | null }
    | { axis: 'product'; productId: string; name: string; units: number }
  );

const NO_SALES: Sums = { revenue: 0n, cost: 0n, commission: 0n, shipping: 0n, net: 0n };

const toTotals = ({ revenue, cost, commission, shipping, net }: Sums = NO_SALES) => ({
  revenue: toDecimal(revenue),
  cost: toDecimal(cost),
  commission: toDecimal(commission),
  shipping: toDecimal(shipping),
  net: toDecimal(net),
});

/** All four breakdowns in one pass, so they agree even while orders arrive. Each is sorted by revenue. */
const groupsOf = (userId: string, period: Period) => sql<Group>`
  with groups as (
    select day, platform, product_id,
      case 0 when grouping(day) then 'day' when grouping(platform) then 'platform'
        when grouping(product_id) then 'product' else 'period' end as axis,
      sum(units)::int as units, sum(revenue)::bigint as revenue, sum(cost)::bigint as cost,
      sum(commission)::bigint as commission, sum(shipping)::bigint as shipping, ${NET} as net
    from (select *, (at at time zone ${BUSINESS_TIME_ZONE})::date as day from ${profitLines(userId, period)} lines) dated
    group by grouping sets ((), day, platform, product_id)
    having count(*) > 0
  ), ranked as (
    select *, row_number() over (partition by axis order by revenue desc, product_id, platform) as place from groups
  )
  select *, (select name from products where id = product_id) from ranked
  where axis <> 'product' or place <= ${sql.lit(TOP_PRODUCTS)}
  order by place`;

export async function readReport(ctx: Context, userId: string, period: Period): Promise<ReplyOf<'GET /reports'>> {
  const dayCount = daysBetween(period.from, period.to) + 1;
  if (dayCount > LIMITS.reportDays) {
    throw invalidField('to', 'too_large', `must be within ${LIMITS.reportDays} days of "from"`);
  }
  const groups = await rowsOf(ctx, groupsOf(userId, period));
  const byDay = new Map(groups.filter((group) => group.axis === 'day').map((group) => [group.day, group]));
  return {
    totals: toTotals(groups.find(({ axis }) => axis === 'period')),
    days: Array.from({ length: dayCount }, (_, at) => {
      const day = addDays(period.from, at);
      const { net, revenue } = toTotals(byDay.get(day));
      return { day, net, revenue };
    }),
    platforms: groups
      .filter((group) => group.axis === 'platform')
      .map((group) => ({ platform: group.platform, ...toTotals(group) })),
    products: groups
      .filter((group) => group.axis === 'product')
      .map((group) => ({ productId: group.productId, name: group.name, units: group.units, ...toTotals(group) })),
  };
}
