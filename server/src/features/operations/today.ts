import { addDays, dayOf, startOfDay } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { type RawBuilder, sql } from 'kysely';
import { type Context, rowOf } from '../../infra/context.ts';
import { lowStockIds } from '../catalog/index.ts';
import { getSettings } from '../settings/index.ts';

/** Counting stops here, so that the page costs the same however far behind the warehouse is. */
const MOST_COUNTED = 1000;

const count = (rows: RawBuilder<unknown>) =>
  sql`(select count(*)::int from (select from ${rows} limit ${sql.lit(MOST_COUNTED)}) as counted)`;

export async function countToday(ctx: Context): Promise<ReplyOf<'GET /admin/today'>> {
  const { lowStockAt } = await getSettings(ctx);
  const tomorrow = startOfDay(addDays(dayOf(ctx.now()), 1));
  const toPack = sql`orders where status in ('new', 'preparing') and not cancelling`;
  return rowOf(
    ctx,
    sql`
      select ${count(toPack)} as to_pack,
        ${count(sql`${toPack} and coalesce(ship_by, created_at) < ${tomorrow}`)} as due_today,
        ${count(sql`top_ups where method = 'transfer' and status = 'pending'`)} as transfers,
        ${count(sql`order_returns where status = 'requested'`)} as returns,
        ${count(sql`orders where flag is not null`)} as flagged_orders,
        ${count(sql`unreadable_orders where not dealt_with`)} as unreadable_orders,
        ${count(sql`integrations where status = 'failed' and removed_at is null`)} as failing_connections,
        ${count(sql`products where active and id in (${lowStockIds(lowStockAt)})`)} as low_stock,
        ${count(sql`imports where status = 'held'`)} as held_imports`,
  );
}
