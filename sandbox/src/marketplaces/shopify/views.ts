import { QUEUE_DELAY_MS, REVIEW_DELAY_MS } from '../../clock.ts';
import { buyerNumber } from '../../taxonomy.ts';
import { toLiraText } from '../common/money.ts';
import { sliceOf } from '../common/paging.ts';
import { hasUnshipped, unshippedQty } from './orders.ts';
import {
  DOMAIN_SUFFIX,
  type Fulfillment,
  LOCATION,
  ONLINE_STORE_ID,
  type Order,
  type OrderLine,
  type Product,
  type Units,
  type Variant,
  type Visit,
} from './shop.ts';

// A view is what GraphQL resolves against: a property that is a function runs only when it is selected.

export interface Paging {
  first: number;
  after?: string | null;
}

export const toCursor = (position: number[]): string => btoa(position.join());

export const fromCursor = (cursor: string): number[] => atob(cursor).split(',').map(Number);

export function connectionOf(edges: { cursor: string; node: unknown }[], hasNextPage: boolean) {
  return { edges, nodes: edges.map(({ node }) => node), pageInfo: { hasNextPage, endCursor: edges.at(-1)?.cursor } };
}

export function paged<Row>(rows: Iterable<Row>, view: (row: Row) => unknown = (row) => row) {
  return ({ first, after }: Paging) => {
    const [offset = 0] = after ? fromCursor(after) : [];
    const found = sliceOf(rows, offset, first + 1);
    const edges = found.slice(0, first).map((row, i) => ({ cursor: toCursor([offset + i + 1]), node: view(row) }));
    return connectionOf(edges, found.length > first);
  };
}

const dateTime = (at: number | null) => (at === null ? null : `${new Date(at).toISOString().slice(0, 19)}Z`);

function imageView({ clock }: Visit, { id, addedAt, broken }: Product['images'][number]) {
  const waiting = clock.hasPassed(addedAt, QUEUE_DELAY_MS) ? 'PROCESSING' : 'UPLOADED';
  const outcome = broken ? 'FAILED' : 'READY';
  const status = clock.hasPassed(addedAt, REVIEW_DELAY_MS) ? outcome : waiting;
  const failure = { code: 'IMAGE_DOWNLOAD_FAILURE', message: 'The image could not be downloaded.' };
  return { __typename: 'MediaImage', id, status, mediaErrors: status === 'FAILED' ? [failure] : [] };
}

export function productView(visit: Visit, product: Product): object {
  const url = `https://${visit.shop.id}${DOMAIN_SUFFIX}/products/${product.handle}`;
  return {
    ...product,
    __typename: 'Product',
    onlineStoreUrl: product.publications.has(ONLINE_STORE_ID) ? url : null,
    publishedOnPublication: ({ publicationId }: { publicationId: string }) => product.publications.has(publicationId),
    variants: paged(product.variants, (variant) => variantView(visit, variant)),
    media: paged(product.images, (image) => imageView(visit, image)),
  };
}

export function inventoryItemView({ inventoryItemId, sku, tracked, stock, committed }: Variant) {
  const counts: Record<string, number> = { available: stock, committed, on_hand: stock + committed };
  const quantities = ({ names }: { names: string[] }) => names.map((name) => ({ name, quantity: counts[name] ?? 0 }));
  return {
    __typename: 'InventoryItem',
    id: inventoryItemId,
    sku,
    tracked,
    inventoryLevel: ({ locationId }: { locationId: string }) => (locationId === LOCATION.id ? { quantities } : null),
  };
}

export function variantView(visit: Visit, variant: Variant): object {
  return {
    ...variant,
    __typename: 'ProductVariant',
    title: variant.selectedOptions.map(({ value }) => value).join(' / '),
    price: toLiraText(variant.priceKurus),
    inventoryQuantity: variant.stock,
    inventoryItem: () => inventoryItemView(variant),
    product: () => productView(visit, variant.product),
  };
}

