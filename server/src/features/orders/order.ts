import { type Minor, type NoticeKind, notFound, PLATFORM_NAMES } from '@reseller/core';
import { type Selectable, sql } from 'kysely';
import { type Context, type Tx, tell } from '../../infra/context.ts';
import type { Tables } from '../../infra/db.ts';
import { notify } from '../notifications/index.ts';
import { type Wallet, withWallet } from '../wallet/index.ts';
import type { OrderEventKind } from './tables.ts';

export type OrderRow = Selectable<Tables['orders']>;
export type OrderLine = Selectable<Tables['orderLines']>;

/** An order read under its owner's wallet lock, which guards it too. The object follows each change. */
export interface Order extends OrderRow {
  lines: OrderLine[];
}

export const amountOf = (order: Pick<OrderRow, 'goods' | 'shipping'>): Minor => order.goods + order.shipping;

/** A waiting app order holds none, so that an empty wallet cannot take goods off sale. */
export const holdsStock = ({ status, platform }: Pick<OrderRow, 'status' | 'platform'>): boolean =>
  status === 'new' || status === 'preparing' || (status === 'awaiting_balance' && platform !== null);

export async function withLines(ctx: Context, rows: OrderRow[]): Promise<Order[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const lines = await ctx.db
    .selectFrom('orderLines')
    .selectAll()
    .where(sql<boolean>`order_id = any(${ids})`)
    .orderBy('id')
    .execute();
  const linesByOrder = Map.groupBy(lines, ({ orderId }) => orderId);
  return rows.map((row) => ({ ...row, lines: linesByOrder.get(row.id) ?? [] }));
}

export async function loadOrder(ctx: Context, id: string): Promise<Order> {
  const [order] = await withLines(ctx, await ctx.db.selectFrom('orders').selectAll().where('id', '=', id).execute());
  if (!order) throw notFound('order');
  return order;
}

/** `ownerId` is given when a member acts: another's order is then not found. */
export async function withOrder<T>(
  ctx: Context,
  { id, ownerId }: { id: string; ownerId?: string },
  work: (tx: Tx, wallet: Wallet, order: Order) => T | Promise<T>,
): Promise<T> {
  const found = await ctx.db.selectFrom('orders').select('userId').where('id', '=', id).executeTakeFirst();
  if (!found || (ownerId && ownerId !== found.userId)) throw notFound('order');
  return withWallet(ctx, found.userId, async (tx, wallet) => work(tx, wallet, await loadOrder(tx, id)));
}

export function changeOrder(tx: Tx, order: Order, changes: Partial<OrderRow>): void {
  const { recipient, ...plain } = changes;
  tx.send(
    tx.db
      .updateTable('orders')
      .set({ ...plain, recipient: recipient && JSON.stringify(recipient) })
      .where('id', '=', order.id),
  );
  Object.assign(order, changes);
  tell(tx, order.userId, { type: 'order', id: order.id });
}

export function addEvent(tx: Tx, order: Order, kind: OrderEventKind, note?: string): void {
  tx.send(
    tx.db.insertInto('orderEvents').values({ orderId: order.id, kind, status: order.status, note, at: tx.now() }),
  );
  tell(tx, order.userId, { type: 'order', id: order.id });
}

export function notifyOwner(tx: Tx, order: Pick<OrderRow, 'id' | 'userId' | 'number' | 'platform'>, kind: NoticeKind) {
  const params = { number: String(order.number), ...(order.platform && { platform: PLATFORM_NAMES[order.platform] }) };
  return notify(tx, order.userId, { kind, params, targetId: order.id });
}
