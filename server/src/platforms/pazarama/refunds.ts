import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import { caught, PlatformError } from '../errors.ts';
import type { OrderPart, RemoteReturn } from '../orders.ts';
import { allRows, numberedPages } from '../paging.ts';
import { id, read } from '../replies.ts';
import { call, type Keys } from './client.ts';
import { windowsSince } from './orders.ts';

const PAGE_SIZE = 100;
const PENDING = 1;
const APPROVE = 2;

/** The rest are open: 1 is pending, and after the seller's refusal, 3, staff decide. */
const DECISIONS: Record<number, RemoteReturn['status']> = {
  2: 'accepted',
  4: 'accepted',
  6: 'accepted',
  8: 'accepted',
  5: 'withdrawn',
  7: 'withdrawn',
};

const refundRow = type({
  refundId: 'string',
  orderNumber: id,
  productCode: id,
  refundStatus: 'number',
  'refundType?': 'string | null',
  'quantity?': 'number | null',
});
const refundPage = type({ data: type({ refundList: refundRow.array().or('null') }).or('null') });

/** Returns and requests to cancel are listed alike. Their `totalPages` cannot be trusted. */
function refundRows(shop: Shop<Keys>, path: string, filter: object) {
  const pages = numberedPages(async (page) => {
    const json = { ...filter, pageSize: PAGE_SIZE, pageNumber: page + 1 };
    const reply = await call(shop, { method: 'POST', path, json, quota: 'orders', repeatable: true });
    const rows = read(refundPage, reply).data?.refundList ?? [];
    return { rows, isLast: rows.length < PAGE_SIZE };
  });
  return allRows(pages);
}

export async function readReturns(shop: Shop<Keys>, since: Date): Promise<RemoteReturn[]> {
  const returns = new Map<string, RemoteReturn>();
  for (const { startDate, endDate } of windowsSince(since)) {
    // A row need not state its quantity, so one is asked for each unit.
    const filter = { refundStatus: null, requestStartDate: startDate, requestEndDate: endDate, SplitItems: true };
    const rows = await refundRows(shop, '/order/getRefund', filter);
    for (const [id, units] of Map.groupBy(rows, ({ refundId }) => refundId)) {
      const [first] = units;
      if (!first) continue;
      const lines = [...Map.groupBy(units, ({ productCode }) => productCode)].map(([barcode, same]) => ({
        barcode,
        qty: same.reduce((sum, { quantity }) => sum + (quantity ?? 1), 0),
      }));
      const status = DECISIONS[first.refundStatus] ?? 'open';
      const handle = { listedFrom: `${startDate}+03:00` };
      returns.set(id, { id, orderNumber: first.orderNumber, status, reason: first.refundType ?? '', lines, handle });
    }
  }
  return [...returns.values()];
}

export async function approveReturn(shop: Shop<Keys>, claim: RemoteReturn): Promise<void> {
  const json = { refundId: claim.id, status: APPROVE };
  const path = '/order/updateRefund';
  const reply = await call(shop, { method: 'POST', path, json, quota: 'orders' }).catch(caught('refused'));
  if (!(reply instanceof PlatformError)) return;
  const now = await readReturns(shop, new Date(claim.handle.listedFrom ?? Date.now()));
  if (!now.some(({ id, status }) => id === claim.id && status === 'accepted')) throw reply;
}

/** Grants the buyer's own request to cancel a line. Such a request names the barcode, not the line. */
export async function grantCancellation(shop: Shop<Keys>, { orderNumber, lines }: OrderPart): Promise<void> {
  const filter = {
    orderNumber: Number(orderNumber),
    refundStatus: PENDING,
    requestStartDate: null,
    requestEndDate: null,
  };
  const requests = await refundRows(shop, '/order/api/cancel/items', filter);
  const request = requests.find((row) => row.orderNumber === orderNumber && row.productCode === lines[0]?.barcode);
  if (!request) throw new PlatformError('refused', "Answer the buyer's request to cancel in the Pazarama panel");
  const json = { refundId: request.refundId, status: APPROVE };
  await call(shop, { method: 'PUT', path: '/order/api/cancel', json, quota: 'orders' });
}
