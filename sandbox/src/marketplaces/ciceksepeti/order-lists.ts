import { type } from 'arktype';
import { buyerNumber } from '../../taxonomy.ts';
import { istanbulTime } from '../common/istanbul-time.ts';
import { toLira } from '../common/money.ts';
import { pageOf } from '../common/paging.ts';
import { PLATFORM_CARRIER } from './buyer.ts';
import { DAY_MS, instant, read, refusal } from './protocol.ts';
import type { Line, Order, Seller } from './state.ts';

const STATUS_TEXT: Record<number, string> = {
  1: 'Yeni',
  2: 'Hazırlanıyor',
  3: 'Arabaya Verildi',
  5: 'Kargoya Verildi',
  7: 'Teslim Edildi',
  11: 'Kargoya Verilecek',
  20: 'İade Süreci Başlatıldı',
  22: 'İade Tedarikçide',
};
const DECISIONS = { approved: { id: 4, text: 'Bayi Onay' }, rejected: { id: 8, text: 'Bayi Red' } };

const paging = type({ page: 'number.integer >= 0', pageSize: '1 <= number.integer <= 100' });
const date = instant.or('null').optional();
const id = type('number.integer | string.integer.parse | null').optional();
const orderQuery = paging.and({
  startDate: date,
  endDate: date,
  orderNo: id,
  orderItemNo: id,
  statusId: id,
  'isOrderStatusActive?': 'boolean | null',
});
const returnQuery = paging.and({
  startDate: date,
  endDate: date,
  cancellationStartDate: date,
  cancellationEndDate: date,
  'orderItemStatusId?': '20 | 21 | 22 | 23 | null',
});

function windowOf(start: number, end: number, maxDays: number): (at: number) => boolean {
  if (end - start > maxDays * DAY_MS) throw refusal('Date Limit Exceeded');
  return (at) => at >= start && at <= end;
}

function dayAndTime(prefix: string, at: number) {
  const time = istanbulTime(at);
  return {
    [`${prefix}Date`]: time.slice(0, 10).split('-').reverse().join('/'),
    [`${prefix}Time`]: time.slice(11, 16),
  };
}

function orderRow({ switches, commissionPct }: Seller, order: Order, line: Line) {
  const buyer = buyerNumber(switches.addressPerLine ? line.id : order.id);
  const total = toLira(line.price * BigInt(line.qty));
  return {
    orderId: order.id,
    ...(!order.malformed && { orderItemId: line.id, quantity: line.qty }),
    ...dayAndTime('orderCreate', order.placedAt),
    ...dayAndTime('orderModify', line.modifiedAt),
    orderItemStatusId: line.statusId,
    orderProductStatus: STATUS_TEXT[line.statusId],
    isOrderStatusActive: !line.cancelledAt,
    cancellationResult: line.claim?.decision ? DECISIONS[line.claim.decision].text : null,
    code: line.stockCode,
    productCode: line.productCode,
    barcode: line.barcode,
    name: line.name,
    itemPrice: toLira(line.price),
    totalPrice: total,
    discount: 0,
    branchDiscountPart: 0,
    csDiscountPart: 0,
    invoicePrice: total,
    tax: 20,
    cargoPrice: 0,
    allowanceRate: (100 - commissionPct) / 100,
    receiverName: `${buyer.firstName} ${buyer.lastName}`,
    receiverPhone: switches.cargoModel === 'own' ? buyer.phone : null,
    receiverAddress: switches.street ?? buyer.address,
    receiverCity: buyer.city.toLocaleUpperCase('tr'),
    receiverDistrict: buyer.district,
    receiverRegion: 'Merkez',
    senderName: 'Deniz Gönderen',
    cargoModelType: switches.cargoModel === 'own' ? 2 : 1,
    cargoCompany: line.cargo?.company ?? PLATFORM_CARRIER,
    partialNumber: line.partialNumber ?? null,
    cargoNumber: line.cargo?.number ?? null,
    shipmentTrackingUrl: line.cargo?.url ?? null,
  };
}

function findOrders(seller: Seller, { orderNo, orderItemNo, startDate, endDate }: typeof orderQuery.infer) {
  if (orderNo) return [seller.orders.get(orderNo)];
  if (orderItemNo) return [seller.orderOfLine.get(orderItemNo)];
  if (!startDate || !endDate) throw refusal('startDate ve endDate zorunludur.');
  const isInWindow = windowOf(startDate, endDate, 14);
  return [...seller.orders.values().filter((order) => isInWindow(order.placedAt))];
}

const paidLines = (orders: (Order | undefined)[]) =>
  orders.flatMap((order) => (order?.paid ? order.lines.map((line) => ({ order, line })) : []));

export function listOrders(seller: Seller, body: unknown) {
  const query = read(orderQuery, body);
  const lineId = query.orderNo ? undefined : query.orderItemNo;
  const rows = paidLines(findOrders(seller, query))
    .filter(({ line }) => !line.cancelledAt === (query.isOrderStatusActive ?? true))
    .filter(({ line }) => (!lineId || line.id === lineId) && (!query.statusId || line.statusId === query.statusId));
  const { content, totalElements, totalPages } = pageOf(rows, query.page, query.pageSize);
  return {
    orderListCount: totalElements,
    pageCount: totalPages,
    supplierOrderListWithBranch: content.map(({ order, line }) => orderRow(seller, order, line)),
  };
}

function returnRow(order: Order, line: Line) {
  const decision = line.claim?.decision && DECISIONS[line.claim.decision];
  return {
    orderId: order.id,
    orderItemId: line.id,
    price: toLira(line.price * BigInt(line.qty)),
    orderItemStatusId: line.statusId,
    orderItemStatus: STATUS_TEXT[line.statusId],
    orderItemCancelStatusId: decision?.id ?? null,
    orderItemCancelStatus: decision?.text ?? null,
    cancelType: line.claim ? 2 : 1,
    cancelReasonId: 1,
    supplierProductVariantCode: line.stockCode,
  };
}

export function listReturns(seller: Seller, body: unknown, now: number) {
  const query = read(returnQuery, body);
  if (query.startDate && query.cancellationStartDate) throw refusal('Yalnızca bir tarih aralığı gönderilebilir.');
  const end = query.endDate ?? query.cancellationEndDate ?? now;
  const isInWindow = windowOf(query.startDate ?? query.cancellationStartDate ?? end - 31 * DAY_MS, end, 31);
  const rows = paidLines([...seller.orders.values()]).filter(({ order, line }) => {
    const openedAt = line.claim?.openedAt ?? line.cancelledAt;
    const hasStatus = !query.orderItemStatusId || line.statusId === query.orderItemStatusId;
    return openedAt && hasStatus && isInWindow(query.startDate ? order.placedAt : openedAt);
  });
  const { content } = pageOf(rows, query.page, query.pageSize);
  return { orderItemList: content.map(({ order, line }) => returnRow(order, line)) };
}
