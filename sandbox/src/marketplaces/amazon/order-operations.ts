import { type } from 'arktype';
import type { Request } from 'express';
import { queryNumber, queryText } from '../common/http.ts';
import { updatedSince } from '../common/timeline.ts';
import { orderView } from './order-view.ts';
import { fulfillmentStatusOf, shippedQty, touch } from './orders.ts';
import { apiError, invalidInput, type Operation, queryChoices, readInput, timeText } from './protocol.ts';
import { MARKETPLACE_ID, type Order, type Visit } from './seller.ts';

const SEARCH_LAG_MS = 120_000;
const PAGE_TOKEN_LIFE_MS = 86_400_000;
const MAX_PAGE_SIZE = 100;
const BLOCKS = 'BUYER RECIPIENT PROCEEDS EXPENSE PROMOTION CANCELLATION FULFILLMENT PACKAGES TAX PAYMENT'.split(' ');
const STATUSES = 'PENDING_AVAILABILITY PENDING UNSHIPPED PARTIALLY_SHIPPED SHIPPED CANCELLED UNFULFILLABLE'.split(' ');
const CARRIER_CODES = ['Other', 'DHL', 'FedEx', 'UPS'];

const shipmentConfirmation = type({
  marketplaceId: type.enumerated(MARKETPLACE_ID),
  packageDetail: {
    packageReferenceId: /^[1-9]\d*$/,
    carrierCode: type.enumerated(...CARRIER_CODES),
    'carrierName?': 'string',
    trackingNumber: 'string > 0',
    shipDate: 'string.date.iso',
    orderItems: type({ orderItemId: 'string', quantity: 'number.integer > 0' }).array().atLeastLength(1),
  },
});

const blocksOf = (req: Request) => queryChoices(req, 'includedData', BLOCKS) ?? [];

function queryTime(req: Request, name: string): number | undefined {
  const text = queryText(req, name);
  if (text !== undefined && Number.isNaN(Date.parse(text))) throw invalidInput(`Invalid '${name}' provided.`);
  return text === undefined ? undefined : Date.parse(text);
}

/** A token holds when the search began and the last order served, so that changes between pages shift nothing. */
function readPageToken(req: Request, now: number) {
  const token = queryText(req, 'paginationToken');
  if (!token) return { startedAt: now, lastAt: 0, lastSerial: 0 };
  const [startedAt = 0, lastAt = 0, lastSerial = 0] = Buffer.from(token, 'base64').toString().split('/').map(Number);
  if (now - startedAt < PAGE_TOKEN_LIFE_MS) return { startedAt, lastAt, lastSerial };
  throw invalidInput("Invalid or expired 'paginationToken' provided.");
}

function searchOrders(visit: Visit, req: Request) {
  const now = visit.clock.now();
  const [createdAfter, updatedAfter] = [queryTime(req, 'createdAfter'), queryTime(req, 'lastUpdatedAfter')];
  const after = createdAfter ?? updatedAfter;
  if (after === undefined || (createdAfter !== undefined && updatedAfter !== undefined)) {
    throw invalidInput("Exactly one of 'createdAfter' and 'lastUpdatedAfter' must be provided.");
  }
  const beforeName = createdAfter === undefined ? 'lastUpdatedBefore' : 'createdBefore';
  const before = queryTime(req, beforeName);
  if (before !== undefined && (before > now - SEARCH_LAG_MS || before < after)) {
    throw invalidInput(`'${beforeName}' must follow the lower bound and lie at least two minutes in the past.`);
  }
  const size = queryNumber(req, 'maxResultsPerPage') ?? MAX_PAGE_SIZE;
  if (size < 1 || size > MAX_PAGE_SIZE) throw invalidInput("Invalid 'maxResultsPerPage' provided.");
  queryChoices(req, 'marketplaceIds', [MARKETPLACE_ID]);
  const statuses = queryChoices(req, 'fulfillmentStatuses', STATUSES) ?? STATUSES;
  const wantsOurs = queryChoices(req, 'fulfilledBy', ['MERCHANT', 'AMAZON'])?.includes('MERCHANT') ?? true;
  const blocks = blocksOf(req);
  const { startedAt, lastAt, lastSerial } = readPageToken(req, now);

  const timeOf = (order: Order) => (createdAfter === undefined ? order.updatedAt : order.createdAt);
  const matches = updatedSince(visit.seller.timeline, Math.max(after, lastAt))
    .filter((order) => timeOf(order) >= after && timeOf(order) <= (before ?? now))
    .filter((order) => (timeOf(order) - lastAt || order.serial - lastSerial) > 0)
    .filter((order) => wantsOurs && statuses.includes(fulfillmentStatusOf(order)))
    .sort((a, b) => timeOf(a) - timeOf(b) || a.serial - b.serial);
  const last = matches.length > size ? matches[size - 1] : undefined;
  return {
    orders: matches.slice(0, size).map((order) => orderView(visit, order, blocks)),
    pagination: last && { nextToken: btoa(`${startedAt}/${timeOf(last)}/${last.serial}`) },
    [beforeName]: timeText(before ?? startedAt - SEARCH_LAG_MS),
  };
}

function orderOf({ seller }: Visit, req: Request): Order {
  const order = seller.orders.get(String(req.params.orderId));
  if (!order) throw apiError(404, 'NotFound', 'The order was not found.');
  return order;
}

/** A package id that is sent again edits that package. */
function confirmShipment(visit: Visit, req: Request): void {
  const order = orderOf(visit, req);
  const { packageDetail } = readInput(shipmentConfirmation, req.body);
  const { packageReferenceId, carrierCode, carrierName, trackingNumber, shipDate, orderItems } = packageDetail;
  const status = fulfillmentStatusOf(order);
  if (status === 'PENDING' || status === 'CANCELLED') throw invalidInput(`A ${status} order cannot be shipped.`);
  if (order.easyShip) throw invalidInput('An Easy Ship order is shipped by Amazon.');
  const carrier = carrierCode === 'Other' ? carrierName : carrierCode;
  if (!carrier) throw invalidInput("'carrierName' is required when 'carrierCode' is Other.");
  const parcel = { carrier, trackingNumber, shippedAt: Date.parse(shipDate), items: orderItems };
  const parcels = new Map(order.parcels).set(packageReferenceId, parcel);
  for (const { orderItemId } of orderItems) {
    const line = order.lines.find(({ id }) => id === orderItemId);
    if (!line || shippedQty(parcels.values(), line) > line.qty) {
      throw invalidInput(`The order holds too few of item ${orderItemId}.`);
    }
  }
  order.parcels = parcels;
  touch(visit, order);
}

export const orderOperations: Operation[] = [
  {
    name: 'searchOrders',
    method: 'get',
    path: '/orders/2026-01-01/orders',
    perSecond: 0.0056,
    burst: 20,
    role: 'orders',
    answer: (visit, req, res) => res.json(searchOrders(visit, req)),
  },
  {
    name: 'getOrder',
    method: 'get',
    path: '/orders/2026-01-01/orders/:orderId',
    perSecond: 0.5,
    burst: 30,
    role: 'orders',
    answer: (visit, req, res) => res.json({ order: orderView(visit, orderOf(visit, req), blocksOf(req)) }),
  },
  {
    name: 'confirmShipment',
    method: 'post',
    path: '/orders/v0/orders/:orderId/shipmentConfirmation',
    perSecond: 2,
    burst: 10,
    role: 'orders',
    answer(visit, req, res) {
      confirmShipment(visit, req);
      res.status(204).end();
    },
  },
];
