import { CURRENCY, divideRounded } from '@reseller/core';
import { type } from 'arktype';
import type { GoodsRef, OrderPart, OrderQuery, RemoteReturn } from '../orders.ts';
import { numberedPages } from '../paging.ts';
import { amount, id, read, readOrder } from '../replies.ts';
import { call, LOOKUP_TTL_MS, MetaData, PAGE_SIZE, type WooShop } from './client.ts';

/** A plugin's own status is not here, and its orders are left alone. */
const STATUSES: Record<string, OrderPart['status']> = {
  pending: 'unpaid',
  'on-hold': 'unpaid',
  failed: 'unpaid',
  processing: 'ready',
  completed: 'shipped',
  cancelled: 'cancelled',
  refunded: 'cancelled',
  trash: 'cancelled',
};

/** WooCommerce has no place for a shipment, so we keep it in the order's custom fields. */
export const SHIPMENT_KEYS = { carrier: 'tracking_carrier', trackingNo: 'tracking_number', lines: 'tracking_lines' };

/** A `_gmt` time has no zone mark. */
const gmt = type('string').pipe((text) => `${text}Z`, type('string.date.parse'));
const Address = type({
  first_name: 'string',
  last_name: 'string',
  address_1: 'string',
  address_2: 'string',
  city: 'string',
  state: 'string',
  'phone?': 'string',
});
/** An id is 0 where there is no variation, or the product has been deleted. */
const Goods = type({ sku: 'string | null', product_id: 'number', variation_id: 'number' });
export const Order = type({
  id,
  number: id,
  status: 'string',
  currency: type.unit(CURRENCY),
  date_created_gmt: gmt,
  date_modified_gmt: gmt,
  'date_completed_gmt?': 'string | null',
  billing: Address,
  shipping: Address,
  line_items: Goods.merge({ id, quantity: 'number.integer > 0', total: amount, total_tax: amount }).array(),
  meta_data: MetaData,
});
export type Order = typeof Order.infer;

const RawOrders = type({ '[string]': 'unknown' }).array();
const Refunded = type({ id: 'number', refunds: 'unknown[] > 0' });
const Refunds = type({
  id: 'number',
  date_created_gmt: 'string',
  reason: 'string',
  line_items: Goods.merge({ quantity: 'number', 'meta_data?': MetaData }).array(),
}).array();
type Refund = (typeof Refunds.infer)[number];

function goodsOf({ sku, product_id, variation_id }: typeof Goods.infer): GoodsRef {
  const id = variation_id || product_id;
  return { sku: sku ?? '', ...(id > 0 && { ids: { id: String(id) } }) };
}

const metaOf = (fields: typeof MetaData.infer | undefined, key: string) =>
  String(fields?.find((field) => field.key === key)?.value ?? '');

function pagesOf(shop: WooShop, since: Date, status?: string) {
  return numberedPages(async (index) => {
    const query = {
      // With a `Z` as well as `dates_are_gmt`, the store shifts the time twice and hides hours of orders.
      modified_after: since.toISOString().slice(0, 19),
      dates_are_gmt: true,
      // By time of change, an order edited meanwhile would move back and pull another onto a page already read.
      orderby: 'id',
      order: 'asc',
      // Amounts are otherwise rounded as the store shows prices, which may be to the lira.
      dp: 2,
      status,
      per_page: PAGE_SIZE,
      page: index + 1,
    };
    const rows = read(RawOrders, await call(shop, '/orders', { query }));
    return { rows, isLast: rows.length < PAGE_SIZE };
  });
}

/** Unread, so that a broken refund fails only its own order. */
export async function refundsOf(shop: WooShop, order: unknown): Promise<unknown> {
  return Refunded.allows(order) ? call(shop, `/orders/${order.id}/refunds`, { query: { per_page: PAGE_SIZE } }) : [];
}

/** A refund made before the order was completed cancels units; a later one is a return. */
const isReturn = (refund: Refund, completedAt: unknown) =>
  typeof completedAt === 'string' && refund.date_created_gmt >= completedAt;

/** The units of each line, by its id, that were not cancelled. */
export function unitsLeft(order: Order, refunds: unknown): Map<string, number> {
  const cancellations = read(Refunds, refunds).filter((refund) => !isReturn(refund, order.date_completed_gmt));
  const left = new Map(order.line_items.map((line) => [line.id, line.quantity]));
  for (const { sku, quantity, meta_data } of cancellations.flatMap((refund) => refund.line_items)) {
    const lineId = metaOf(meta_data, '_refunded_item_id') || order.line_items.find((line) => line.sku === sku)?.id;
    if (lineId) left.set(lineId, Math.max((left.get(lineId) ?? 0) - Math.abs(quantity), 0));
  }
  return left;
}

