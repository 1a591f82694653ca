import { type } from 'arktype';
import { type Request, Router } from 'express';
import { buyerNumber } from '../../taxonomy.ts';
import { istanbulTime } from '../common/istanbul-time.ts';
import { toLira } from '../common/money.ts';
import { pageOf } from '../common/paging.ts';
import { isCancelled } from './buyer.ts';
import { carriers } from './lookups.ts';
import { answer, type Context, DAY_MS, Declined, localInstant, money, read } from './protocol.ts';
import { type Line, type Order, type Seller, STATUS } from './state.ts';

const LOOKUP_REACH_MS = 183 * DAY_MS;

/** For each status that a seller may set, the statuses that it may follow. */
const FOLLOWS: Record<number, number[]> = {
  [STATUS.preparing]: [STATUS.received],
  [STATUS.unsupplied]: [STATUS.received, STATUS.preparing],
  [STATUS.shipped]: [STATUS.preparing],
  [STATUS.delivered]: [STATUS.shipped, STATUS.undelivered],
  [STATUS.undelivered]: [STATUS.shipped],
};

const orderNumber = type('number.integer | string.integer.parse');
const period = type({ startDate: localInstant, endDate: localInstant });
const orderQuery = type({
  pageNumber: 'number.integer >= 1 = 1',
  pageSize: '1 <= number.integer <= 500 = 100',
  orderNumber: orderNumber.or('null').optional(),
});
const statusChange = type({
  status: 'number.integer',
  'shippingTrackingNumber?': 'string | null',
  'cargoCompanyId?': 'string | null',
  'trackingUrl?': 'string | null',
});
const lineChange = type({ orderNumber, item: statusChange.and({ orderItemId: 'string' }) });
const orderChange = statusChange.and({ orderNumber });

const totalOf = (lines: Line[]) => lines.reduce((sum, { price, qty }) => sum + price * BigInt(qty), 0n);
const minuteOf = (at: number) => istanbulTime(at).slice(0, 16).replace('T', ' ');

const lineRow = (order: Order, line: Line) => ({
  orderItemId: line.id,
  orderItemStatus: line.status,
  shipmentCode: line.shipmentCode,
  shipmentCost: money(0n),
  deliveryType: 1,
  quantity: line.qty,
  listPrice: money(line.price),
  salePrice: money(line.price),
  totalPrice: money(totalOf([line])),
  discountAmount: money(0n),
  taxIncluded: true,
  estimatedShippingDate: minuteOf(order.placedAt + 2 * DAY_MS),
  cargo: line.cargo,
  product: {
    productId: line.content.productId,
    name: line.content.name,
    code: line.barcode,
    stockCode: line.stockCode,
    vatRate: line.content.vatRate,
  },
});

function orderRow(order: Order) {
  const { firstName, lastName, city, district, address, phone } = buyerNumber(order.number);
  const shipmentAddress = {
    nameSurname: `${firstName} ${lastName}`,
    cityName: city,
    districtName: district,
    neighborhoodName: 'Merkez Mah',
    addressDetail: address,
    displayAddressText: `${address} ${district}/${city}`,
    phoneNumber: phone,
  };
  return {
    orderId: order.id,
    orderNumber: order.number,
    orderDate: minuteOf(order.placedAt),
    orderAmount: toLira(totalOf(order.lines)),
    shipmentAmount: 0,
    discountAmount: 0,
    currency: 'TL',
    // Only the lines' statuses move.
    orderStatus: STATUS.received,
    customerName: shipmentAddress.nameSurname,
    shipmentAddress,
    billingAddress: shipmentAddress,
    items: order.malformed ? undefined : order.lines.map((line) => lineRow(order, line)),
  };
}

function ordersInPeriod(seller: Seller, req: Request): Order[] {
  const { startDate, endDate } = read(period, req);
  if (endDate - startDate > 31 * DAY_MS) throw new Declined('Tarih aralığı en fazla bir ay olabilir.');
  return [
    ...seller.orders.values().filter(({ paid, placedAt }) => paid && placedAt >= startDate && placedAt < endDate),
  ];
}

function listPayments(seller: Seller, req: Request) {
  const transactionList = ordersInPeriod(seller, req).map(({ number, lines, placedAt }) => {
    const amount = totalOf(lines.filter((line) => !isCancelled(line)));
    const commission = (amount * BigInt(Math.round(seller.commissionPct * 100)) + 5000n) / 10_000n;
    return {
      orderId: number,
      amount: toLira(amount),
      commissionAmount: toLira(commission),
      allowanceAmount: toLira(amount - commission),
      status: 'Satış',
      transactionDate: istanbulTime(placedAt),
      transferredDate: istanbulTime(placedAt + 30 * DAY_MS),
    };
  });
  return { transactionList };
}

function ownCargo({ cargoCompanyId, shippingTrackingNumber, trackingUrl }: typeof statusChange.infer): Line['cargo'] {
  const carrier = carriers.get(cargoCompanyId ?? '');
  if (!carrier || !shippingTrackingNumber) throw new Declined('Kargo firması ve takip numarası zorunludur.');
  return { companyName: carrier.name, trackingNumber: shippingTrackingNumber, trackingUrl: trackingUrl ?? null };
}

function move(seller: Seller, number: number, isNamed: (line: Line) => boolean, change: typeof statusChange.infer) {
  const order = seller.orders.get(number);
  const lines = order?.paid ? order.lines.filter(isNamed) : [];
  if (lines.length === 0) throw new Declined('Sipariş bulunamadı.');
  const { status } = change;
  if (!lines.every((line) => FOLLOWS[status]?.includes(line.status)))
    throw new Declined('Sipariş bu statüye güncellenemez.');
  const usesPlatformCargo = seller.switches.cargoModel === 'platform';
  if (usesPlatformCargo && status !== STATUS.preparing && status !== STATUS.unsupplied) {
    throw new Declined('Anlaşmalı kargoda bu statü kargo firmasınca güncellenir.');
  }
  for (const line of lines) {
    if (status === STATUS.shipped) line.cargo = ownCargo(change);
    if (status === STATUS.preparing && usesPlatformCargo) line.shipmentCode = `PZ${number}`;
    line.status = status;
  }
}

function moveLine(seller: Seller, req: Request): void {
  const { orderNumber: number, item } = read(lineChange, req);
  move(seller, number, ({ id }) => id === item.orderItemId, item);
}

function moveOrder(seller: Seller, req: Request): void {
  const change = read(orderChange, req);
  move(seller, change.orderNumber, (line) => !isCancelled(line), change);
}

export function orderRoutes({ clock }: Context): Router {
  function lookUp(seller: Seller, number: number): Order[] {
    const order = seller.orders.get(number);
    return order?.paid && clock.now() - order.placedAt <= LOOKUP_REACH_MS ? [order] : [];
  }

  function listOrders(seller: Seller, req: Request) {
    const { orderNumber: number, pageNumber, pageSize } = read(orderQuery, req);
    const orders = number ? lookUp(seller, number) : ordersInPeriod(seller, req);
    return pageOf(orders, pageNumber - 1, pageSize).content.map(orderRow);
  }

  return Router()
    .post('/order/getOrdersForApi', answer(listOrders, 'ORD0'))
    .post('/order/paymentAgreement', answer(listPayments))
    .put('/order/updateOrderStatus', answer(moveLine, 'ORD0'))
    .put('/order/updateOrderStatusList', answer(moveOrder, 'ORD0'));
}
