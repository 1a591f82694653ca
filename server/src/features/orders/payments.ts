import type { Minor } from '@reseller/core';
import type { Tx } from '../../infra/context.ts';
import { moveMoney, type Wallet } from '../wallet/index.ts';
import { changeOrder, type Order, type OrderRow } from './order.ts';

/** An order has one debit. The caller records it in `debited`. */
export function debit(tx: Tx, wallet: Wallet, { id, number }: Pick<OrderRow, 'id' | 'number'>, amount: Minor) {
  moveMoney(tx, wallet, {
    type: 'order_debit',
    amount: -amount,
    cause: `order:${id}`,
    ref: String(number),
    orderId: id,
  });
}

/** The database refuses refunds that add up to more than the order's debit. */
export function refund(tx: Tx, wallet: Wallet, order: Order, amount: Minor, cause: string): void {
  if (amount === 0n) return;
  moveMoney(tx, wallet, { type: 'refund', amount, cause, ref: String(order.number), orderId: order.id });
  changeOrder(tx, order, { refunded: order.refunded + amount });
}
