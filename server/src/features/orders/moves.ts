import { ApiError, canMove, type OrderActor, type OrderStatus } from '@reseller/core';
import { type Tx, tell } from '../../infra/context.ts';
import { lockStock, moveStock } from '../inventory/index.ts';
import { addEvent, changeOrder, notifyOwner, type Order, type OrderRow } from './order.ts';
import type { OrderEventKind, OrderFlag, TrackingEvent } from './tables.ts';

export function assertCanMove(order: Order, to: OrderStatus, actor: OrderActor): void {
  if (canMove(order.status, to, actor)) return;
  throw new ApiError('move_not_allowed', `Order ${order.number} is ${order.status}, and cannot become ${to}`, {
    status: 'invalid',
  });
}

interface MoveDetails {
  kind?: OrderEventKind;
  note?: string;
  also?: Partial<OrderRow>;
}

/** The only code that changes a status, so each change is allowed, on the timeline, and due to its platform. */
export function recordMove(tx: Tx, order: Order, to: OrderStatus, actor: OrderActor, details: MoveDetails = {}) {
  assertCanMove(order, to, actor);
  const unsentToPlatform = order.unsentToPlatform || (order.platform !== null && actor !== 'platform');
  changeOrder(tx, order, { status: to, movedAt: tx.now(), unsentToPlatform, ...details.also });
  addEvent(tx, order, details.kind ?? 'status', details.note);
}

export type ForwardStatus = 'preparing' | 'shipped' | 'delivered';

/** One step towards the buyer. A step already taken is left alone. */
export async function moveForward(tx: Tx, order: Order, to: ForwardStatus, actor: 'staff' | 'platform', note?: string) {
  if (order.status === to) return;
  if (order.cancelling && actor === 'staff') {
    throw new ApiError('move_not_allowed', `Order ${order.number} is being cancelled`, { status: 'invalid' });
  }
  recordMove(tx, order, to, actor, { note, also: to === 'shipped' ? { cancelling: false } : {} });
  if (to === 'shipped') {
    await lockStock(
      tx,
      order.lines.map(({ variantId }) => variantId),
    );
    moveStock(tx, 'dispatch', order.lines);
  }
  await notifyOwner(tx, order, `order_${to}`);
}

export interface Tracking {
  carrier?: string | undefined;
  trackingNo?: string | undefined;
  trackingUrl?: string | undefined;
}

/** Keeps what is not given. A link is kept only while it belongs to the number, and only if it is a web address. */
export function setTracking(tx: Tx, order: Order, given: Tracking): void {
  const carrier = given.carrier || order.carrier;
  const trackingNo = given.trackingNo || order.trackingNo;
  const keptUrl = trackingNo === order.trackingNo ? order.trackingUrl : null;
  const trackingUrl = given.trackingUrl?.match(/^https?:\/\/.*/)?.[0] ?? keptUrl;
  if (carrier === order.carrier && trackingNo === order.trackingNo && trackingUrl === order.trackingUrl) return;
  changeOrder(tx, order, { carrier, trackingNo, trackingUrl });
}

/** Events that the order has already are left out. */
export async function addTrackingEvents(tx: Tx, order: Order, events: TrackingEvent[]): Promise<void> {
  if (events.length === 0) return;
  const added = await tx.db
    .insertInto('trackingEvents')
    .values(events.map(({ at, text, step }) => ({ orderId: order.id, at, step, text: text.slice(0, 300) })))
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (added.numInsertedOrUpdatedRows) tell(tx, order.userId, { type: 'order', id: order.id });
}

export async function flagOrder(tx: Tx, order: Order, flag: OrderFlag): Promise<void> {
  if (order.flag === flag) return;
  changeOrder(tx, order, { flag });
  await notifyOwner(tx, order, 'order_flagged');
}
