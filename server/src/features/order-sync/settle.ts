import { sql } from 'kysely';
import { scaled } from '../../infra/config.ts';
import type { Context, Tx } from '../../infra/context.ts';
import { isDatabaseAway } from '../../infra/db.ts';
import { MINUTE_MS } from '../../platforms/time.ts';
import type { Connection } from '../integrations/index.ts';
import { markOffersUnknown } from '../listings/index.ts';
import { type Wallet, withWallet } from '../wallet/index.ts';
import { differenceOf } from './difference.ts';
import { follow } from './follow.ts';
import { openOrderFor } from './open-order.ts';
import { ordersOfShop } from './record.ts';
import { isInWarehouse, loadSale, type Sale } from './sale.ts';
import { noteUnreadable } from './unreadable.ts';

/** How long the rest of a partly cancelled or split package is given to reappear. */
const GRACE_MS = 10 * MINUTE_MS;
/** After a read that broke off, an order may lack the parts of a later page, so it waits this long for a whole one. */
const BROKEN_READ_WAIT_MS = 2 * MINUTE_MS;
const MOST_AT_ONCE = 5000;

function compare({ config }: Context, { parts, orders }: Sale, asOf: Date) {
  const live = orders.filter(({ status }) => status !== 'cancelled');
  const forgone = orders.filter(({ status, link }) => status === 'cancelled' && !link.cancelledByPlatform);
  // When the whole cancellation was our own request, there is no remainder to wait for.
  const wasAskedFor = live.length > 0 && live.every(({ cancelling, link }) => cancelling && !link.isHeld);
  return differenceOf(
    parts,
    { live, forgone },
    asOf,
    wasAskedFor ? Number.NEGATIVE_INFINITY : scaled(config, GRACE_MS),
  );
}

/** Each order has a transaction of its own, for the sake of the lock order, and looks afresh under the wallet's lock. */
async function settle(
  ctx: Context,
  connection: Connection,
  { id, changedAt }: Pick<Sale, 'id' | 'changedAt'>,
  asOf: Date,
) {
  const step = (work: (tx: Tx, wallet: Wallet, sale: Sale) => Promise<void>) =>
    withWallet(ctx, connection.userId, async (tx, wallet) => work(tx, wallet, await loadSale(tx, id)));
  async function followOrder(tx: Tx, wallet: Wallet, sale: Sale, orderId: string) {
    const order = sale.orders.find((candidate) => candidate.id === orderId);
    if (order) await follow(tx, wallet, sale, order, compare(tx, sale, asOf));
  }

  const orders = await ctx.db
    .selectFrom('orderLinks')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select(['id', 'status'])
    .where('platformOrderId', '=', id)
    .orderBy('id', 'desc')
    .execute();
  // Cancelled units come off what is still here before a parcel that has left is flagged for them.
  for (const order of orders.toSorted((a, b) => Number(isInWarehouse(b)) - Number(isInWarehouse(a)))) {
    await step((tx, wallet, sale) => followOrder(tx, wallet, sale, order.id));
  }
  await step(async (tx, wallet, sale) => {
    const { missing, recheckAt } = compare(tx, sale, asOf);
    if (missing.length > 0) {
      const orderId = await openOrderFor(tx, wallet, connection, sale, missing);
      await followOrder(tx, wallet, await loadSale(tx, id), orderId);
    }
    if (sale.movedVariantIds.length > 0) markOffersUnknown(tx, connection.id, sale.movedVariantIds);
    await tx.db
      .updateTable('platformOrders')
      .set({ changedAt: null, recheckAt, recipient: null, movedVariantIds: [] })
      .where('id', '=', id)
      .where('changedAt', 'is not distinct from', changedAt)
      .execute();
  });
}

/**
 * Makes our orders follow what was recorded, oldest sale first. `upTo` is when the last whole read began: a grace
 * period ends only once the platform has been asked after it.
 */
export async function settleOrders(ctx: Context, connection: Connection, read: { upTo: Date; isWhole: boolean }) {
  const changedBefore = new Date(Date.now() - (read.isWhole ? 0 : scaled(ctx.config, BROKEN_READ_WAIT_MS)));
  const due = await ordersOfShop(ctx, connection)
    .select(['id', 'number', 'changedAt'])
    .where(sql<boolean>`(changed_at <= ${changedBefore} or recheck_at <= ${read.upTo})`)
    .orderBy('placedAt')
    .limit(MOST_AT_ONCE)
    .execute();
  for (const { id, number, changedAt } of due) {
    try {
      await settle(ctx, connection, { id, changedAt }, read.upTo);
    } catch (err) {
      if (isDatabaseAway(err)) throw err;
      const isNew = await noteUnreadable(ctx, connection, {
        orderNumber: number,
        unreadable: 'It could not be imported',
      });
      if (isNew) ctx.log.error({ err, platformOrderId: id }, 'could not import an order');
    }
  }
}
