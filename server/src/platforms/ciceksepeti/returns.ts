import { fold } from '@reseller/core';
import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import type { RemoteReturn } from '../orders.ts';
import { allRows, numberedPages } from '../paging.ts';
import { id, read } from '../replies.ts';
import { DAY_MS, HOUR_MS } from '../time.ts';
import { act, call, type Keys } from './client.ts';
import { PAGE_SIZE, partsOfOrder, ZONE_PADDING_MS } from './orders.ts';

/** Within the month that the platform allows, with its padding, even in February. */
const WINDOW_MS = 27 * DAY_MS;
const MOST_WINDOWS = 6;
const CANCELLATION = 1;
const SENT_BACK_TO_BUYER = 3;
const EXCHANGE = 2;
const APPROVE = 1;

const returnRow = type({
  orderId: id,
  orderItemId: id,
  'cancelType?': 'number | null',
  'cancelReasonId?': 'number | null',
  'cancelReason?': 'string | null',
  'cancelStatusId?': id.or('null'),
  'orderItemCancelStatus?': id.or('null'),
});
const rows = returnRow.array().or('null');
const returnPage = type({ 'orderItemList?': rows, 'orderItemsList?': rows, 'supplierOrderListWithBranch?': rows });
type Row = typeof returnRow.infer;

/** The decision comes as a number or in words. A seller's rejection stays open until the platform rules on it. */
function statusOf(row: Row): RemoteReturn['status'] {
  const decision = fold(row.cancelStatusId ?? row.orderItemCancelStatus ?? '');
  if (row.cancelType === SENT_BACK_TO_BUYER) return 'withdrawn';
  if (/^(2|16)$|(bayi|satici|tedarikci) hakli|geri cek|vazgec/.test(decision)) return 'withdrawn';
  return /^[14]$|musteri hakli|onay(i|ladi|landi)?$/.test(decision) ? 'accepted' : 'open';
}

async function returnRows(shop: Shop<Keys>, windowsBack: number): Promise<Row[]> {
  const endpoint = { method: 'POST', path: '/Order/getcanceledorders', quota: 'returns', repeatable: true } as const;
  const pages = numberedPages(async (page) => {
    const reply = await call(shop, endpoint, () => {
      const end = Date.now() + ZONE_PADDING_MS - windowsBack * WINDOW_MS;
      const dates = { cancellationStartDate: new Date(end - WINDOW_MS), cancellationEndDate: new Date(end) };
      return { json: { ...dates, page, pageSize: PAGE_SIZE } };
    });
    const lists = read(returnPage, reply);
    const found = lists.orderItemList ?? lists.orderItemsList ?? lists.supplierOrderListWithBranch ?? [];
    return { rows: found, isLast: found.length !== PAGE_SIZE };
  });
  return (await allRows(pages)).filter((row) => row.cancelType !== CANCELLATION);
}

/** A return is of a whole line and states no quantity, so the order is asked, once. */
function linesOf(shop: Shop<Keys>, { orderId, orderItemId }: Row): Promise<RemoteReturn['lines']> {
  return shop.remember(`line ${orderItemId}`, async () => {
    const lineIn = async (filter: object) =>
      (await partsOfOrder(shop, orderId, filter)).find(({ id }) => id === orderItemId);
    const part = (await lineIn({})) ?? (await lineIn({ isOrderStatusActive: false }));
    const value = part?.lines.map(({ sku, barcode, qty }) => ({ sku, barcode, qty })) ?? [];
    return { value, ttlMs: part ? WINDOW_MS : HOUR_MS };
  });
}

export async function readReturns(shop: Shop<Keys>, since: Date): Promise<RemoteReturn[]> {
  const windows = Math.min(MOST_WINDOWS, Math.ceil((Date.now() + ZONE_PADDING_MS - since.getTime()) / WINDOW_MS));
  const returns: RemoteReturn[] = [];
  for (let windowsBack = 0; windowsBack < Math.max(1, windows); windowsBack++) {
    for (const row of await returnRows(shop, windowsBack)) {
      const lines = await linesOf(shop, row);
      if (lines.length === 0) continue;
      const reason = row.cancelReason ?? (row.cancelReasonId === EXCHANGE ? 'Değişim' : 'İade');
      returns.push({ id: row.orderItemId, orderNumber: row.orderId, status: statusOf(row), reason, lines, handle: {} });
    }
  }
  return returns;
}

export async function approveReturn(shop: Shop<Keys>, claim: RemoteReturn): Promise<void> {
  if (claim.status === 'accepted') return;
  const orderItemId = Number(claim.id);
  const post = (path: string, json: object) => act(shop, { method: 'POST', path, quota: 'returns' }, json);
  // Refused when the parcel is marked as received already, which is all that the approval needs.
  await post('/Order/refundprocessstartreceivedprocess', { orderItemIds: [orderItemId] });
  const refusal = await post('/Order/cancelevaluation', { orderItemId, process: APPROVE });
  if (!refusal) return;
  const now = await returnRows(shop, 0);
  if (!now.some((row) => row.orderItemId === claim.id && statusOf(row) === 'accepted')) throw refusal;
}
