import { sql } from 'kysely';
import { scaled } from '../../infra/config.ts';
import { CHORES, type Context, type Job } from '../../infra/context.ts';
import { getSettings } from '../settings/index.ts';
import { cancelOrder } from './cancel.ts';
import { changeOrder, notifyOwner, withOrder } from './order.ts';

const ORDERS_PER_SWEEP = 1000;

/** How long an order may wait for balance: the operator's hold, or the marketplace's own deadline if that is sooner. */
export const deadlineSql = (holdHours: number) =>
  sql<Date>`least(created_at + make_interval(hours => ${holdHours}), ship_by)`;

/** An app order is cancelled. A marketplace order has a buyer who has paid, so both sides are alerted instead. */
async function settleOverdueOrders(ctx: Context): Promise<void> {
  const { holdHours } = await getSettings(ctx);
  const overdue = await ctx.db
    .selectFrom('orders')
    .select('id')
    .where(sql<boolean>`status = 'awaiting_balance' and not was_overdue and ${deadlineSql(holdHours)} < ${ctx.now()}`)
    .orderBy('number')
    .limit(ORDERS_PER_SWEEP)
    .execute();
  for (const { id } of overdue) {
    await withOrder(ctx, { id }, async (tx, wallet, order) => {
      if (order.status !== 'awaiting_balance' || order.wasOverdue) return;
      if (!order.platform) return cancelOrder(tx, wallet, order, 'system');
      changeOrder(tx, order, { wasOverdue: true, flag: order.flag ?? 'overdue' });
      await notifyOwner(tx, order, 'order_overdue');
    });
  }
}

export const deadlineSweep: Job = {
  name: 'order-deadlines',
  lane: CHORES,
  everyMs: (config) => scaled(config, 60_000),
  run: settleOverdueOrders,
};
