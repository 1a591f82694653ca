import { type Request, Router } from 'express';
import { buyerNumber } from '../../taxonomy.ts';
import { queryNumber, queryText } from '../common/http.ts';
import { istanbulTime } from '../common/istanbul-time.ts';
import { toLira } from '../common/money.ts';
import { sliceOf } from '../common/paging.ts';
import { omsRefusal, route } from './gate.ts';
import { cargoBarcodeOf, progressOf } from './order-desk.ts';
import type { Line, Order, Parcel, Seller } from './state.ts';

export const CARRIER = 'Aras Kargo';
const DAY_MS = 86_400_000;
const LINE_STATUS = {
  unpaid: 'PaymentAwaiting',
  ready: 'Open',
  accepted: 'Packaged',
  shipped: 'InTransit',
  delivered: 'Delivered',
};

const money = (kurus: bigint) => ({ amount: toLira(kurus), currency: 'TRY' });
const totalOf = (line: Line) => line.price * BigInt(line.qty);
const datesOf = ({ placedAt }: Order) => ({
  orderDate: istanbulTime(placedAt),
  dueDate: istanbulTime(placedAt + 2 * DAY_MS),
});

function addressOf(order: Order) {
  const { firstName, lastName, address, district, city, phone } = buyerNumber(Number(order.number));
  const name = `${firstName} ${lastName}`;
  return { name, address, district: 'Merkez Mah.', town: district, city, countryCode: 'TR', phoneNumber: `9${phone}` };
}

const amountsOf = (line: Line, { commissionPct }: Seller) => ({
  quantity: line.order.malformed ? undefined : line.qty,
  totalPrice: money(totalOf(line)),
  commission: money((totalOf(line) * BigInt(Math.round(commissionPct * 100))) / 10_000n),
  commissionRate: commissionPct,
  vat: toLira((totalOf(line) * BigInt(line.vatRate)) / BigInt(100 + line.vatRate)),
  vatRate: line.vatRate,
});

function statusOf(line: Line): string {
  const progress = progressOf(line);
  if (progress === 'cancelled') return `CancelledBy${line.cancelledBy}`;
  return progress === 'ready' && line.wasUnpacked ? 'Unpacked' : LINE_STATUS[progress];
}

const lineView = (line: Line, seller: Seller) => ({
  id: line.id,
  orderId: line.order.id,
  orderNumber: line.order.number,
  status: statusOf(line),
  ...datesOf(line.order),
  lastStatusUpdateDate: istanbulTime(line.parcel?.changedAt ?? line.changedAt),
  sku: line.hbSku,
  merchantSKU: line.merchantSku,
  productBarcode: line.barcode,
  name: line.title,
  unitPrice: money(line.price),
  ...amountsOf(line, seller),
  hbDiscount: { unitPrice: money(0n), totalPrice: money(0n) },
  merchantDiscount: { unitPrice: money(0n), totalPrice: money(0n) },
  customerName: addressOf(line.order).name,
  cargoCompany: CARRIER,
  canCreatePackage: line.stage === 'open',
  isCancellable: line.stage === 'open',
  packageNumber: line.parcel?.number ?? '',
  creationReason: 'OrderCreated',
  isMicroExport: false,
  shippingAddress: addressOf(line.order),
});

function recipientOf(order: Order) {
  const { name, phoneNumber, address, district, town, city } = addressOf(order);
  const place = { shippingAddressDetail: address, shippingDistrict: district, shippingTown: town, shippingCity: city };
  return { ...datesOf(order), recipientName: name, phoneNumber, ...place };
}

const parcelView = (parcel: Parcel, seller: Seller) => ({
  id: parcel.id,
  packageNumber: parcel.number,
  barcode: cargoBarcodeOf(parcel),
  status: 'Open',
  cargoCompany: CARRIER,
  ...(parcel.lines[0] && recipientOf(parcel.lines[0].order)),
  totalPrice: money(parcel.lines.reduce((sum, line) => sum + totalOf(line), 0n)),
  items: parcel.lines.map((line) => ({
    lineItemId: line.id,
    orderNumber: line.order.number,
    hbSku: line.hbSku,
    merchantSku: line.merchantSku,
    productName: line.title,
    price: money(line.price),
    merchantUnitPrice: money(line.price),
    merchantTotalPrice: money(totalOf(line)),
    totalHBDiscount: money(0n),
    totalMerchantDiscount: money(0n),
    ...amountsOf(line, seller),
  })),
});

const unpaidView = (line: Line) => ({
  Id: line.id,
  OrderNumber: line.order.number,
  Sku: line.hbSku,
  MerchantSku: line.merchantSku,
  Quantity: line.qty,
  OrderDate: istanbulTime(line.order.placedAt),
});

const cancelledView = (line: Line) => ({
  lineItemId: line.id,
  orderNumber: line.order.number,
  sku: line.hbSku,
  merchantSku: line.merchantSku,
  quantity: line.qty,
  cancelDate: istanbulTime(line.changedAt),
  cancelledBy: line.cancelledBy,
  cancelReasonCode: line.cancelledBy === 'Merchant' ? '83' : '1',
});