export async function* readOrders(shop: WooShop, { since, open }: OrderQuery) {
  const openByOrder = Map.groupBy(open, ({ handle }) => handle.orderId);
  // Orders in the trash are listed only when asked for.
  for (const status of open.length > 0 ? [undefined, 'trash'] : [undefined]) {
    for await (const page of pagesOf(shop, since, status)) {
      if (page.length === 0) continue;
      const provinces = await provincesOf(shop);
      const parts = await Array.fromAsync(page, async (row) => {
        const refunds = await refundsOf(shop, row);
        return readOrder(row.number ?? row.id, () => {
          const order = read(Order, row);
          return [...toParts(order, refunds, provinces), ...deletedFrom(order, openByOrder.get(order.id) ?? [])];
        });
      });
      yield parts.flat();
    }
  }
}

/** A line that the merchant deletes from an order leaves no trace in it. */
const deletedFrom = (order: Order, known: OrderPart[]): OrderPart[] =>
  known
    .filter(({ handle }) => !order.line_items.some((line) => line.id === handle.lineId))
    .map((part) => ({ ...part, status: 'cancelled', changedAt: order.date_modified_gmt }));

export async function readReturns(shop: WooShop, since: Date): Promise<RemoteReturn[]> {
  const claims: RemoteReturn[] = [];
  for await (const page of pagesOf(shop, since, 'completed,refunded')) {
    for (const order of page) {
      const refunds = await refundsOf(shop, order);
      // Reading the orders flags one whose refunds are broken.
      if (!Refunds.allows(refunds)) continue;
      for (const refund of refunds) {
        const goods = refund.line_items.filter(({ quantity }) => quantity !== 0);
        if (goods.length === 0 || !isReturn(refund, order.date_completed_gmt)) continue;
        claims.push({
          id: String(refund.id),
          orderNumber: String(order.number),
          status: 'accepted',
          reason: refund.reason,
          lines: goods.map((line) => ({ ...goodsOf(line), qty: Math.abs(line.quantity) })),
          handle: {},
        });
      }
    }
  }
  return claims;
}

/** An address names its province by a code such as `TR34`. */
function provincesOf(shop: WooShop): Promise<Map<string, string>> {
  return shop.remember('provinces', async () => {
    const Country = type({ states: type({ code: id, name: 'string' }).array() });
    const { states } = read(Country, await call(shop, '/data/countries/tr'));
    return { value: new Map(states.map(({ code, name }) => [code, name])), ttlMs: 24 * LOOKUP_TTL_MS };
  });
}

/** A part for each line, since the store's own goods may share the order and ship on their own. */
function toParts(order: Order, refunds: unknown, provinces: Map<string, string>): OrderPart[] {
  const orderStatus = order.status === 'refunded' && order.date_completed_gmt ? 'returned' : STATUSES[order.status];
  if (!orderStatus) return [];
  const left = unitsLeft(order, refunds);
  const shippedByUs = new Set(metaOf(order.meta_data, SHIPMENT_KEYS.lines).split(','));
  const to = order.shipping.address_1 ? order.shipping : order.billing;
  const recipient = {
    name: `${to.first_name} ${to.last_name}`.trim(),
    phone: order.shipping.phone || order.billing.phone || '',
    address: `${to.address_1} ${to.address_2}`.trim(),
    district: to.city,
    city: provinces.get(to.state) ?? to.state,
  };
  return order.line_items.map((line) => {
    const qty = left.get(line.id) || line.quantity;
    const revenue = divideRounded((line.total + line.total_tax) * BigInt(qty), BigInt(line.quantity));
    const isTracked = shippedByUs.has(line.id);
    const lineStatus = isTracked && orderStatus === 'ready' ? 'shipped' : orderStatus;
    return {
      id: `${order.id}-${line.id}`,
      orderNumber: order.number,
      replaces: [],
      status: left.get(line.id) === 0 ? 'cancelled' : lineStatus,
      placedAt: order.date_created_gmt,
      changedAt: order.date_modified_gmt,
      lines: [{ ...goodsOf(line), qty, revenue }],
      recipient,
      platformBillsParcel: false,
      ...(isTracked && {
        carrier: metaOf(order.meta_data, SHIPMENT_KEYS.carrier),
        trackingNo: metaOf(order.meta_data, SHIPMENT_KEYS.trackingNo),
      }),
      handle: { orderId: order.id, lineId: line.id },
    };
  });
}
