import { type Minor, notFound, type PlatformId } from '@reseller/core';
import type { Tx } from '../../infra/context.ts';
import type { Wallet } from '../wallet/index.ts';
import { lockGoods, shippingFor } from './goods.ts';
import { flagOrder } from './moves.ts';
import { openOrder } from './open.ts';
import { loadOrder, notifyOwner, type Order } from './order.ts';
import type { Recipient } from './tables.ts';

export interface MarketplaceSale {
  platform: PlatformId;
  number: string;
  shipBy: Date | null;
  recipient: Recipient;
  /** One for each variant. Revenue and commission are for all its units. */
  lines: { variantId: string; qty: number; revenue: Minor; commission: Minor }[];
  /** What the platform bills for the parcel. Null when it does not, and we then debit our own shipping. */
  platformCargo: Minor | null;
  parcelFee: Minor;
}

/**
 * The buyer has paid, so the sale is kept whatever the stock says, and flagged if the goods had gone.
 * It locks variants, so a transaction opens one order at most, and does nothing to another first.
 */
export async function openMarketplaceOrder(tx: Tx, wallet: Wallet, sale: MarketplaceSale): Promise<Order> {
  const goodsById = await lockGoods(
    tx,
    wallet.userId,
    sale.lines.map(({ variantId }) => variantId),
  );
  const lines = sale.lines.map((line) => {
    const goods = goodsById.get(line.variantId);
    if (!goods) throw notFound('variant');
    return { ...goods, ...line };
  });
  const shipping = sale.platformCargo === null ? shippingFor(lines) : 0n;
  const parcelCost = (sale.platformCargo ?? shipping) + sale.parcelFee;
  const { id } = await openOrder(tx, wallet, { lines, shipping, parcelCost, recipient: sale.recipient, sale });
  const order = await loadOrder(tx, id);
  await notifyOwner(tx, order, order.status === 'new' ? 'order_received' : 'order_awaiting_balance');
  if (lines.some(({ qty, stock }) => qty > stock)) await flagOrder(tx, order, 'oversold');
  return order;
}
