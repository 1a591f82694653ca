import {
  type BuyerLine,
  type BuyerOrder,
  ControlError,
  type OrderAction,
  type SimulatedOrder,
} from '../../simulator.ts';
import { toKurus } from '../common/money.ts';
import { divideLines, returnStock, takeStock } from '../common/stock.ts';
import { addToTimeline, markUpdated } from '../common/timeline.ts';
import { isOnSale, nameOf, sellingPrice } from './products.ts';
import type { Order, Store, Visit } from './store.ts';

export function placeOrder({ store, clock }: Visit, wanted: BuyerOrder): Order {
  const sold = takeStock(wanted, (barcode) => {
    const product = store.productsByBarcode.get(barcode);
    if (!product || !isOnSale(product)) return undefined;
    return product.managesStock ? product : { ...product, stock: Number.POSITIVE_INFINITY };
  });
  const createdAt = wanted.placedAt ?? clock.now();
  const order: Order = {
    id: ++store.lastId,
    status: wanted.unpaid ? 'on-hold' : 'processing',
    createdAt,
    updatedAt: createdAt,
    paidAt: wanted.unpaid ? null : createdAt,
    delivered: false,
    malformed: wanted.malformed ?? false,
    holdsStock: true,
    lines: sold.map(({ barcode, qty, listing }) => ({
      id: ++store.lastId,
      name: listing ? nameOf(listing) : 'Mağazanın kendi ürünü',
      productId: listing?.parent?.id ?? listing?.id ?? ++store.lastId,
      variationId: listing?.parent ? listing.id : 0,
      priceKurus: toKurus(listing ? sellingPrice(listing) : 100),
      barcode,
      qty,
    })),
    refunds: [],
    notes: [],
    meta: new Map(),
  };
  store.orders.set(order.id, order);
  addToTimeline(store.timeline, order);
  return order;
}

function restock(store: Store, lines: BuyerLine[]): void {
  returnStock(lines, (barcode) => {
    const product = store.productsByBarcode.get(barcode);
    return product?.managesStock ? product : undefined;
  });
}

/** WooCommerce checks no transition. */
export function setStatus({ store, clock }: Visit, order: Order, status: string): void {
  order.status = status;
  if (status === 'processing' || status === 'completed') order.paidAt ??= clock.now();
  if (status === 'completed') order.completedAt ??= clock.now();
  if (status === 'cancelled' && order.holdsStock) {
    restock(store, order.lines);
    order.holdsStock = false;
  }
  markUpdated(store.timeline, order, clock.now());
}

export function actOnOrder(visit: Visit, order: Order, action: OrderAction, lines?: BuyerLine[]): void {
  if (action === 'split') throw new ControlError(400, 'WooCommerce does not split an order into packages');
  if (order.status === 'cancelled' || order.refunds.length > 0) throw new ControlError(409, 'The order is closed');
  const { chosen, rest } = divideLines(order.lines, lines);
  let status = order.status;
  if (action === 'pay') status = order.paidAt ? status : 'processing';
  else if (action !== 'cancel') status = 'completed';
  else if (rest.length === 0) status = 'cancelled';
  else {
    // The merchant edits the order: a part of one cannot be cancelled.
    restock(visit.store, chosen);
    order.lines = rest;
  }
  if (action === 'deliver' || action === 'return') order.delivered = true;
  if (action === 'return') {
    order.completedAt ??= visit.clock.now();
    order.refunds.push({ id: ++visit.store.lastId, at: visit.clock.now(), lines: chosen });
    if (rest.length === 0) status = 'refunded';
  }
  setStatus(visit, order, status);
}

function statusOf({ status, delivered }: Order): SimulatedOrder['status'] {
  if (status === 'cancelled') return 'cancelled';
  if (delivered) return 'delivered';
  if (status === 'refunded') return 'cancelled';
  if (status === 'completed') return 'shipped';
  return status === 'processing' ? 'ready' : 'unpaid';
}

/** A store has no tracking field: the number is in a meta entry named for it, or in a note to the buyer. */
function trackingNoOf({ meta, notes }: Order): string | null {
  const entry = meta.entries().find(([key]) => /tracking_?(number|no)/i.test(key));
  if (entry) return String(entry[1]);
  return notes.findLast((note) => note.customer_note)?.note.match(/[\w-]*\d[\w-]*/)?.[0] ?? null;
}

export const summaryOf = (order: Order): SimulatedOrder => ({
  number: String(order.id),
  status: statusOf(order),
  lines: order.status === 'cancelled' ? [] : order.lines.map(({ barcode, qty }) => ({ barcode, qty })),
  trackingNo: trackingNoOf(order),
  returnStatus: order.refunds.length > 0 ? 'accepted' : null,
});
