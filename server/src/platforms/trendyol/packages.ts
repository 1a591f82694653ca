import { sumOf } from '@reseller/core';
import { type } from 'arktype';
import { PlatformError } from '../errors.ts';
import { type OrderPart, type OrderPartLine, parcelEvents } from '../orders.ts';
import { amount, id, percent, read } from '../replies.ts';
import { TURKEY_OFFSET_MS } from '../time.ts';

const STATUSES: Record<string, OrderPart['status']> = {
  awaiting: 'unpaid',
  verified: 'unpaid',
  created: 'ready',
  picking: 'accepted',
  invoiced: 'accepted',
  shipped: 'shipped',
  atcollectionpoint: 'shipped',
  undelivered: 'shipped',
  delivered: 'delivered',
  returned: 'returned',
  cancelled: 'cancelled',
  unsupplied: 'cancelled',
  unpacked: 'superseded',
};
const statusNamed = (name?: string | null) => STATUSES[name?.toLowerCase() ?? ''];

const STEPS = {
  shipped: 'shipped',
  atcollectionpoint: 'at_pickup_point',
  undelivered: 'undelivered',
  delivered: 'delivered',
  returned: 'returned',
} as const;

const packageLine = type({
  lineId: id,
  barcode: id,
  'stockCode?': id.or('null'),
  quantity: 'number.integer > 0',
  lineGrossAmount: amount,
  'lineSellerDiscount?': amount.or('null'),
  'discountDetails?': type({ 'lineItemSellerDiscount?': amount.or('null') })
    .array()
    .or('null'),
  'commission?': percent.or('null'),
  'orderLineItemStatusName?': 'string | null',
});

const shipmentPackage = type({
  shipmentPackageId: id,
  orderNumber: id,
  'status?': 'string | null',
  'shipmentPackageStatus?': 'string | null',
  orderDate: 'number',
  'lastModifiedDate?': 'number | null',
  'agreedDeliveryDate?': 'number | null',
  'shipmentAddress?': type({
    'fullName?': 'string | null',
    'phone?': id.or('null'),
    'fullAddress?': 'string | null',
    'district?': 'string | null',
    'city?': 'string | null',
  }).or('null'),
  'cargoProviderName?': 'string | null',
  'cargoTrackingNumber?': id.or('null'),
  'cargoTrackingLink?': 'string | null',
  'originPackageIds?': id.array().or('null'),
  'packageHistories?': type({ createdDate: 'number', status: 'string' }).array().or('null'),
  lines: packageLine.array().atLeastLength(1),
});

function lineOf(line: typeof packageLine.infer): OrderPartLine {
  const qty = BigInt(line.quantity);
  // The line's own discount is an average for one unit; the details are exact.
  const discount =
    line.discountDetails?.length === line.quantity
      ? sumOf(line.discountDetails.map((unit) => unit.lineItemSellerDiscount ?? line.lineSellerDiscount ?? 0n))
      : (line.lineSellerDiscount ?? 0n) * qty;
  return {
    barcode: line.barcode,
    sku: line.stockCode || undefined,
    qty: line.quantity,
    revenue: line.lineGrossAmount * qty - discount,
    commissionBps: line.commission ?? undefined,
  };
}

const unmasked = (text?: string | null) => (!text || /^[*\s]+$/.test(text) ? '' : text);
const dateOf = (epochMs?: number | null) => (epochMs ? new Date(epochMs) : undefined);

export function partOf(row: unknown): OrderPart {
  const parcel = read(shipmentPackage, row);
  const history = parcel.packageHistories?.toSorted((a, b) => a.createdDate - b.createdDate) ?? [];
  // A status that Trendyol adds later leaves the package at the last one that we know.
  const status = [...history.map((entry) => entry.status), parcel.status, parcel.shipmentPackageStatus]
    .map(statusNamed)
    .findLast(Boolean);
  if (!status) throw new PlatformError('unreadable', 'The package has no status that we know');
  const lines = parcel.lines.filter(
    (line) => status === 'cancelled' || statusNamed(line.orderLineItemStatusName) !== 'cancelled',
  );
  const address = parcel.shipmentAddress;
  return {
    // Until it is paid for, a package may have no id.
    id: parcel.shipmentPackageId === '0' ? `unpaid-${parcel.orderNumber}` : parcel.shipmentPackageId,
    orderNumber: parcel.orderNumber,
    replaces: parcel.originPackageIds ?? [],
    status,
    // A partial cancellation cancels the whole package, and the rest comes back later as a new one.
    mayBeReplaced: status === 'cancelled' && lines.reduce((units, line) => units + line.quantity, 0) > 1,
    // This time alone is Istanbul's wall clock written as if it were UTC.
    placedAt: new Date(parcel.orderDate - TURKEY_OFFSET_MS),
    changedAt: dateOf(parcel.lastModifiedDate),
    shipBy: dateOf(parcel.agreedDeliveryDate),
    lines: lines.map(lineOf),
    recipient: {
      name: unmasked(address?.fullName),
      phone: unmasked(address?.phone),
      address: unmasked(address?.fullAddress),
      district: unmasked(address?.district),
      city: unmasked(address?.city),
    },
    platformBillsParcel: true,
    carrier: parcel.cargoProviderName || undefined,
    trackingNo: parcel.cargoTrackingNumber?.replace(/^0$/, '') || undefined,
    trackingUrl: parcel.cargoTrackingLink || undefined,
    history: parcelEvents(
      STEPS,
      history.map((entry) => ({ at: new Date(entry.createdDate), text: entry.status })),
    ),
    handle: Object.fromEntries(lines.map((line) => [line.lineId, String(line.quantity)])),
  };
}

/** A part's handle holds the quantity of each line by its id. */
export const lineQuantitiesOf = ({ handle }: OrderPart) =>
  Object.entries(handle).map(([lineId, quantity]) => ({ lineId: Number(lineId), quantity: Number(quantity) }));