function lineView(visit: Visit, order: Order, line: OrderLine) {
  const variant = visit.shop.variants.get(line.variantId ?? '');
  // The schema forbids leaving the amount out, so a malformed order has an empty one.
  const amount = order.malformed ? '' : toLiraText(line.priceKurus).replace(/0$/, '');
  const price = { shopMoney: { amount, currencyCode: visit.shop.switches.currency } };
  return {
    ...line,
    quantity: line.orderedQty,
    currentQuantity: line.qty,
    unfulfilledQuantity: unshippedQty(line),
    variant: () => variant && variantView(visit, variant),
    originalUnitPriceSet: price,
    discountedUnitPriceAfterAllDiscountsSet: price,
  };
}

const shippedLineView = (visit: Visit, order: Order, { line, qty }: Units) => ({
  id: line.id.replace('LineItem', 'FulfillmentLineItem'),
  quantity: qty,
  lineItem: lineView(visit, order, line),
});

export function fulfillmentView(visit: Visit, { id, order, units, tracking, deliveredAt }: Fulfillment) {
  return {
    id,
    status: 'SUCCESS',
    displayStatus: deliveredAt === null ? 'FULFILLED' : 'DELIVERED',
    deliveredAt: dateTime(deliveredAt),
    trackingInfo: tracking ? [tracking] : [],
    fulfillmentLineItems: paged(units, (shipped) => shippedLineView(visit, order, shipped)),
  };
}

function fulfillmentOrderView(visit: Visit, order: Order) {
  const openStatus = order.fulfillments.length > 0 ? 'IN_PROGRESS' : 'OPEN';
  return {
    id: order.fulfillmentOrderId,
    status: hasUnshipped(order) ? openStatus : 'CLOSED',
    supportedActions: hasUnshipped(order) ? [{ action: 'CREATE_FULFILLMENT' }, { action: 'HOLD' }] : [],
    assignedLocation: { location: LOCATION },
    lineItems: paged(order.lines, (line) => ({
      id: line.fulfillmentOrderLineId,
      remainingQuantity: unshippedQty(line),
      lineItem: lineView(visit, order, line),
    })),
  };
}

function returnView(visit: Visit, order: Order, { id, createdAt, units }: Order['returns'][number]) {
  return {
    id,
    name: `#${order.serial}-R1`,
    status: 'REQUESTED',
    createdAt: dateTime(createdAt),
    returnLineItems: paged(units, (returned) => ({
      __typename: 'ReturnLineItem',
      id: returned.line.id.replace('LineItem', 'ReturnLineItem'),
      quantity: returned.qty,
      returnReasonNote: 'Beklediğim gibi değil',
      fulfillmentLineItem: shippedLineView(visit, order, returned),
    })),
  };
}

function addressView(order: Order) {
  const { firstName, lastName, phone, address, district, city, postalCode } = buyerNumber(order.serial);
  // Türkiye has no provinces at Shopify, so buyers write the district on the second line.
  const place = { address1: address, address2: district, city, zip: postalCode, countryCodeV2: 'TR' };
  return { name: `${firstName} ${lastName}`, firstName, lastName, phone, ...place };
}

export function orderView(visit: Visit, order: Order) {
  const shippedStatus = hasUnshipped(order) ? 'PARTIALLY_FULFILLED' : 'FULFILLED';
  return {
    __typename: 'Order',
    id: order.id,
    name: `#${order.serial}`,
    createdAt: dateTime(order.createdAt),
    updatedAt: dateTime(order.updatedAt),
    cancelledAt: dateTime(order.cancelledAt),
    test: order.test,
    taxesIncluded: true,
    currencyCode: visit.shop.switches.currency,
    paymentGatewayNames: [order.financialStatus === 'PENDING' ? 'Bank Deposit' : 'iyzico'],
    email: 'alici@example.com',
    displayFinancialStatus: order.financialStatus,
    displayFulfillmentStatus: order.fulfillments.length > 0 ? shippedStatus : 'UNFULFILLED',
    returnStatus: order.returns.length > 0 ? 'RETURN_REQUESTED' : 'NO_RETURN',
    shippingAddress: order.malformed ? null : addressView(order),
    lineItems: paged(order.lines, (line) => lineView(visit, order, line)),
    fulfillments: () => order.fulfillments.map((fulfillment) => fulfillmentView(visit, fulfillment)),
    fulfillmentOrders: paged([order], () => fulfillmentOrderView(visit, order)),
    returns: paged(order.returns, (request) => returnView(visit, order, request)),
  };
}
