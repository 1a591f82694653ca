import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import { type OrderPart, type OrderQuery, streetAddress } from '../orders.ts';
import { numberedPages } from '../paging.ts';
import { id, read, readOrder } from '../replies.ts';
import { DAY_MS, TURKEY_OFFSET_MS, timeOf } from '../time.ts';
import { call, type Keys } from './client.ts';

/** Within the month that the platform allows, even in February. */
const WINDOW_MS = 28 * DAY_MS;
const MOST_WINDOWS = 7;
const PAGE_SIZE = 500;
const DELIVERY_TTL_MS = 3_600_000;

const STATUSES: Record<number, OrderPart['status']> = {
  3: 'ready',
  12: 'accepted',
  18: 'accepted',
  6: 'cancelled',
  13: 'cancelled',
  5: 'shipped',
  14: 'shipped',
  16: 'shipped',
  19: 'shipped',
  7: 'delivered',
  9: 'delivered',
  11: 'delivered',
  8: 'returned',
  10: 'returned',
};

const text = id.or('null');
const money = type({ valueInt: 'number.integer' });
const orderList = type({ data: type({ 'orderNumber?': 'unknown' }).array().or('null') });
const orderRow = type({
  orderNumber: id,
  orderDate: 'string',
  shipmentAddress: type({
    'nameSurname?': text,
    'phoneNumber?': text,
    'neighborhoodName?': text,
    'addressDetail?': text,
    'districtName?': text,
    'cityName?': text,
  }).or('null'),
  items: type({
    orderItemId: 'string',
    orderItemStatus: 'number',
    quantity: 'number.integer > 0',
    salePrice: money,
    'discountAmount?': money.or('null'),
    'shipmentCode?': text,
    'estimatedShippingDate?': 'string | null',
    'cargo?': type({ 'companyName?': text, 'trackingNumber?': text, 'trackingUrl?': text }).or('null'),
    product: { code: id, 'stockCode?': text },
  })
    .array()
    .atLeastLength(1),
});
const sellerDelivery = type({
  data: {
    cargoCompany: type({
      'contracted?': 'boolean | null',
      'cargoCompanies?': type({ cargoCompanyId: 'string', cargoCompanyName: 'string' }).array().or('null'),
    }).or('null'),
  },
});

/** Whether the shop ships under the platform's contract, and with which carriers. */
export function deliveryOf(shop: Shop<Keys>) {
  return shop.remember('delivery', async () => {
    const reply = await call(shop, { path: '/sellerRegister/getSellerDelivery', quota: 'reads' });
    const { contracted, cargoCompanies } = read(sellerDelivery, reply).data.cargoCompany ?? {};
    return { value: { isPlatformCargo: contracted === true, carriers: cargoCompanies ?? [] }, ttlMs: DELIVERY_TTL_MS };
  });
}

/** Times without a zone are Turkey's. */
const turkeyMinute = (epochMs: number) => new Date(epochMs + TURKEY_OFFSET_MS).toISOString().slice(0, 16);

/** Newest first, back to `since`. The first ends tomorrow, because the platform leaves the end out. */
export function windowsSince(since: Date) {
  const end = Date.now() + DAY_MS;
  const count = Math.min(MOST_WINDOWS, Math.max(1, Math.ceil((end - since.getTime()) / WINDOW_MS)));
  return Array.from({ length: count }, (_, back) => ({
    startDate: turkeyMinute(end - (back + 1) * WINDOW_MS),
    endDate: turkeyMinute(end - back * WINDOW_MS),
  }));
}

function partsOf(row: unknown, isPlatformCargo: boolean): OrderPart[] {
  const { orderNumber, orderDate, shipmentAddress: to, items } = read(orderRow, row);
  const placedAt = timeOf(orderDate);
  if (!placedAt) throw new PlatformError('unreadable', "The order's date could not be read");
  const recipient = {
    name: to?.nameSurname ?? '',
    phone: to?.phoneNumber ?? '',
    address: streetAddress(to?.neighborhoodName, to?.addressDetail),
    district: to?.districtName ?? '',
    city: to?.cityName ?? '',
  };
  return items.map(({ product, cargo, quantity: qty, ...item }) => {
    const status = STATUSES[item.orderItemStatus];
    if (!status) throw new PlatformError('unreadable', `Order status ${item.orderItemStatus} is not known`);
    // Whether `totalPrice` is net of the discount is not known, so the total is worked out from the unit price.
    const revenue = BigInt(item.salePrice.valueInt * qty - (item.discountAmount?.valueInt ?? 0));
    const trackingNo = cargo?.trackingNumber || item.shipmentCode || undefined;
    return {
      id: item.orderItemId,
      orderNumber,
      replaces: [],
      status,
      placedAt,
      shipBy: timeOf(item.estimatedShippingDate),
      lines: [{ barcode: product.code, sku: product.stockCode || undefined, qty, revenue }],
      recipient,
      platformBillsParcel: isPlatformCargo,
      carrier: cargo?.companyName || undefined,
      trackingNo,
      trackingUrl: (trackingNo && cargo?.trackingUrl) || undefined,
      handle: { status: String(item.orderItemStatus) },
    };
  });
}

async function readPage(shop: Shop<Keys>, filter: object, pageNumber: number) {
  const json = { ...filter, pageSize: PAGE_SIZE, pageNumber };
  const path = '/order/getOrdersForApi';
  const reply = await call(shop, { method: 'POST', path, json, quota: 'orders', repeatable: true });
  const rows = read(orderList, reply).data ?? [];
  const isPlatformCargo = rows.length > 0 && (await deliveryOf(shop)).isPlatformCargo;
  const parts = rows.flatMap((row) => readOrder(row.orderNumber, () => partsOf(row, isPlatformCargo)));
  return { rows: parts, isLast: rows.length < PAGE_SIZE };
}

/** Every line of the order that `part` is in, as it stands now. */
export async function rereadOrder(shop: Shop<Keys>, { orderNumber, placedAt }: OrderPart) {
  const startDate = turkeyMinute(placedAt.getTime() - DAY_MS);
  const endDate = turkeyMinute(placedAt.getTime() + DAY_MS);
  return (await readPage(shop, { orderNumber: Number(orderNumber), startDate, endDate }, 1)).rows;
}

/** There is no filter by time of change, so four weeks are read whole, and older open orders one by one. */
export async function* readOrders(shop: Shop<Keys>, { since, open }: OrderQuery) {
  const unseen = new Map<string | null, OrderPart>(open.map((part) => [part.orderNumber, part]));
  for (const window of windowsSince(since)) {
    for await (const parts of numberedPages((page) => readPage(shop, window, page + 1))) {
      for (const { orderNumber } of parts) unseen.delete(orderNumber);
      yield parts;
    }
  }
  for (const part of unseen.values()) yield await rereadOrder(shop, part);
}
