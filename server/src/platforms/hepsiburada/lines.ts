import { fold, sumOf } from '@reseller/core';
import { type } from 'arktype';
import { PlatformError } from '../errors.ts';
import { type OrderPart, type OrderPartLine, streetAddress, unitCount } from '../orders.ts';
import { amount, id, percent, read } from '../replies.ts';
import { timeOf } from '../time.ts';
import { bodyOf, type HepsiburadaShop, send } from './client.ts';
import { ORDERS } from './feeds.ts';

const STATUSES: Record<string, OrderPart['status']> = {
  open: 'ready',
  unpacked: 'ready',
  packaged: 'accepted',
  intransit: 'shipped',
  shipped: 'shipped',
  undelivered: 'shipped',
  delivered: 'delivered',
};

/** No list of statuses is published, so many lines have none that we know. */
export function statusNamed(name: string | null | undefined): OrderPart['status'] | undefined {
  return /^cancel/i.test(name ?? '') ? 'cancelled' : STATUSES[name?.toLowerCase() ?? ''];
}

const money = type({ 'amount?': amount.or('null') }).or('null');

const goods = type({
  orderNumber: id,
  'merchantSKU?': 'string | null',
  'merchantSku?': 'string | null',
  'productBarcode?': id.or('null'),
  quantity: 'number.integer > 0',
  totalPrice: { amount },
  // One discount, as a line and as a package name it.
  'hbDiscount?': type({ 'totalPrice?': money }).or('null'),
  'totalHBDiscount?': money,
  'commissionRate?': percent.or('null'),
});
const dispatch = type({
  'status?': 'string | null',
  'orderDate?': 'string | null',
  'dueDate?': 'string | null',
  'cargoCompany?': 'string | null',
  'packageNumber?': id.or('null'),
});
const address = type({
  'name?': 'string | null',
  'phoneNumber?': id.or('null'),
  'address?': 'string | null',
  'district?': 'string | null',
  'town?': 'string | null',
  'city?': 'string | null',
});
export const orderLine = goods.merge(dispatch).merge({
  id,
  'sku?': 'string | null',
  'shippingAddress?': address.or('null'),
});
export type OrderLine = typeof orderLine.infer;

const orderDetail = type({
  'orderDate?': 'string | null',
  'deliveryAddress?': address.or('null'),
  items: orderLine.array(),
});
const fullPackage = dispatch.merge({
  'barcode?': id.or('null'),
  'recipientName?': 'string | null',
  'phoneNumber?': id.or('null'),
  'shippingAddressDetail?': 'string | null',
  'shippingDistrict?': 'string | null',
  'shippingTown?': 'string | null',
  'shippingCity?': 'string | null',
  items: goods.merge({ lineItemId: id }).array(),
});

function goodsOf(line: OrderLine): OrderPartLine {
  const sku = line.merchantSKU || line.merchantSku || undefined;
  const barcode = line.productBarcode || undefined;
  if (!sku && !barcode) throw new PlatformError('unreadable', 'An order line names no product');
  // The commission's amount is left out: whether it covers one unit or the line is not known.
  const commissionBps = line.commissionRate ?? undefined;
  // The total is what the buyer paid. Hepsiburada makes up its own discount to the seller.
  const theirDiscount = (line.hbDiscount?.totalPrice ?? line.totalHBDiscount)?.amount ?? 0n;
  return { sku, barcode, qty: line.quantity, revenue: line.totalPrice.amount + theirDiscount, commissionBps };
}

/** A part is one line, since lines keep their id as they are packed and unpacked. `rest` are its other pieces. */
export function partOf(line: OrderLine, status: OrderPart['status'], rest: OrderLine[] = []): OrderPart {
  const placedAt = timeOf(line.orderDate);
  if (!placedAt) throw new PlatformError('unreadable', 'An order line has no date');
  const pieces = [line, ...rest].map(goodsOf);
  const to = line.shippingAddress;
  return {
    id: line.id,
    orderNumber: line.orderNumber,
    replaces: [],
    status,
    placedAt,
    shipBy: timeOf(line.dueDate),
    lines: [{ ...goodsOf(line), qty: unitCount(pieces), revenue: sumOf(pieces.map((piece) => piece.revenue)) }],
    recipient: {
      name: to?.name ?? '',
      phone: to?.phoneNumber ?? '',
      // Hepsiburada's `district` is the neighbourhood, and its `town` is our district.
      address: streetAddress(to?.district, to?.address),
      district: to?.town ?? '',
      city: to?.city ?? '',
    },
    platformBillsParcel: fold(line.cargoCompany ?? '') !== 'magaza hesabi',
    carrier: line.cargoCompany || undefined,
    handle: line.packageNumber ? { packageNumber: line.packageNumber } : {},
  };
}

export function partsOfPackage(row: unknown): OrderPart[] {
  const { items, ...parcel } = read(fullPackage, row);
  const shippingAddress = {
    name: parcel.recipientName,
    phoneNumber: parcel.phoneNumber,
    address: parcel.shippingAddressDetail,
    district: parcel.shippingDistrict,
    town: parcel.shippingTown,
    city: parcel.shippingCity,
  };
  // A package that waits for its carrier reads "Open".
  const named = statusNamed(parcel.status);
  const status = named === 'shipped' || named === 'delivered' ? named : 'accepted';
  return items.map((item) => ({
    ...partOf({ ...parcel, ...item, id: item.lineItemId, shippingAddress }, status),
    trackingNo: parcel.barcode || undefined,
  }));
}

/** Every line of one order as it stands now, and none for an order that Hepsiburada does not know. */
export async function linesOfOrder(shop: HepsiburadaShop, orderNumber: string): Promise<OrderLine[]> {
  const reply = await send(shop, 'orders', { path: `${ORDERS}/ordernumber/${encodeURIComponent(orderNumber)}` });
  if (reply.status === 404) return [];
  const order = read(orderDetail, bodyOf(reply));
  return order.items.map((line) => ({
    ...line,
    orderDate: line.orderDate ?? order.orderDate,
    shippingAddress: line.shippingAddress ?? order.deliveryAddress,
  }));
}
