import { ApiError, divideRounded, invalidField, type Minor, notFound } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, rowsOf, type Tx } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import { moveStock } from '../inventory/index.ts';
import type { Wallet } from '../wallet/index.ts';
import { assertCanMove, recordMove } from './moves.ts';
import { goodsCostOf } from './open.ts';
import { addEvent, changeOrder, notifyOwner, type Order, type OrderLine, withOrder } from './order.ts';
import { refund } from './payments.ts';
import { releaseWaitingOrders } from './waiting.ts';

export interface ReturnRequest {
  reason: string;
  /** By line id. All that can be returned, when absent. */
  lines?: { id: string; qty: number }[];
  /** The platform's id for a return that began there. */
  platformId?: string;
}

export const returnableQty = ({ qty, claimedQty }: OrderLine): number => qty - claimedQty;

/** Claims the units, so that none is in two returns. Nothing is refunded until staff confirm. Answers its id. */
export async function requestReturn(tx: Tx, order: Order, request: ReturnRequest): Promise<string> {
  assertCanMove(order, 'returned', 'staff');
  const wanted =
    request.lines ??
    order.lines.map((line) => ({ id: line.id, qty: returnableQty(line) })).filter(({ qty }) => qty > 0);
  if (wanted.length === 0) throw new ApiError('already_exists', `All of order ${order.number} is in a return already`);
  const id = newId();
  const { reason, platformId } = request;
  await tx.db
    .insertInto('orderReturns')
    .values({ id, orderId: order.id, userId: order.userId, platformId, reason, createdAt: tx.now() })
    .execute();
  for (const [index, { id: lineId, qty }] of wanted.entries()) {
    const line = order.lines.find((candidate) => candidate.id === lineId);
    if (!line || wanted.findIndex((other) => other.id === lineId) < index) {
      throw invalidField(`lines.${index}.id`, 'not_found', 'must be a line of this order, named once');
    }
    if (qty > returnableQty(line))
      throw invalidField(`lines.${index}.qty`, 'too_large', `must be at most ${returnableQty(line)}`);
    await tx.db.insertInto('returnLines').values({ returnId: id, lineId, qty }).execute();
    await claim(tx, line, qty);
  }
  addEvent(tx, order, 'return_requested', reason);
  if (platformId) await notifyOwner(tx, order, 'return_requested');
  return id;
}

async function claim(tx: Tx, line: OrderLine, qty: number): Promise<void> {
  line.claimedQty += qty;
  await tx.db.updateTable('orderLines').set({ claimedQty: line.claimedQty }).where('id', '=', line.id).execute();
}

/** Answers its lines, or nothing when it has this outcome already. */
async function decide(tx: Tx, order: Order, id: string, status: 'confirmed' | 'rejected', note: string | undefined) {
  const { status: before } = await tx.db
    .selectFrom('orderReturns')
    .select('status')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (before === status) return undefined;
  if (before !== 'requested') throw new ApiError('already_decided', `This return was ${before} already`);
  await tx.db.updateTable('orderReturns').set({ status, note, decidedAt: tx.now() }).where('id', '=', id).execute();
  addEvent(tx, order, `return_${status}`, note);
  await notifyOwner(tx, order, `return_${status}`);
  const rows = await tx.db.selectFrom('returnLines').select(['lineId', 'qty']).where('returnId', '=', id).execute();
  return order.lines.flatMap((line) =>
    rows.filter(({ lineId }) => lineId === line.id).map(({ qty }) => ({ line, qty })),
  );
}

export async function rejectReturn(tx: Tx, order: Order, id: string, note: string): Promise<void> {
  for (const { line, qty } of (await decide(tx, order, id, 'rejected', note)) ?? []) await claim(tx, line, -qty);
}

/** Refunds the goods but not the shipping. The order is `returned` once all its units are back. */
export async function confirmReturn(
  tx: Tx,
  wallet: Wallet,
  order: Order,
  id: string,
  choice: { restock: boolean; note?: string },
) {
  const returned = await decide(tx, order, id, 'confirmed', choice.note);
  if (!returned) return;
  const units = returned.map(({ line, qty }) => ({ ...line, qty }));
  const work = async () => {
    for (const { line, qty } of returned) await reverseEarnings(tx, id, line, qty);
    if (choice.restock) moveStock(tx, 'restock', units);
    refund(tx, wallet, order, goodsCostOf(units), `return:${id}`);
    if (order.debited - order.refunded === order.shipping) recordMove(tx, order, 'returned', 'staff');
    else if (order.platform) changeOrder(tx, order, { unsentToPlatform: true });
  };
  await releaseWaitingOrders(tx, wallet, { order, work });
}

/** A share of what is left of the line, so that several returns reverse exactly what it earned. */
async function reverseEarnings(tx: Tx, returnId: string, line: OrderLine, qty: number): Promise<void> {
  const earlier = await rowsOf(
    tx,
    sql<{ qty: number; revenue: Minor; commission: Minor }>`
      select l.qty, l.revenue, l.commission from order_returns r join return_lines l on l.return_id = r.id
      where r.order_id = ${line.orderId} and r.status = 'confirmed' and r.id <> ${returnId} and l.line_id = ${line.id}`,
  );
  const qtyLeft = earlier.reduce((left, gone) => left - gone.qty, line.qty);
  const share = (key: 'revenue' | 'commission') =>
    divideRounded(earlier.reduce((left, gone) => left - gone[key], line[key]) * BigInt(qty), BigInt(qtyLeft));
  await tx.db
    .updateTable('returnLines')
    .set({ revenue: share('revenue'), commission: share('commission') })
    .where('returnId', '=', returnId)
    .where('lineId', '=', line.id)
    .execute();
}

/** Staff's shortcut for a parcel that came back whole. */
export async function returnEverything(tx: Tx, wallet: Wallet, order: Order, note = ''): Promise<void> {
  if (order.status === 'returned') return;
  assertCanMove(order, 'returned', 'staff');
  if (order.lines.some((line) => returnableQty(line) > 0)) await requestReturn(tx, order, { reason: note });
  const open = await tx.db
    .selectFrom('orderReturns')
    .select('id')
    .where('orderId', '=', order.id)
    .where('status', '=', 'requested')
    .execute();
  for (const { id } of open) await confirmReturn(tx, wallet, order, id, { restock: false });
}

export async function withReturn(
  ctx: Context,
  id: string,
  work: (tx: Tx, wallet: Wallet, order: Order) => Promise<void>,
) {
  const found = await ctx.db.selectFrom('orderReturns').select('orderId').where('id', '=', id).executeTakeFirst();
  if (!found) throw notFound('return');
  await withOrder(ctx, { id: found.orderId }, work);
}
