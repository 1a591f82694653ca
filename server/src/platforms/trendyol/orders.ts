import { carrierNamed } from '@reseller/core';
import { type } from 'arktype';
import { PlatformError } from '../errors.ts';
import type { Reply } from '../http.ts';
import type { OrderPart, OrderQuery } from '../orders.ts';
import { cursorPages } from '../paging.ts';
import { read, readOrder } from '../replies.ts';
import { DAY_MS, TURKEY_OFFSET_MS } from '../time.ts';
import { call, messageOf, send, type TrendyolShop } from './client.ts';
import { lineQuantitiesOf, partOf } from './packages.ts';

export const ORDERS = '/order/sellers/{seller}';

const WINDOW_MS = 14 * DAY_MS;
const HISTORY_MS = 89 * DAY_MS;
const STREAM_GAP_MS = 5000;

const packagePage = type({
  content: type({ 'orderNumber?': 'unknown' }).array(),
  'hasMore?': 'boolean',
  'nextCursor?': 'string | null',
});
const labelReply = type({ data: type({ label: 'string' }).array().atLeastLength(1) });

/** Which zone the date filters are read in is not settled, so windows end late enough for either. */
export const windowEnd = () => Date.now() + TURKEY_OFFSET_MS;

function readWindow(shop: TrendyolShop, lastModifiedStartDate: number, lastModifiedEndDate: number) {
  return cursorPages(async (nextCursor) => {
    if (nextCursor) await shop.http.pause(STREAM_GAP_MS);
    const query = { lastModifiedStartDate, lastModifiedEndDate, size: 200, nextCursor };
    const page = read(packagePage, await call(shop, { path: `${ORDERS}/orders/stream`, query, quota: 'orders' }));
    if (page.hasMore && !page.nextCursor) throw new PlatformError('unreadable', 'The list of orders broke off');
    const rows = page.content.flatMap((row) => readOrder(row.orderNumber, () => [partOf(row)]));
    return { rows, next: page.hasMore ? page.nextCursor : null };
  });
}

export async function* readOrders(shop: TrendyolShop, { since }: OrderQuery) {
  const end = windowEnd();
  const start = Math.max(since.getTime(), end - HISTORY_MS);
  for (let from = start; from < end; from += WINDOW_MS) {
    if (from > start) await shop.http.pause(STREAM_GAP_MS);
    yield* readWindow(shop, from, Math.min(from + WINDOW_MS, end));
  }
}

/**
 * A repeated action is refused in words that are not documented, and an unknown package with a 401, so the package
 * itself says whether a refusal matters. Reading it also proves the keys.
 */
async function confirm(shop: TrendyolShop, part: OrderPart, reply: Reply, done: OrderPart['status'][]): Promise<void> {
  if (reply.ok) return;
  const endDate = windowEnd();
  const query = { shipmentPackageIds: part.id, startDate: endDate - WINDOW_MS, endDate };
  const page = read(packagePage, await call(shop, { path: `${ORDERS}/v2/orders`, query, quota: 'orders' }));
  const current = page.content.map(partOf).find(({ id }) => id === part.id);
  if (!current || !done.includes(current.status)) throw new PlatformError('refused', messageOf(reply));
}

export async function accept(shop: TrendyolShop, parts: OrderPart[]): Promise<void> {
  for (const part of parts.filter(({ status }) => status === 'ready')) {
    const reply = await send(shop, {
      method: 'PUT',
      path: `${ORDERS}/shipment-packages/${part.id}`,
      json: { status: 'Picking', lines: lineQuantitiesOf(part), params: {} },
      quota: 'packageStatus',
      repeatable: true,
    });
    await confirm(shop, part, reply, ['accepted', 'shipped', 'delivered']);
  }
}

const OUT_OF_STOCK = 500;

export async function cancel(shop: TrendyolShop, parts: OrderPart[]): Promise<void> {
  for (const part of parts.filter(({ status }) => status !== 'cancelled')) {
    const reply = await send(shop, {
      method: 'PUT',
      path: `${ORDERS}/shipment-packages/${part.id}/items/unsupplied`,
      json: { lines: lineQuantitiesOf(part), reasonId: OUT_OF_STOCK },
      quota: 'unsupplied',
    });
    await confirm(shop, part, reply, ['cancelled']);
  }
}

export async function label(shop: TrendyolShop, part: OrderPart) {
  const carrier = carrierNamed(part.carrier ?? '');
  if (!part.trackingNo || (carrier !== 'Trendyol Express' && carrier !== 'Aras Kargo')) return undefined;
  const path = `/sellers/{seller}/common-label/${encodeURIComponent(part.trackingNo)}`;
  // Asking twice may be refused, so only the read that follows decides.
  await send(shop, { method: 'POST', path, json: { format: 'ZPL', boxQuantity: 1 }, quota: 'labels' });
  const { data } = read(labelReply, await call(shop, { path, quota: 'labels' }));
  return { format: 'zpl' as const, bytes: Buffer.from(data.map((box) => box.label).join('\n')) };
}
