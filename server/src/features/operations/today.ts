import { addDays, dayOf, startOfDay } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { type RawBuilder, sql } from 'kysely';
import { type Context, rowOf } from '../../infra/context.ts';
import { lowStockIds } from '../catalog/index.ts';
import { getSettings } from '../settings/index.ts';

/** Counting stops here, so that the page costs the same however far behind the warehouse is. */
const LIMIT = sql`limit 1000`;

const count = (rows: RawBuilder<unknown>) => sql`(select count(*)::int from (select from ${rows} ${LIMIT}) as counted)`;

export async function countToday(ctx: Context): Promise<ReplyOf<'GET /admin/today'>> {
  const { lowStockAt } = await getSettings(ctx);
  const tomorrow = startOfDay(addDays(dayOf(ctx.now()), 1));
  return rowOf(
    ctx,
    sql`
      select count(*)::int as to_pack, count(*) filter (where due_at < ${tomorrow})::int as due_today,
        ${count(sql`top_ups where method = 'transfer' and status = 'pending'`)} as transfers,
        ${count(sql`order_returns where status = 'requested'`)} as returns,
        ${count(sql`orders where flag is not null`)} as flagged_orders,
        ${count(sql`unreadable_orders where not dealt_with`)} as unreadable_orders,
        ${count(sql`integrations where status = 'failed' and removed_at is null`)} as failing_connections,
        ${count(sql`(${lowStockIds(lowStockAt)}) low`)} as low_stock,
        ${count(sql`imports where status = 'held'`)} as held_imports
      from (
        select coalesce(ship_by, created_at) as due_at from orders
        where status in ('new', 'preparing') and not cancelling order by due_at ${LIMIT}
      ) soonest`,
  );
}
