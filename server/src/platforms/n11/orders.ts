import { type } from 'arktype';
import { PlatformError } from '../errors.ts';
import type { PlatformRequest } from '../http.ts';
import type { OrderPart, OrderQuery, UnreadableOrder } from '../orders.ts';
import { allRows, numberedPages } from '../paging.ts';
import { id, read, readOrder } from '../replies.ts';
import { DAY_MS, HOUR_MS } from '../time.ts';
import { call, type N11Shop } from './client.ts';
import { lineIdsOf, partOf } from './packages.ts';

/** n11 silently cuts a window to 15 days. */
const WINDOW_MS = 14 * DAY_MS;
const CLOCK_SLACK_MS = HOUR_MS;
const EARLIEST_ORDERS = Date.UTC(2024, 10);

const packagePage = type({ content: type({ 'orderNumber?': 'unknown' }).array(), 'totalPages?': 'number' });
const lineResults = type({ content: type({ lineId: id, status: 'string', 'reasons?': 'string | null' }).array() });

export function packagePages(shop: N11Shop, filter: PlatformRequest['query']) {
  return numberedPages(async (page) => {
    const body = await call(shop, '/rest/delivery/v1/shipmentPackages', { query: { ...filter, page, size: 100 } });
    const { content, totalPages = 0 } = read(packagePage, body);
    return { rows: content, isLast: page + 1 >= totalPages || content.length === 0 };
  });
}

const readRows = (rows: { orderNumber?: unknown }[]) =>
  rows.flatMap((row) => readOrder(row.orderNumber, () => [partOf(row)]));
const readable = (rows: (OrderPart | UnreadableOrder)[]) => rows.filter((row) => 'id' in row);
const readWholeOrder = async (shop: N11Shop, orderNumber: string) =>
  readRows(await allRows(packagePages(shop, { orderNumber })));

const shareGoods = (a: OrderPart, b: OrderPart) => a.lines.some(({ sku }) => b.lines.some((line) => line.sku === sku));

/** A new package does not name the one that it came from, so the whole order is read and they are paired by goods. */
async function readReshaped(shop: N11Shop, orderNumber: string, open: OrderPart[]) {
  const rows = await readWholeOrder(shop, orderNumber);
  const parts = readable(rows);
  const isComplete = parts.length > 0 && parts.length === rows.length;
  const vanished = open
    .filter((known) => isComplete && !parts.some((part) => part.id === known.id))
    .map((known): OrderPart => ({ ...known, status: 'superseded' }));
  const retired = [...vanished, ...parts.filter(({ status }) => status === 'superseded')];
  for (const part of parts.filter(({ status }) => status !== 'superseded')) {
    // A package that we knew before was the cancelled one's sibling, and not its remainder.
    const isNew = part.status !== 'cancelled' && !open.some((known) => known.id === part.id);
    const parents = isNew ? [...retired, ...parts.filter((other) => other.mayBeReplaced)] : retired;
    part.replaces = parents.filter((parent) => shareGoods(parent, part)).map((parent) => parent.id);
  }
  return [...rows, ...vanished];
}

export async function* readOrders(shop: N11Shop, { since, open }: OrderQuery) {
  const openByOrder = Map.groupBy(open, (part) => part.orderNumber);
  const isReshaped = (part: OrderPart) =>
    part.status === 'superseded' ||
    part.mayBeReplaced ||
    openByOrder.get(part.orderNumber)?.every((known) => known.id !== part.id);
  const reshaped = new Set<string | null>();
  const end = Date.now() + CLOCK_SLACK_MS;
  for (let startDate = Math.max(since.getTime(), EARLIEST_ORDERS); startDate < end; startDate += WINDOW_MS) {
    // Newest first: a package that changes during the read then repeats a row, where oldest first would skip one.
    const endDate = Math.min(startDate + WINDOW_MS, end);
    for await (const page of packagePages(shop, { startDate, endDate, orderByField: true, orderByDirection: 'DESC' })) {
      const rows = readRows(page);
      const wholeOrders = [];
      for (const { orderNumber } of readable(rows).filter(isReshaped)) {
        if (reshaped.has(orderNumber)) continue;
        const whole = await readReshaped(shop, orderNumber, openByOrder.get(orderNumber) ?? []);
        if (whole.length > 0) reshaped.add(orderNumber);
        wholeOrders.push(...whole);
      }
      yield [...rows.filter((row) => !reshaped.has(row.orderNumber)), ...wholeOrders];
    }
  }
}

export async function accept(shop: N11Shop, parts: OrderPart[]): Promise<void> {
  const ready = parts.filter(({ status }) => status === 'ready');
  const lineIds = ready.flatMap(lineIdsOf);
  if (!ready[0]) return;
  const json = { lines: lineIds.map((lineId) => ({ lineId: Number(lineId) })), status: 'Picking' };
  const { content } = read(lineResults, await call(shop, '/rest/order/v1/update', { method: 'PUT', json }));
  const taken = new Set(content.filter(({ status }) => status.toUpperCase() === 'SUCCESS').map((line) => line.lineId));
  if (lineIds.every((lineId) => taken.has(lineId))) return;

  // A line that was approved before fails too, so the order itself says whether anything is amiss.
  const current = readable(await readWholeOrder(shop, ready[0].orderNumber));
  const approved = current.filter(({ status }) => ['accepted', 'shipped', 'delivered'].includes(status));
  const done = new Set([...taken, ...approved.flatMap(lineIdsOf)]);
  const failed = lineIds.find((lineId) => !done.has(lineId));
  if (!failed) return;
  const reason = content.find(({ lineId }) => lineId === failed)?.reasons;
  throw new PlatformError('refused', reason || 'n11 does not know a line of this order');
}
