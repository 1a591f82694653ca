import {
  type BuyerLine,
  type BuyerOrder,
  ControlError,
  type OrderAction,
  type SimulatedOrder,
} from '../../simulator.ts';
import { divideLines, takeStock } from '../common/stock.ts';
import { addToTimeline, markUpdated } from '../common/timeline.ts';
import { asinsOf } from './catalog.ts';
import { isOnSale } from './listings.ts';
import type { Listing, Order, OrderLine, Parcel, Seller, Visit } from './seller.ts';

export const listingOf = (seller: Seller, barcode: string): Listing | undefined =>
  asinsOf(seller, barcode).flatMap((asin) => seller.listingsByAsin.get(asin) ?? [])[0];

export const touch = ({ seller, clock }: Visit, order: Order): void => markUpdated(seller.timeline, order, clock.now());

export function shippedQty(parcels: Iterable<Parcel>, line: OrderLine): number {
  const items = [...parcels].flatMap((parcel) => parcel.items);
  return items.reduce((sum, { orderItemId, quantity }) => sum + (orderItemId === line.id ? quantity : 0), 0);
}

export const unshippedQty = (order: Order, line: OrderLine): number =>
  line.qty - shippedQty(order.parcels.values(), line);

export function fulfillmentStatusOf(order: Order) {
  if (order.lines.every(({ qty }) => qty === 0)) return 'CANCELLED';
  if (!order.paid) return 'PENDING';
  if (order.parcels.size === 0) return 'UNSHIPPED';
  return order.lines.some((line) => unshippedQty(order, line) > 0) ? 'PARTIALLY_SHIPPED' : 'SHIPPED';
}

export function placeOrder(visit: Visit, wanted: BuyerOrder): Order {
  const { state, seller, clock } = visit;
  const sold = takeStock(wanted, (barcode) => {
    const listing = listingOf(seller, barcode);
    return listing && isOnSale(visit, listing) ? listing : undefined;
  });
  const serial = ++state.lastId;
  const createdAt = wanted.placedAt ?? clock.now();
  const order: Order = {
    id: `405-1000000-${String(serial).padStart(7, '0')}`,
    serial,
    createdAt,
    updatedAt: createdAt,
    paid: !wanted.unpaid,
    delivered: false,
    returned: false,
    malformed: wanted.malformed ?? false,
    easyShip: seller.switches.easyShip,
    cancellationRequested: false,
    lines: sold.map(({ barcode, qty, listing }) => ({
      id: String(40_000_000_000_000 + ++state.lastId),
      asin: listing?.asin ?? 'B000000000',
      sku: listing?.sku ?? `OWN-${barcode}`,
      priceKurus: listing?.priceKurus ?? 10_000n,
      barcode,
      qty,
      orderedQty: qty,
      cancelledBy: null,
    })),
    parcels: new Map(),
  };
  seller.orders.set(order.id, order);
  addToTimeline(seller.timeline, order);
  return order;
}

const unshippedUnits = (order: Order, named?: BuyerLine[]) =>
  divideLines(
    order.lines.map((line) => ({ line, barcode: line.barcode, qty: unshippedQty(order, line) })),
    named,
  ).chosen;

/** Stock comes back only when the buyer cancels. */
export function cancel(visit: Visit, order: Order, by: 'BUYER' | 'MERCHANT', named?: BuyerLine[]): void {
  for (const { line, qty } of unshippedUnits(order, named)) {
    line.qty -= qty;
    if (line.qty === 0) line.cancelledBy = by;
    const listing = visit.seller.listings.get(line.sku);
    if (listing && by === 'BUYER') listing.stock += qty;
  }
  touch(visit, order);
}

export function actOnOrder(visit: Visit, order: Order, action: OrderAction, lines?: BuyerLine[]): void {
  const status = fulfillmentStatusOf(order);
  if (action === 'split') throw new ControlError(400, 'Amazon does not split an order into packages');
  if (status === 'CANCELLED') throw new ControlError(409, 'The order is cancelled');
  if (action === 'cancel') {
    if (status === 'SHIPPED') throw new ControlError(409, 'The order has been shipped');
    cancel(visit, order, 'BUYER', lines);
    return;
  }
  order.paid = true;
  if (action !== 'pay' && status !== 'SHIPPED') {
    const items = unshippedUnits(order).map(({ line, qty }) => ({ orderItemId: line.id, quantity: qty }));
    const parcel = { carrier: 'Aras Kargo', trackingNumber: `88000${order.serial}`, shippedAt: visit.clock.now() };
    order.parcels.set(String(++visit.state.lastId + 1000), { ...parcel, items });
  }
  order.delivered ||= action === 'deliver' || action === 'return';
  // The Orders API shows nothing of a return: the seller learns of it in Seller Central.
  order.returned ||= action === 'return';
  touch(visit, order);
}

const SUMMARY_STATUSES = {
  CANCELLED: 'cancelled',
  PENDING: 'unpaid',
  UNSHIPPED: 'ready',
  PARTIALLY_SHIPPED: 'shipped',
  SHIPPED: 'shipped',
} as const;

export const summaryOf = (order: Order): SimulatedOrder => ({
  number: order.id,
  status: order.delivered ? 'delivered' : SUMMARY_STATUSES[fulfillmentStatusOf(order)],
  lines: order.lines.filter(({ qty }) => qty > 0).map(({ barcode, qty }) => ({ barcode, qty })),
  trackingNo: [...order.parcels.values()].at(-1)?.trackingNumber ?? null,
  returnStatus: order.returned ? 'open' : null,
});
