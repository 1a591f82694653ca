import { serialize } from 'node:v8';
import type { Bps } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, rowsOf } from '../../infra/context.ts';
import type { Handle, OrderPart } from '../../platforms/orders.ts';
import { DAY_MS, MINUTE_MS } from '../../platforms/time.ts';
import { codeKey } from '../catalog/index.ts';
import type { Connection } from '../integrations/index.ts';
import {
  findGoods,
  type Identify,
  isOurs,
  isPaidFor,
  type KnownPart,
  unfinished,
  variantsMoved,
  withCopy,
} from './parts.ts';
import { readParts } from './sale.ts';

/** An order that has not ended by then is followed only when the platform reports a change. */
const FOLLOWED_FOR_MS = 60 * DAY_MS;
const MOST_OPEN_ORDERS = 10_000;

export const ordersOfShop = (ctx: Context, { platform, shopId, userId }: Connection) =>
  ctx.db.selectFrom('platformOrders').where((is) => is.and({ platform, shopId, userId }));

export async function openParts(ctx: Context, connection: Connection): Promise<KnownPart[]> {
  const rows = await ordersOfShop(ctx, connection)
    .select('parts')
    .where(sql<boolean>`is_open`)
    .where('placedAt', '>', new Date(Date.now() - FOLLOWED_FOR_MS))
    .orderBy('placedAt', 'desc')
    .limit(MOST_OPEN_ORDERS)
    .execute();
  return rows.flatMap(({ parts }) => unfinished(readParts(parts)));
}

/**
 * Goods are ours when we list them in this shop. So is our own sku of a product in the member's store, since a shop
 * that was connected again may still sell what we listed before.
 */
async function identifierFor(ctx: Context, { id, userId }: Connection, parts: OrderPart[]): Promise<Identify> {
  const lines = parts.flatMap((part) => part.lines);
  const skus = [...new Set(lines.flatMap(({ sku }) => (sku ? codeKey(sku) : [])))];
  const barcodes = [...new Set(lines.flatMap(({ barcode }) => barcode || []))];
  const ids = [...new Set(lines.flatMap((line) => (line.ids ? JSON.stringify(line.ids) : [])))];
  const goods = await rowsOf(
    ctx,
    sql<{ variantId: string; sku: string; barcode: string; ids: Handle; commissionBps: Bps | null }>`
      select variant_id, sku, barcode, ids, commission_bps from listings
      where integration_id = ${id}
        and (ids @> any(${ids}::jsonb[]) or code_key(sku) = any(${skus}) or barcode = any(${barcodes}))
      union all
      select v.id, v.sku, '', '{}', null from variants v
      join store_items i on i.user_id = ${userId} and i.product_id = v.product_id
      where code_key(v.sku) = any(${skus})`,
  );
  return (line) => {
    const found = findGoods(goods, line);
    return { variantId: found?.variantId ?? null, commissionBps: found?.commissionBps ?? undefined };
  };
}

/** Some platforms give an order's time to the minute. */
const predates = ({ placedAt }: OrderPart, { createdAt }: Connection) =>
  placedAt.getTime() < Math.floor(createdAt.getTime() / MINUTE_MS) * MINUTE_MS;

/** Postgres takes neither a NUL nor half a surrogate pair, and buyers have typed both. */
export const storableJson = (value: unknown): string =>
  JSON.stringify(value, (_key, text) => (typeof text === 'string' ? text.replaceAll('\0', '').toWellFormed() : text));

/** Stores what a page says that is new, and marks those orders for `settle`. Nothing else happens here. */
export async function recordParts(ctx: Context, connection: Connection, page: OrderPart[]): Promise<void> {
  const { platform, shopId, userId } = connection;
  const copiesByNumber = Map.groupBy(page, ({ orderNumber }) => orderNumber);
  if (copiesByNumber.size === 0) return;
  const rows = await ctx.db
    .selectFrom('platformOrders')
    .select(['number', 'userId', 'parts', 'movedVariantIds'])
    .where((is) => is.and({ platform, shopId }))
    .where(sql<boolean>`number = any(${[...copiesByNumber.keys()]})`)
    .execute();
  const rowsByNumber = new Map(rows.map((row) => [row.number, row]));
  const now = new Date();
  let identify: Identify | undefined;

  for (const [number, copies] of copiesByNumber) {
    const row = rowsByNumber.get(number);
    if (row ? row.userId !== userId : copies.some((copy) => predates(copy, connection))) continue;
    const before = row ? readParts(row.parts) : [];
    const merge = (by: Identify) => copies.reduce((parts, copy) => withCopy(parts, copy, by, now), before);
    if (merge(() => ({ variantId: null })) === before) continue;
    identify ??= await identifierFor(ctx, connection, page);
    const parts = merge(identify);

    const news = parts.filter((part) => !before.includes(part) && isOurs(part) && isPaidFor(part));
    const recipient = copies.findLast((copy) => news.some(({ id }) => id === copy.id))?.recipient;
    const changes = {
      parts: serialize(parts),
      isOpen: unfinished(parts).length > 0,
      movedVariantIds: [...new Set([...(row?.movedVariantIds ?? []), ...variantsMoved(before, parts)])],
      changedAt: parts.some(isOurs) ? now : null,
      ...(recipient && { recipient: storableJson(recipient) }),
    };
    await ctx.db
      .insertInto('platformOrders')
      .values({ platform, shopId, number, userId, placedAt: new Date(Number(copies[0]?.placedAt) || now), ...changes })
      .onConflict((conflict) => conflict.columns(['platform', 'shopId', 'number']).doUpdateSet(changes))
      .execute();
  }
}
