import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import { type OrderPart, type OrderQuery, streetAddress, type UnreadableOrder } from '../orders.ts';
import { numberedPages } from '../paging.ts';
import { amount, id, read, readOrder } from '../replies.ts';
import { DAY_MS, TURKEY_OFFSET_MS, timeOf } from '../time.ts';
import { call, type Keys } from './client.ts';

export const PAGE_SIZE = 100;
const WINDOW_MS = 13 * DAY_MS;
const MOST_WINDOWS = 14;
/** The platform may read our UTC times as Turkey's. */
export const ZONE_PADDING_MS = TURKEY_OFFSET_MS;
const PLATFORM_CARGO = 1;

/** From 20 on a return is under way, and the list of returns tells its outcome. */
const STATUSES: Record<number, OrderPart['status']> = {
  1: 'ready',
  2: 'accepted',
  11: 'accepted',
  3: 'shipped',
  5: 'shipped',
  7: 'delivered',
  18: 'returned',
  20: 'delivered',
  21: 'delivered',
  22: 'delivered',
  23: 'delivered',
};

const text = id.or('null');
const orderPage = type({
  'pageCount?': 'number',
  supplierOrderListWithBranch: type({ 'orderId?': 'unknown' }).array().or('null'),
});
const orderLine = type({
  orderId: id,
  orderItemId: id,
  orderItemStatusId: 'number',
  'isOrderStatusActive?': 'boolean | null',
  orderCreateDate: 'string',
  orderCreateTime: 'string',
  'code?': text,
  'barcode?': text,
  quantity: 'number.integer > 0',
  totalPrice: amount,
  'branchDiscountPart?': amount.or('null'),
  'receiverName?': text,
  'receiverPhone?': text,
  'receiverAddress?': text,
  'receiverRegion?': text,
  'receiverDistrict?': text,
  'receiverCity?': text,
  'cargoModelType?': 'number | null',
  'cargoCompany?': text,
  'partialNumber?': text,
  'cargoNumber?': text,
  'shipmentTrackingUrl?': text,
});
type Line = typeof orderLine.infer;

function statusOf({ orderItemStatusId, isOrderStatusActive }: Line): OrderPart['status'] {
  const status = STATUSES[orderItemStatusId];
  // A refunded return may be inactive too, but its goods did leave the warehouse.
  if (isOrderStatusActive === false && status !== 'delivered' && status !== 'returned') return 'cancelled';
  if (!status) throw new PlatformError('unreadable', `Order status ${orderItemStatusId} is not known`);
  return status;
}

function placedAtOf({ orderCreateDate, orderCreateTime }: Line): Date {
  const day = orderCreateDate.split(/[/.-]/).reverse().join('-');
  const placedAt = timeOf(`${day}T${orderCreateTime}`);
  if (!placedAt) throw new PlatformError('unreadable', "The order's date could not be read");
  return placedAt;
}

function partOf(row: unknown): OrderPart {
  const line = read(orderLine, row);
  const goods = { sku: line.code || undefined, barcode: line.barcode || undefined };
  if (!goods.sku && !goods.barcode) throw new PlatformError('unreadable', 'An order line names no product');
  const platformBillsParcel = (line.cargoModelType ?? PLATFORM_CARGO) === PLATFORM_CARGO;
  return {
    id: line.orderItemId,
    orderNumber: line.orderId,
    replaces: [],
    status: statusOf(line),
    placedAt: placedAtOf(line),
    lines: [{ ...goods, qty: line.quantity, revenue: line.totalPrice - (line.branchDiscountPart ?? 0n) }],
    recipient: {
      name: line.receiverName ?? '',
      phone: line.receiverPhone ?? '',
      address: streetAddress(line.receiverRegion, line.receiverAddress),
      district: line.receiverDistrict ?? '',
      city: line.receiverCity ?? '',
    },
    platformBillsParcel,
    carrier: line.cargoCompany || undefined,
    trackingNo: line.cargoNumber || line.partialNumber || undefined,
    trackingUrl: line.shipmentTrackingUrl || undefined,
    handle: {},
  };
}

/** The dates follow the clock, so that no two bodies are the same: a repeated one is refused for a minute. */
export async function orderRows(shop: Shop<Keys>, filter: object, windowEndOf: () => number = Date.now) {
  const endpoint = { method: 'POST', path: '/Order/GetOrders', quota: 'orders', repeatable: true } as const;
  const reply = await call(shop, endpoint, () => {
    const end = windowEndOf();
    const startDate = new Date(end - WINDOW_MS - ZONE_PADDING_MS);
    return { json: { startDate, endDate: new Date(end + ZONE_PADDING_MS), page: 0, pageSize: PAGE_SIZE, ...filter } };
  });
  const { supplierOrderListWithBranch, pageCount } = read(orderPage, reply);
  return { rows: supplierOrderListWithBranch ?? [], pageCount };
}

export async function partsOfOrder(shop: Shop<Keys>, orderNumber: string, filter: object = {}): Promise<OrderPart[]> {
  const { rows } = await orderRows(shop, { ...filter, orderNo: Number(orderNumber) });
  return partsOfRows(rows).filter((part) => 'id' in part);
}

/** A buyer may send each line to someone else, and an order of ours is one parcel. */
function toOneAddress(parts: OrderPart[]): OrderPart[] {
  // Lines that have left still count, or the order would be imported and debited once it had been sent by hand.
  const sold = parts.filter(({ status }) => status !== 'cancelled');
  const addresses = new Set(sold.map(({ recipient: to }) => JSON.stringify([to.name, to.address])));
  if (addresses.size <= 1) return parts;
  throw new PlatformError('unreadable', 'This order goes to several addresses. Arrange each parcel by hand');
}

/** An order with one unreadable line is unreadable as a whole, so that half of it is never sent. */
function partsOfRows(rows: { orderId?: unknown }[]): (OrderPart | UnreadableOrder)[] {
  const orders = Map.groupBy(rows, (row) => row.orderId);
  return [...orders].flatMap(([orderId, lines]) => readOrder(orderId, () => toOneAddress(lines.map(partOf))));
}

function readWindow(shop: Shop<Keys>, windowsBack: number, filter: object) {
  let heldBack: { orderId?: unknown }[] = [];
  return numberedPages(async (page) => {
    const { rows, pageCount } = await orderRows(shop, { ...filter, page }, () => Date.now() - windowsBack * WINDOW_MS);
    const isLast = pageCount === undefined ? rows.length < PAGE_SIZE : page + 1 >= pageCount;
    // The last order of a page may go on in the next, and its lines are handed over together.
    const goesOn = (row: { orderId?: unknown }) => !isLast && row.orderId === rows.at(-1)?.orderId;
    const lines = [...heldBack, ...rows];
    heldBack = lines.filter(goesOn);
    return { rows: partsOfRows(lines.filter((row) => !goesOn(row))), isLast };
  });
}

/** There is no filter by time of change, so every window that holds news or an open order is read whole. */
export async function* readOrders(shop: Shop<Keys>, { since, open }: OrderQuery) {
  const windowOf = (at: Date) => Math.floor(Math.max(0, Date.now() - at.getTime()) / WINDOW_MS);
  const withOpenOrders = new Set(open.map(({ placedAt }) => windowOf(placedAt)));
  for (let windowsBack = 0; windowsBack < MOST_WINDOWS; windowsBack++) {
    if (windowsBack > windowOf(since) && !withOpenOrders.has(windowsBack)) continue;
    yield* readWindow(shop, windowsBack, {});
    // Cancelled lines are left out unless asked for.
    yield* readWindow(shop, windowsBack, { isOrderStatusActive: false });
  }
}
