import { divideRounded, type OrderActor } from '@reseller/core';
import type { Tx } from '../../infra/context.ts';
import { moveStock, type Units } from '../inventory/index.ts';
import type { Wallet } from '../wallet/index.ts';
import { assertCanMove, recordMove } from './moves.ts';
import { goodsCostOf } from './open.ts';
import { addEvent, changeOrder, holdsStock, notifyOwner, type Order, type OrderLine } from './order.ts';
import { refund } from './payments.ts';
import { releaseWaitingOrders } from './waiting.ts';

/** Gives back all that the order took, money and stock, and pays the waiting orders that this frees. */
export async function cancelOrder(
  tx: Tx,
  wallet: Wallet,
  order: Order,
  actor: OrderActor,
  note?: string,
): Promise<void> {
  if (order.status === 'cancelled') return;
  assertCanMove(order, 'cancelled', actor);
  const isExpiry = actor === 'system';
  async function work() {
    if (holdsStock(order)) moveStock(tx, 'release', order.lines);
    refund(tx, wallet, order, order.debited - order.refunded, `cancel:${order.id}`);
    const also = { cancelling: false, flag: null };
    recordMove(tx, order, 'cancelled', actor, { kind: isExpiry ? 'expired' : 'status', note, also });
    if (actor !== 'member') await notifyOwner(tx, order, isExpiry ? 'order_expired' : 'order_cancelled');
  }
  await releaseWaitingOrders(tx, wallet, { order, work });
}

/** A marketplace order stops being packed at once, and keeps its money and stock until the platform confirms. */
export async function askToCancel(tx: Tx, wallet: Wallet, order: Order, actor: 'member' | 'staff', note?: string) {
  if (!order.platform) return cancelOrder(tx, wallet, order, actor, note);
  if (order.status === 'cancelled' || order.cancelling) return;
  assertCanMove(order, 'cancelled', actor);
  changeOrder(tx, order, { cancelling: true, unsentToPlatform: true });
  addEvent(tx, order, 'cancel_requested', note);
  await releaseWaitingOrders(tx, wallet);
}

/** The platform took these units off an order that has not left. Shipping comes back only with the last of them. */
export async function cancelUnits(tx: Tx, wallet: Wallet, order: Order, units: Units[]): Promise<void> {
  const cuts = order.lines.flatMap((line) => {
    const qty = Math.min(line.qty, units.find(({ variantId }) => variantId === line.variantId)?.qty ?? 0);
    return qty > 0 ? [{ line, variantId: line.variantId, unitCost: line.unitCost, qty }] : [];
  });
  if (cuts.length === 0) return;
  const cost = goodsCostOf(cuts);
  if (cost === order.goods) return cancelOrder(tx, wallet, order, 'platform');
  assertCanMove(order, 'cancelled', 'platform');

  async function work() {
    for (const { line, qty } of cuts) await cutLine(tx, line, qty);
    if (holdsStock(order)) moveStock(tx, 'release', cuts);
    changeOrder(tx, order, { goods: order.goods - cost });
    if (order.debited > 0n) refund(tx, wallet, order, cost, `cancel:${order.id}:down-to-${order.goods}`);
    addEvent(tx, order, 'partly_cancelled');
    await notifyOwner(tx, order, 'order_partly_cancelled');
  }
  await releaseWaitingOrders(tx, wallet, { order, work });
}

async function cutLine(tx: Tx, line: OrderLine, cutQty: number): Promise<void> {
  const qty = line.qty - cutQty;
  const share = (amount: bigint) => divideRounded(amount * BigInt(qty), BigInt(line.qty));
  const changes = {
    qty,
    cancelledQty: line.cancelledQty + cutQty,
    revenue: share(line.revenue),
    commission: share(line.commission),
  };
  await tx.db.updateTable('orderLines').set(changes).where('id', '=', line.id).execute();
  Object.assign(line, changes);
}
