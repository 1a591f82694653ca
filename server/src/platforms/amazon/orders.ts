import { CURRENCY, type Minor, sumOf } from '@reseller/core';
import { type } from 'arktype';
import { PlatformError } from '../errors.ts';
import type { OrderPart, OrderQuery, Shipment } from '../orders.ts';
import { amount, read, readOrder } from '../replies.ts';
import { type AmazonShop, call, MARKETPLACE_ID, pagesOf } from './client.ts';

const ORDERS = '/orders/2026-01-01/orders';
/** Amazon's searches end two minutes before now, so the last poll did not see that stretch. */
const SEARCH_LAG_MS = 120_000;

const Money = type({ amount, currencyCode: type.unit(CURRENCY) });
const Item = type({
  orderItemId: 'string',
  quantityOrdered: 'number.integer >= 0',
  product: { sellerSku: 'string', 'price?': { 'unitPrice?': Money } },
  'proceeds?': {
    'breakdowns?': type({
      type: 'string',
      subtotal: Money,
      'detailedBreakdowns?': type({ 'subtype?': 'string', value: Money }).array(),
    }).array(),
  },
  'cancellation?': { 'cancellationRequest?': 'object', 'cancellationExecution?': 'object' },
  'fulfillment?': { 'quantityFulfilled?': 'number', 'quantityUnfulfilled?': 'number' },
});
const Order = type({
  orderId: 'string',
  createdTime: 'string.date.parse',
  lastUpdatedTime: 'string.date.parse',
  'programs?': 'string[]',
  'recipient?': {
    'deliveryAddress?': {
      'name?': 'string',
      'phone?': 'string',
      'addressLine1?': 'string',
      'addressLine2?': 'string',
      'addressLine3?': 'string',
      'districtOrCounty?': 'string',
      'city?': 'string',
      'stateOrRegion?': 'string',
    },
  },
  fulfillment: { fulfillmentStatus: 'string', 'shipByWindow?': { 'latestDateTime?': 'string.date.parse' } },
  orderItems: Item.array(),
  'packages?': type({
    packageReferenceId: 'string',
    'carrier?': 'string',
    'trackingNumber?': 'string',
    'packageStatus?': { status: 'string' },
    'packageItems?': type({ orderItemId: 'string' }).array(),
  }).array(),
});
type Order = typeof Order.infer;
type Item = typeof Item.infer;
const Page = type({ orders: type({ '[string]': 'unknown' }).array() });

/** Even the status comes only when it is asked for. */
const INCLUDED = 'RECIPIENT,PROCEEDS,FULFILLMENT,CANCELLATION,PACKAGES';

export function searchOrders(shop: AmazonShop, since: Date, paginationToken?: string): Promise<unknown> {
  return call(shop, 'searchOrders', ORDERS, {
    query: {
      marketplaceIds: MARKETPLACE_ID,
      lastUpdatedAfter: new Date(since.getTime() - SEARCH_LAG_MS).toISOString(),
      fulfilledBy: 'MERCHANT',
      includedData: INCLUDED,
      maxResultsPerPage: 100,
      paginationToken,
    },
  });
}

export const readOrders = (shop: AmazonShop, { since }: OrderQuery) =>
  pagesOf(
    (token) => searchOrders(shop, since, token),
    (page) => read(Page, page).orders.flatMap((order) => readOrder(order.orderId, () => toParts(read(Order, order)))),
  );

/** A part for each item, since the seller's own goods may share the order and ship on their own. */
function toParts(order: Order): OrderPart[] {
  const recipient = recipientOf(order);
  return order.orderItems.map((item) => {
    const parcel = order.packages?.findLast(
      ({ packageItems, packageStatus }) =>
        packageStatus?.status !== 'CANCELLED' &&
        (packageItems?.some(({ orderItemId }) => orderItemId === item.orderItemId) ?? true),
    );
    const status = statusOf(order, item, parcel?.packageStatus?.status === 'DELIVERED');
    const obstacle = status === 'ready' && obstacleOf(order, item, recipient);
    if (obstacle) throw new PlatformError('unreadable', obstacle);
    return {
      id: `${order.orderId}/${item.orderItemId}`,
      orderNumber: order.orderId,
      replaces: [],
      status,
      placedAt: order.createdTime,
      changedAt: order.lastUpdatedTime,
      shipBy: order.fulfillment.shipByWindow?.latestDateTime,
      lines: [{ sku: item.product.sellerSku, qty: item.quantityOrdered, revenue: revenueOf(item) }],
      recipient,
      platformBillsParcel: false,
      ...((status === 'shipped' || status === 'delivered') && {
        carrier: parcel?.carrier,
        trackingNo: parcel?.trackingNumber,
      }),
      handle: { orderItemId: item.orderItemId },
    };
  });
}

