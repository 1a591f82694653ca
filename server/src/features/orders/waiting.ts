import { highestOf, type Minor } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, rowOf, type Tx } from '../../infra/context.ts';
import { HIGHEST_INTEGER } from '../../infra/cursor.ts';
import { moveStock } from '../inventory/index.ts';
import type { Wallet } from '../wallet/index.ts';
import { type Goods, lockGoods } from './goods.ts';
import { recordMove } from './moves.ts';
import { amountOf, notifyOwner, type Order, withLines } from './order.ts';
import { debit } from './payments.ts';

/** An order that is being cancelled is neither paid nor in the way. */
const isInQueue = sql<boolean>`status = 'awaiting_balance' and not cancelling`;

/** The member's waiting orders, up to and including `upToNumber`, and the top-up that releases them all. */
export async function waitingTotals(ctx: Context, userId: string, upToNumber = HIGHEST_INTEGER) {
  const { count, total, balance } = await rowOf(
    ctx,
    sql<{ count: number; total: Minor; balance: Minor }>`
      select count(*)::int, coalesce(sum(goods + shipping), 0)::bigint as total,
        (select balance from wallets where user_id = ${userId})
      from orders where user_id = ${userId} and ${isInQueue} and number <= ${upToNumber}`,
  );
  return { count, total, topUpNeeded: highestOf(total - balance, 0n) };
}

/**
 * Pays waiting orders, oldest first, until one is not covered. Call it after every credit, in the same transaction.
 * Work that frees money and moves stock too goes in `freeing`, so that all the variants are locked at once.
 */
export async function releaseWaitingOrders(
  tx: Tx,
  wallet: Wallet,
  freeing?: { order: Order; work(): Promise<void> },
): Promise<void> {
  const rows = await tx.db
    .selectFrom('orders')
    .selectAll()
    .where('userId', '=', wallet.userId)
    .where(isInQueue)
    .orderBy('number')
    .execute();
  const queue = (await withLines(tx, rows)).map((order) => (order.id === freeing?.order.id ? freeing.order : order));
  const touched = [...queue.filter(({ platform }) => !platform), ...(freeing ? [freeing.order] : [])];
  const variantIds = touched.flatMap(({ lines }) => lines.map(({ variantId }) => variantId));
  const readGoods = async () =>
    variantIds.length > 0 ? lockGoods(tx, wallet.userId, variantIds) : new Map<string, Goods>();
  if (freeing) {
    await readGoods();
    await freeing.work();
  }
  if (queue.length === 0) return;

  const goods = await readGoods();
  for (const order of queue) {
    if (order.status !== 'awaiting_balance' || order.cancelling) continue;
    if (!order.platform && !isInStock(order, goods)) {
      recordMove(tx, order, 'cancelled', 'system', { kind: 'sold_out' });
      await notifyOwner(tx, order, 'order_sold_out');
    } else if (wallet.balance >= amountOf(order)) {
      await release(tx, wallet, order, goods);
    } else {
      return;
    }
  }
}

function isInStock({ lines }: Order, goodsById: Map<string, Goods>): boolean {
  return lines.every(({ variantId, qty }) => {
    const goods = goodsById.get(variantId);
    return goods?.isActive && goods.stock >= qty;
  });
}

async function release(tx: Tx, wallet: Wallet, order: Order, goodsById: Map<string, Goods>): Promise<void> {
  if (!order.platform) {
    moveStock(tx, 'reserve', order.lines);
    for (const { variantId, qty } of order.lines) {
      const goods = goodsById.get(variantId);
      if (goods) goods.stock -= qty;
    }
  }
  debit(tx, wallet, order, amountOf(order));
  const flag = order.flag === 'overdue' ? null : order.flag;
  recordMove(tx, order, 'new', 'system', { also: { debited: amountOf(order), flag } });
  await notifyOwner(tx, order, 'order_new');
}
