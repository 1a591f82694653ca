import { fold, sumOf } from '@reseller/core';
import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import {
  type OrderPart,
  type OrderPartLine,
  type OrderQuery,
  parcelEvents,
  streetAddress,
  unitCount,
} from '../orders.ts';
import { amount, chunked, id, read, readOrder } from '../replies.ts';
import { type Keys, PAGE_SIZE, pagesOf } from './client.ts';

/** A shipment made this close to a sibling's cancellation carries what was left of it. */
const REPLACED_WITHIN_MS = 60_000;

const STATUSES: Record<string, OrderPart['status']> = {
  // Paid, but not yet released for picking.
  created: 'unpaid',
  shipment_ready: 'ready',
  shipment_picking: 'accepted',
  shipment_invoiced: 'accepted',
  shipment_in_cargo: 'shipped',
  shipment_undeliver: 'shipped',
  shipment_delivered: 'delivered',
  // Closed for payout.
  shipment_approved: 'delivered',
  shipment_cancelled: 'cancelled',
  shipment_unsupplied: 'cancelled',
  shipment_split: 'superseded',
};

const STEPS = {
  shipment_in_cargo: 'shipped',
  shipment_undeliver: 'undelivered',
  shipment_delivered: 'delivered',
} as const;

const text = id.or('null');
const time = type('string.date.parse');
const shipmentPage = type({
  items: type({ 'orderNumber?': 'unknown', 'updatedAt?': 'unknown' }).array().or('null'),
  'pageCount?': 'number',
});
const unit = type({
  id,
  barcode: id,
  'merchantSku?': text,
  'quantity?': 'number.integer > 0',
  price: amount,
  'vendorDiscount?': amount.or('null'),
  'commissionAmount?': amount.or('null'),
  'lastShipmentDate?': time.or('null'),
});
const shipment = type({
  id,
  orderNumber: id,
  status: 'string.lower',
  orderDate: time,
  createdAt: time,
  updatedAt: time,
  shippingAddress: type({
    'fullName?': text,
    'phone?': text,
    'address1?': text,
    'neighboorhood?': text,
    'buildingNumber?': text,
    'floor?': text,
    'doorNumber?': text,
    'county?': text,
    'city?': text,
  }).or('null'),
  'cargoCompany?': text,
  'cargoProfileName?': text,
  'cargoKey?': text,
  'cargoTrackingNumber?': text,
  'cargoTrackingUrl?': text,
  'histories?': type({ state: 'string', createdAt: time }).array().or('null'),
  items: unit.array(),
});

/** The platform lists each unit on a line of its own. */
function linesOf(units: (typeof unit.infer)[]): OrderPartLine[] {
  return [...Map.groupBy(units, ({ barcode }) => barcode)].map(([barcode, same]) => {
    const commissions = same.flatMap(({ commissionAmount }) => commissionAmount ?? []);
    return {
      barcode,
      sku: same[0]?.merchantSku || undefined,
      qty: same.reduce((sum, { quantity = 1 }) => sum + quantity, 0),
      revenue: sumOf(same.map((it) => it.price * BigInt(it.quantity ?? 1) - (it.vendorDiscount ?? 0n))),
      commission: commissions.length === same.length ? sumOf(commissions) : undefined,
    };
  });
}

function recipientOf(to: (typeof shipment.infer)['shippingAddress']): OrderPart['recipient'] {
  const door = { No: to?.buildingNumber, Kat: to?.floor, Daire: to?.doorNumber };
  const numbers = Object.entries(door).map(([label, value]) => value && `${label}: ${value}`);
  return {
    name: to?.fullName ?? '',
    phone: to?.phone ?? '',
    address: [streetAddress(to?.neighboorhood, to?.address1), ...numbers].filter(Boolean).join(', '),
    district: to?.county ?? '',
    city: to?.city ?? '',
  };
}

export function partOf(raw: unknown): OrderPart {
  const row = read(shipment, raw);
  const status = STATUSES[row.status];
  if (!status) throw new PlatformError('unreadable', `Shipment status ${row.status} is not known`);
  return {
    id: row.id,
    orderNumber: row.orderNumber,
    replaces: [],
    status,
    placedAt: row.orderDate,
    changedAt: row.updatedAt,
    shipBy: row.items[0]?.lastShipmentDate ?? undefined,
    lines: linesOf(row.items),
    recipient: recipientOf(row.shippingAddress),
    // A profile is named "… Platform Öder" or "… Satıcı Öder", after whose contract it is.
    platformBillsParcel: !fold(row.cargoProfileName ?? '').includes('satici'),
    carrier: row.cargoCompany || undefined,
    trackingNo: row.cargoTrackingNumber || row.cargoKey || undefined,
    trackingUrl: row.cargoTrackingUrl || undefined,
    history: parcelEvents(STEPS, row.histories?.map(({ state, createdAt }) => ({ at: createdAt, text: state })) ?? []),
    handle: { unitIds: row.items.map(({ id }) => id).join(), createdAt: row.createdAt.toISOString() },
  };
}

export function shipmentPages(shop: Shop<Keys>, query: Record<string, string>) {
  const fullQuery = { ...query, vendor: shop.keys.vendorId };
  return pagesOf(shop, '/oms/{vendor}/list', fullQuery, (reply) => read(shipmentPage, reply));
}

/** A new shipment does not name the one that it came from, so that is worked out from its siblings. */
function linked(siblings: OrderPart[], known: Map<string, OrderPart>): OrderPart[] {
  function gaveWayTo(old: OrderPart, part: OrderPart): boolean {
    if (Number(old.id) >= Number(part.id)) return false;
    if (old.status !== 'cancelled') return old.status === 'superseded';
    const gapMs = Number(old.changedAt) - Date.parse(part.handle.createdAt ?? '');
    return !known.has(part.id) && gapMs <= REPLACED_WITHIN_MS;
  }
  return siblings.map((part) => ({
    ...part,
    replaces: siblings.filter((old) => gaveWayTo(old, part)).map(({ id }) => id),
    mayBeReplaced:
      part.status === 'cancelled' && [part, known.get(part.id)].some((copy) => unitCount(copy?.lines ?? []) > 1),
  }));
}

/**
 * The platform's filter by time of change cannot be trusted, so the list is read newest change first, down to
 * `since`. It is read to the end before any is handed over, because the halves of a split may be pages apart.
 */
export async function* readOrders(shop: Shop<Keys>, { since, open }: OrderQuery) {
  // Times come in whole seconds.
  const isStale = ({ updatedAt }: { updatedAt?: unknown }) => Date.parse(String(updatedAt)) + 1000 <= since.getTime();
  const changed: { orderNumber?: unknown }[] = [];
  for await (const rows of shipmentPages(shop, { sortByField: 'updateAt', sortDirection: 'desc' })) {
    changed.push(...rows.filter((row) => !isStale(row)));
    if (rows.some(isStale)) break;
  }
  const known = new Map(open.map((part) => [part.id, part]));
  for (const orders of chunked([...Map.groupBy(changed, (row) => row.orderNumber)], PAGE_SIZE)) {
    yield orders.flatMap(([orderNumber, rows]) => readOrder(orderNumber, () => linked(rows.map(partOf), known)));
  }
}
