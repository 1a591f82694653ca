import { QUEUE_DELAY_MS } from '../../clock.ts';
import {
  type BuyerLine,
  type BuyerOrder,
  ControlError,
  type OrderAction,
  type SimulatedOrder,
} from '../../simulator.ts';
import { takeDue } from '../common/queue.ts';
import { divideLines, takeStock } from '../common/stock.ts';
import { addToTimeline, markUpdated } from '../common/timeline.ts';
import {
  type Fulfillment,
  isOnSale,
  newId,
  type Order,
  type OrderLine,
  type Tracking,
  type Units,
  type Visit,
} from './shop.ts';

const FIRST_ORDER_SERIAL = 1001;

export const orderIdOf = (serial: number): string => `gid://shopify/Order/${5_000_000_000 + serial}`;

export const unshippedQty = (line: OrderLine): number => line.qty - line.shippedQty;

export const hasUnshipped = (order: Order): boolean => order.lines.some((line) => unshippedQty(line) > 0);

export const touch = ({ shop, clock }: Visit, order: Order): void => markUpdated(shop.timeline, order, clock.now());

/** The named units, or all, out of those that `countOf` allows on each line. */
export function unitsOf(order: Order, countOf: (line: OrderLine) => number, named?: BuyerLine[]): Units[] {
  const available = order.lines.map((line) => ({ line, barcode: line.barcode, qty: countOf(line) }));
  return divideLines(available, named).chosen;
}

export function placeOrder({ shop, clock }: Visit, wanted: BuyerOrder): Order {
  const sold = takeStock(wanted, (barcode) => {
    const variant = shop.variantsByBarcode.get(barcode);
    if (!variant || !isOnSale(variant)) return undefined;
    return variant.tracked ? variant : { ...variant, stock: Number.POSITIVE_INFINITY };
  });
  const serial = FIRST_ORDER_SERIAL + shop.orders.size;
  const createdAt = wanted.placedAt ?? clock.now();
  const order: Order = {
    id: orderIdOf(serial),
    fulfillmentOrderId: newId(shop, 'FulfillmentOrder'),
    serial,
    createdAt,
    updatedAt: createdAt,
    cancelledAt: null,
    financialStatus: wanted.unpaid ? 'PENDING' : 'PAID',
    test: shop.switches.testOrders,
    malformed: wanted.malformed ?? false,
    lines: sold.map(({ barcode, qty, listing }) => ({
      id: newId(shop, 'LineItem'),
      fulfillmentOrderLineId: newId(shop, 'FulfillmentOrderLineItem'),
      variantId: listing?.id ?? null,
      sku: listing?.sku ?? null,
      title: listing?.product.title ?? 'Mağazanın kendi ürünü',
      priceKurus: listing?.priceKurus ?? 10_000n,
      barcode,
      qty,
      orderedQty: qty,
      shippedQty: 0,
    })),
    fulfillments: [],
    returns: [],
  };
  for (const { listing, qty } of sold) if (listing) listing.committed += qty;
  shop.orders.set(order.id, order);
  shop.ordersByFulfillmentOrder.set(order.fulfillmentOrderId, order);
  addToTimeline(shop.timeline, order);
  return order;
}

function releaseCommitted({ shop }: Visit, { line, qty }: Units, restock: boolean): void {
  const variant = shop.variants.get(line.variantId ?? '');
  if (!variant?.tracked) return;
  variant.committed -= qty;
  if (restock) variant.stock += qty;
}

export function ship(visit: Visit, order: Order, units: Units[], tracking: Tracking | undefined): Fulfillment {
  const fulfillment = { id: newId(visit.shop, 'Fulfillment'), order, units, tracking, deliveredAt: null };
  for (const shipped of units) {
    shipped.line.shippedQty += shipped.qty;
    releaseCommitted(visit, shipped, false);
  }
  order.fulfillments.push(fulfillment);
  visit.shop.fulfillments.set(fulfillment.id, fulfillment);
  touch(visit, order);
  return fulfillment;
}

function cancel(visit: Visit, order: Order, units: Units[], how: { restock: boolean; refund: boolean }): void {
  for (const cancelled of units) {
    cancelled.line.qty -= cancelled.qty;
    releaseCommitted(visit, cancelled, how.restock);
  }
  const isWhole = order.lines.every(({ qty }) => qty === 0);
  if (isWhole) order.cancelledAt = visit.clock.now();
  if (order.financialStatus === 'PENDING') order.financialStatus = isWhole ? 'VOIDED' : 'PENDING';
  else if (how.refund) order.financialStatus = isWhole ? 'REFUNDED' : 'PARTIALLY_REFUNDED';
  touch(visit, order);
}

export function finishCancelJobs(visit: Visit): void {
  for (const job of takeDue(visit.shop.cancelJobs, ({ at }) => visit.clock.hasPassed(at, QUEUE_DELAY_MS))) {
    const { order } = job;
    if (order.fulfillments.length === 0 && !order.cancelledAt) cancel(visit, order, unitsOf(order, unshippedQty), job);
  }
}

export function actOnOrder(visit: Visit, order: Order, action: OrderAction, lines?: BuyerLine[]): void {
  if (action === 'split') throw new ControlError(400, 'Shopify does not split an order into packages');
  if (order.cancelledAt) throw new ControlError(409, 'The order is cancelled');
  if (action === 'cancel') {
    if (!hasUnshipped(order)) throw new ControlError(409, 'The order has been shipped');
    cancel(visit, order, unitsOf(order, unshippedQty, lines), { restock: true, refund: true });
    return;
  }
  const now = visit.clock.now();
  if (order.financialStatus === 'PENDING') order.financialStatus = 'PAID';
  if (action !== 'pay' && hasUnshipped(order)) {
    ship(visit, order, unitsOf(order, unshippedQty), { company: 'Aras Kargo', number: `77000${order.serial}` });
  }
  if (action === 'deliver' || action === 'return') for (const parcel of order.fulfillments) parcel.deliveredAt ??= now;
  if (action === 'return') {
    if (order.returns.length > 0) throw new ControlError(409, 'A return is already under way');
    const units = unitsOf(order, ({ qty }) => qty, lines);
    order.returns.push({ id: newId(visit.shop, 'Return'), createdAt: now, units });
    for (const { line, qty } of visit.shop.switches.refundsReturns ? units : []) {
      line.qty -= qty;
      line.shippedQty -= qty;
    }
  }
  touch(visit, order);
}

function statusOf(order: Order): SimulatedOrder['status'] {
  if (order.cancelledAt) return 'cancelled';
  if (order.fulfillments.length === 0) return order.financialStatus === 'PENDING' ? 'unpaid' : 'ready';
  return order.fulfillments.every(({ deliveredAt }) => deliveredAt) ? 'delivered' : 'shipped';
}

export const summaryOf = (order: Order): SimulatedOrder => ({
  number: String(order.serial),
  status: statusOf(order),
  lines: order.lines.filter(({ qty }) => qty > 0).map(({ barcode, qty }) => ({ barcode, qty })),
  trackingNo: order.fulfillments.at(-1)?.tracking?.number ?? null,
  returnStatus: order.returns.length > 0 ? 'open' : null,
});