function carriedView(parcel: Parcel, seller: Seller) {
  const OrderNumbers = [...new Set(parcel.lines.map(({ order }) => order.number))];
  const date = istanbulTime(parcel.changedAt);
  return {
    Id: parcel.id,
    PackageNumber: parcel.number,
    Barcode: cargoBarcodeOf(parcel),
    OrderNumber: OrderNumbers[0],
    OrderNumbers,
    MerchantId: seller.id,
    ...(parcel.stage === 'shipped' ? { ShippedDate: date, Deci: 1 } : { DeliveredDate: date }),
  };
}

const unpackedView = (parcel: Parcel) => ({
  packageNumber: parcel.number,
  barcode: cargoBarcodeOf(parcel),
  unpackedDate: istanbulTime(parcel.changedAt),
});

export function limitOf(req: Request, largest: number): number {
  const limit = queryNumber(req, 'limit');
  if (!limit) throw omsRefusal(400, 'LimitCannotBeEmpty', 'LimitCannotBeEmpty');
  if (limit > largest) throw omsRefusal(400, 'LimitExceeded', `limit must be at most ${largest}`);
  return limit;
}

/** Only `yyyy-MM-dd HH:mm` is understood: any other form gives NaN, which no time matches. */
export function queryDate(req: Request, name: string): number | undefined {
  const text = queryText(req, name);
  if (text === undefined) return undefined;
  return /^\d{4}-\d\d-\d\d \d\d:\d\d$/.test(text) ? Date.parse(`${text.replace(' ', 'T')}+03:00`) : Number.NaN;
}

/** A window of over a day loses its end. */
function dated<Row extends { changedAt: number }>(req: Request, rows: Set<Row>): Set<Row> {
  const [begin, end = Infinity] = [queryDate(req, 'begindate'), queryDate(req, 'enddate')];
  if (begin === undefined) return rows;
  return new Set(
    rows.values().filter(({ changedAt }) => changedAt >= begin && (end - begin > DAY_MS || changedAt <= end)),
  );
}

function undated<Row>(req: Request, rows: Set<Row>): Set<Row> {
  if (req.query.begindate || req.query.enddate) throw omsRefusal(400, 'WrongDateFormat', 'WrongDateFormat');
  return rows;
}

function feed<Row>(
  largestLimit: number,
  rowsOf: (seller: Seller, req: Request) => Set<Row>,
  view: (row: Row, seller: Seller) => unknown,
  offsetName = 'offset',
) {
  return (seller: Seller, req: Request) => {
    const [limit, offset, rows] = [limitOf(req, largestLimit), queryNumber(req, offsetName) ?? 0, rowsOf(seller, req)];
    const items = sliceOf(rows, offset, limit).map((row) => view(row, seller));
    return { totalCount: rows.size, limit, offset, pageCount: Math.ceil(rows.size / limit), items };
  };
}

function orderDetail(seller: Seller, req: Request) {
  const order = seller.orders.get(String(req.params.orderNumber));
  if (!order) throw omsRefusal(404, 'OrderNotFound', `cannot find order ${req.params.orderNumber}`);
  return {
    orderId: order.id,
    orderNumber: order.number,
    orderDate: istanbulTime(order.placedAt),
    paymentStatus: order.lines.some(({ stage }) => stage === 'unpaid') ? 'Awaiting' : 'Received',
    customer: { name: addressOf(order).name },
    deliveryAddress: addressOf(order),
    invoice: { address: addressOf(order) },
    items: order.lines.map((line) => lineView(line, seller)),
  };
}

export function feedRoutes(): Router {
  const open = feed(100, ({ lineFeeds }, req) => dated(req, lineFeeds.open), lineView);
  const unpaid = feed(50, ({ lineFeeds }) => lineFeeds.unpaid, unpaidView);
  const cancelled = feed(50, ({ lineFeeds }, req) => undated(req, lineFeeds.cancelled), cancelledView);
  const packed = feed(10, ({ parcelFeeds }, req) => dated(req, parcelFeeds.packed), parcelView, 'Offset');
  const unpacked = feed(10, ({ parcelFeeds }) => parcelFeeds.unpacked, unpackedView, 'Offset');
  const carried = (stage: 'shipped' | 'delivered') =>
    feed(50, ({ parcelFeeds }, req) => undated(req, parcelFeeds[stage]), carriedView);
  const undelivered = feed(50, (_seller, req) => undated(req, new Set<Parcel>()), carriedView);
  const barePackages = (seller: Seller, req: Request) => packed(seller, req).items;
  const [orders, packages] = ['/orders/merchantid/:merchantId', '/packages/merchantid/:merchantId'];
  return Router()
    .get(orders, route(open))
    .get(`${orders}/ordernumber/:orderNumber`, route(orderDetail))
    .get(`${orders}/paymentawaiting`, route(unpaid))
    .get(`${orders}/cancelled`, route(cancelled))
    .get(packages, route(barePackages))
    .get(`${packages}/shipped`, route(carried('shipped')))
    .get(`${packages}/delivered`, route(carried('delivered')))
    .get(`${packages}/undelivered`, route(undelivered))
    .get(`${packages}/status/unpacked`, route(unpacked));
}
