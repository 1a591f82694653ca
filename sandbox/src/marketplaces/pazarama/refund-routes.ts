import { type } from 'arktype';
import { Router } from 'express';
import { pageOf } from '../common/paging.ts';
import { cancelLine } from './buyer.ts';
import { answer, Declined, type Handler, localInstant, money, proseTime, read } from './protocol.ts';
import { REFUND, type Refund, type Seller, STATUS } from './state.ts';

type Kind = keyof Seller['refunds'];

const STATUS_TEXT: Record<number, string> = { 1: 'Onay Bekliyor', 2: 'Satıcı Onayladı', 3: 'Satıcı Reddetti' };

const date = localInstant.or('null').optional();
const refundQuery = type({
  pageNumber: 'number.integer >= 1',
  pageSize: '1 <= number.integer <= 500',
  requestStartDate: date,
  requestEndDate: date,
  'refundStatus?': 'number.integer | null',
  'orderNumber?': 'number.integer | null',
});
const decision = type({ refundId: 'string', status: '2 | 3' });
const returnRefusal = type({ RefundRejectType: '1 <= number.integer <= 12', description: 'string > 0' });

function lineOf({ order, lineId }: Refund) {
  const line = order.lines.find(({ id }) => id === lineId);
  if (!line) throw new Error(`Order ${order.number} has lost line ${lineId}`);
  return line;
}

function refundRow(refund: Refund, index: number) {
  const line = lineOf(refund);
  const amount = money(line.price * BigInt(line.qty));
  return {
    id: index + 1,
    refundId: refund.id,
    refundNumber: refund.number,
    orderNumber: refund.order.number,
    orderDate: proseTime(refund.order.placedAt),
    refundDate: proseTime(refund.askedAt),
    refundType: 'Vazgeçtim',
    refundStatus: refund.status,
    refundStatusName: STATUS_TEXT[refund.status],
    totalAmount: amount,
    refundAmount: amount,
    productName: line.content.name,
    productCode: line.barcode,
    productStockCode: line.stockCode,
    quantity: line.qty,
  };
}

const list =
  (kind: Kind): Handler =>
  (seller, req) => {
    const { pageNumber, pageSize, ...filter } = read(refundQuery, req);
    const refunds = [...seller.refunds[kind].values()].filter(
      ({ status, order, askedAt }) =>
        status === (filter.refundStatus ?? status) &&
        order.number === (filter.orderNumber ?? order.number) &&
        askedAt >= (filter.requestStartDate ?? 0) &&
        askedAt < (filter.requestEndDate ?? Infinity),
    );
    const { content, totalElements, totalPages } = pageOf(refunds, pageNumber - 1, pageSize);
    return {
      responsePage: { pageIndex: pageNumber, pageSize, totalCount: totalElements, totalPages },
      pageReport: { totalRefundCount: seller.refunds[kind].size },
      refundList: content.map(refundRow),
    };
  };

const decide =
  (kind: Kind): Handler =>
  (seller, req) => {
    const { refundId, status } = read(decision, req);
    const refund = seller.refunds[kind].get(refundId);
    if (refund?.status !== REFUND.pending) throw new Declined('Onay bekleyen talep bulunamadı.');
    const approves = status === REFUND.approved;
    if (kind === 'return' && !approves) read(returnRefusal, req);
    refund.status = status;
    const line = lineOf(refund);
    if (kind === 'return') line.status = approves ? STATUS.returnApproved : STATUS.returnRefused;
    else if (approves) cancelLine(seller, line);
    else line.status = STATUS.preparing;
  };

export const refundRoutes = Router()
  .post('/order/api/cancel/items', answer(list('cancel'), 'ORD0'))
  .put('/order/api/cancel', answer(decide('cancel'), 'ORD0'))
  .post('/order/getRefund', answer(list('return'), 'ORD0'))
  .post('/order/updateRefund', answer(decide('return'), 'ORD0'));