function statusOf(
  { fulfillment: { fulfillmentStatus } }: Order,
  item: Item,
  isDelivered: boolean,
): OrderPart['status'] {
  const isPending = fulfillmentStatus.startsWith('PENDING');
  const { cancellationRequest, cancellationExecution } = item.cancellation ?? {};
  if (fulfillmentStatus === 'CANCELLED' || cancellationExecution || item.quantityOrdered === 0) return 'cancelled';
  if (fulfillmentStatus === 'SHIPPED' || (!isPending && unshippedOf(item) === 0))
    return isDelivered ? 'delivered' : 'shipped';
  // What the buyer has asked to cancel is held back like an unpaid order, until the seller answers.
  return ['UNSHIPPED', 'PARTIALLY_SHIPPED'].includes(fulfillmentStatus) && !cancellationRequest ? 'ready' : 'unpaid';
}

const unshippedOf = ({ quantityOrdered, fulfillment }: Item) => quantityOrdered - (fulfillment?.quantityFulfilled ?? 0);

function obstacleOf(order: Order, item: Item, recipient: OrderPart['recipient']): string | undefined {
  if (order.programs?.includes('AMAZON_EASY_SHIP')) return 'This is an Easy Ship order. Arrange it in Seller Central';
  if (!recipient.name || !recipient.address) {
    return 'Amazon withheld the delivery address. The app needs the Direct-to-Consumer Shipping role';
  }
  return item.product.price?.unitPrice ? undefined : 'Amazon gave no price for an item';
}

/** The proceeds' total also holds what the buyer paid for shipping, so only the item's discount is taken from it. */
function revenueOf({ product, quantityOrdered, proceeds }: Item): Minor {
  const discounts = (proceeds?.breakdowns ?? [])
    .filter((breakdown) => breakdown.type === 'DISCOUNT')
    .flatMap(({ subtotal, detailedBreakdowns }) =>
      detailedBreakdowns?.length
        ? detailedBreakdowns.filter(({ subtype }) => subtype === 'ITEM').map(({ value }) => value.amount)
        : [subtotal.amount],
    )
    .map((discount) => (discount < 0n ? -discount : discount));
  return (product.price?.unitPrice?.amount ?? 0n) * BigInt(quantityOrdered) - sumOf(discounts);
}

function recipientOf({ recipient }: Order): OrderPart['recipient'] {
  const to = recipient?.deliveryAddress ?? {};
  // Without a district of its own, an address has the district as its city and the province as its region.
  const [district, city] =
    to.districtOrCounty || !to.stateOrRegion ? [to.districtOrCounty, to.city] : [to.city, to.stateOrRegion];
  return {
    name: to.name ?? '',
    phone: to.phone ?? '',
    address: [to.addressLine1, to.addressLine2, to.addressLine3].filter(Boolean).join(' '),
    district: district ?? '',
    city: city ?? to.stateOrRegion ?? '',
  };
}

/** Ships what remains of these items and no others, so a repeat finds nothing to do. */
export async function ship(shop: AmazonShop, parts: OrderPart[], { carrier, trackingNo }: Shipment): Promise<void> {
  const orderId = encodeURIComponent(parts[0]?.orderNumber ?? '');
  const reply = await call(shop, 'getOrder', `${ORDERS}/${orderId}`, {
    query: { includedData: 'FULFILLMENT,PACKAGES' },
  });
  const { fulfillment, orderItems, packages = [] } = read(type({ order: Order }), reply).order;
  if (fulfillment.fulfillmentStatus === 'CANCELLED')
    throw new PlatformError('refused', 'The order was cancelled on Amazon');

  const ours = new Set(parts.map(({ handle }) => handle.orderItemId));
  const due = orderItems.filter((item) => ours.has(item.orderItemId) && unshippedOf(item) > 0);
  if (due.length === 0 || fulfillment.fulfillmentStatus === 'SHIPPED') return;
  // Using a package's number again would edit that package, which may be the seller's own.
  const lastNumber = Math.max(0, ...packages.map(({ packageReferenceId }) => Number(packageReferenceId) || 0));
  await call(shop, 'confirmShipment', `/orders/v0/orders/${orderId}/shipmentConfirmation`, {
    method: 'POST',
    json: {
      marketplaceId: MARKETPLACE_ID,
      packageDetail: {
        packageReferenceId: String(lastNumber + 1),
        // A code must match Seller Central's list exactly, and those of Turkish carriers are unconfirmed.
        carrierCode: 'Other',
        carrierName: carrier,
        trackingNumber: trackingNo,
        shipDate: new Date().toISOString(),
        orderItems: due.map((item) => ({ orderItemId: item.orderItemId, quantity: unshippedOf(item) })),
      },
    },
  });
}
