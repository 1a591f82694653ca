import { deserialize } from 'node:v8';
import type { Selectable, Updateable } from 'kysely';
import type { Context, Tx } from '../../infra/context.ts';
import type { Tables } from '../../infra/db.ts';
import { flagOrder, loadOrder, type Order } from '../orders/index.ts';
import { carries, type KnownPart, standing } from './parts.ts';

export interface LinkedOrder extends Order {
  link: Selectable<Tables['orderLinks']>;
}

/** One order number of one shop: the platform's parts, and our orders for them, newest first. */
export interface Sale extends Omit<Selectable<Tables['platformOrders']>, 'parts'> {
  parts: KnownPart[];
  orders: LinkedOrder[];
}

export const readParts = (stored: Buffer): KnownPart[] => deserialize(stored);

export async function loadSale(ctx: Context, id: string): Promise<Sale> {
  const row = await ctx.db.selectFrom('platformOrders').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const links = await ctx.db
    .selectFrom('orderLinks')
    .selectAll()
    .where('platformOrderId', '=', id)
    .orderBy('orderId', 'desc')
    .execute();
  const orders = await Array.fromAsync(links, async (link) => ({ ...(await loadOrder(ctx, link.orderId)), link }));
  return { ...row, parts: readParts(row.parts), orders };
}

/** Undefined for an order that was placed in the app. */
export async function loadLinkedOrder(ctx: Context, orderId: string) {
  const link = await ctx.db.selectFrom('orderLinks').selectAll().where('orderId', '=', orderId).executeTakeFirst();
  const sale = link && (await loadSale(ctx, link.platformOrderId));
  const order = sale?.orders.find(({ id }) => id === orderId);
  return sale && order && { sale, order };
}

export const isInWarehouse = ({ status }: Pick<Order, 'status'>): boolean =>
  ['awaiting_balance', 'new', 'preparing'].includes(status);

/** The standing parts that this order's goods travel in. */
export const partsOf = ({ parts }: Sale, { lines }: Order): KnownPart[] =>
  standing(parts).filter((part) => lines.some(({ variantId, qty }) => qty > 0 && carries(part, variantId)));

export async function changeLink(ctx: Context, { link }: LinkedOrder, changes: Updateable<Tables['orderLinks']>) {
  await ctx.db.updateTable('orderLinks').set(changes).where('orderId', '=', link.orderId).execute();
  Object.assign(link, changes);
}

export async function flagOnce(tx: Tx, order: LinkedOrder, flag: NonNullable<Order['flag']>): Promise<void> {
  if (order.link.raisedFlags.includes(flag)) return;
  await changeLink(tx, order, { raisedFlags: [...order.link.raisedFlags, flag] });
  await flagOrder(tx, order, flag);
}
